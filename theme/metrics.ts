export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { small: 8, icon: 16, field: 20, card: 28, hero: 32, full: 999 } as const;

export const sizes = {
  /** The smallest touch target. */
  touchTarget: 44,
  /** The height of fields and primary buttons. */
  control: 56,
} as const;
