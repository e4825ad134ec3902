export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  screenMargin: 20,
  mapMargin: 12,
};

export const radii = {
  thumbnail: 12,
  input: 16,
  card: 20,
  sheet: 24,
  pill: 999,
};

export const sizes = {
  button: 56,
  input: 56,
  touchTarget: 44,
  chip: 28,
  icon: 20,
  smallIcon: 16,
};
