import type { ReactNode } from 'react';

import { useIsLargeText } from '@/theme';

/** A picture or an icon beside text. It is left out at large text sizes, where text needs its width. */
export function Decoration({ children }: { children: ReactNode }) {
  return useIsLargeText() ? null : children;
}
