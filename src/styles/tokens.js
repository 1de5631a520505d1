export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radius = { input: 8, card: 12, bar: 16, sheet: 20, pill: 999 };

export const sizes = {
  border: 1,
  selectedBorder: 2,
  iconSmall: 14,
  icon: 20,
  iconLarge: 24,
  touchTarget: 44,
  input: 48,
  button: 52,
  row: 56,
  header: 56,
  iconCircle: 60,
  iconCircleLarge: 76,
  regularScreenWidth: 375,
  dialogMaxWidth: 400,
};

export const shadows = {
  card: '0 1px 2px rgba(0, 0, 0, 0.05)',
  raised: '0 1px 3px rgba(0, 0, 0, 0.14)',
  floating: '0 8px 20px rgba(0, 0, 0, 0.25)',
};

export const TRANSITION_DURATION_MS = 200;

/** A plain style for third-party views, which do not take unistyles. */
export const FILL_STYLE = { flex: 1 };
