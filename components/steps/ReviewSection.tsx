import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, space } from '@/theme';

import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type Props = {
  title: string;
  /** The main value, such as a name. */
  value: string;
  /** Secondary lines under `value`. */
  detail?: string;
  onEdit: () => void;
  children?: ReactNode;
};

/** One step's answer on the review, with a link back to that step. Goes inside a `Card`. */
export function ReviewSection({ title, value, detail, onEdit, children }: Props) {
  const { t } = useTranslation();
  return (
    <Column gap="xxs">
      <Row gap="sm" align="flex-start">
        <Column fill accessible gap="xxs">
          <Text variant="caption" color="textSecondary">
            {title}
          </Text>
          <Text variant="smallStrong">{value}</Text>
        </Column>
        <Touchable
          aria-label={t('steps.editSection', { title })}
          onPress={() => onEdit()}
          style={styles.link}
        >
          <Text variant="smallStrong" color="brand">
            {t('common.edit')}
          </Text>
        </Touchable>
      </Row>
      {detail ? (
        <Text variant="small" color="textSecondary">
          {detail}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -space.xxs,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
