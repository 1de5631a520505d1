import { StyleSheet, UnistylesRuntime } from 'react-native-unistyles';
import { themes } from './themes';

// Themes hold arrays and font names, which cannot be expressed as CSS variables.
StyleSheet.configure({ themes, settings: { adaptiveThemes: true, CSSVars: false } });

/** Selects the theme for `appearance`: 'system', 'light' or 'dark'. */
export function applyAppearance(appearance) {
  UnistylesRuntime.setAdaptiveThemes(appearance === 'system');
  if (appearance !== 'system') {
    UnistylesRuntime.setTheme(appearance);
  }
}
