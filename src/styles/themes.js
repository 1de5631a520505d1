import { darkPalette, lightPalette } from './colors';
import { radius, sizes, spacing } from './tokens';

const sharedTokens = { spacing, radius, sizes };

// In a browser, a theme's strings become CSS variables and its arrays become plain objects.
export const themes = {
  light: { ...sharedTokens, ...lightPalette, isDark: false },
  dark: { ...sharedTokens, ...darkPalette, isDark: true },
};

/** Resolves `colorName`, a key of `theme.colors` or of `theme.tones`, to a foreground color. */
export function resolveColor(theme, colorName) {
  return theme.colors[colorName] ?? theme.tones[colorName].text;
}
