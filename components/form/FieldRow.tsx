import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { space } from '@/theme';

import { Row } from '../Stack';

/** Puts `FieldCell`s side by side, and wraps those that do not fit. */
export function FieldRow({ children }: { children: ReactNode }) {
  return (
    <Row wrap align="flex-start" style={{ columnGap: space.sm, rowGap: space.md }}>
      {children}
    </Row>
  );
}

/** `minWidth` is at the default text size, and grows with the system's. */
export function FieldCell({ minWidth, children }: { minWidth: number; children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: minWidth * fontScale }}>{children}</View>
  );
}

const SELECT_FIELD_PADDING = 60;
const AVERAGE_LETTER_WIDTH = 10.5;

/** A `minWidth` for equally wide select fields, at which the longest of `labels` has one line. */
export function estimateSelectWidth(labels: string[]): number {
  const letterCount = Math.max(...labels.map((label) => label.length));
  return SELECT_FIELD_PADDING + letterCount * AVERAGE_LETTER_WIDTH;
}
