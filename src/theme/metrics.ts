export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  small: 10,
  control: 14,
  card: 20,
  sheet: 28,
  full: 999,
} as const;

export const sizes = { chip: 36, touchTarget: 44, control: 52 } as const;
