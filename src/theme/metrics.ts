export const spacing = {gutter: 16, gap: 12, small: 8, sheet: 24} as const;

export const radii = {field: 12, button: 14, card: 18, sheet: 32} as const;

export const sizes = {
  touchTarget: 48,
  control: 52,
  floatingButton: 60,
  /** Keeps lines readable on a tablet. */
  maxContentWidth: 680,
} as const;
