import { darkPalette, lightPalette } from './colors';
import { radius, sizes, spacing } from './tokens';
import { typography } from './typography';

const shadows = {
  card: '0 1px 2px rgba(0, 0, 0, 0.05)',
  raised: '0 1px 3px rgba(0, 0, 0, 0.14)',
  floating: '0 8px 20px rgba(0, 0, 0, 0.25)',
};

const sharedTokens = { spacing, radius, sizes, typography, shadows };

export const themes = {
  light: { ...sharedTokens, ...lightPalette, isDark: false },
  dark: { ...sharedTokens, ...darkPalette, isDark: true },
};

/** Resolves `colorName`, a key of `theme.colors` or of `theme.tones`, to a foreground color. */
export function resolveColor(theme, colorName) {
  return theme.colors[colorName] ?? theme.tones[colorName].text;
}
