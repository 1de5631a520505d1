import { Appearance } from 'react-native';
import { StyleSheet, UnistylesRuntime } from 'react-native-unistyles';
import { themes } from './themes';

function getThemeName(colorScheme) {
  return colorScheme === 'dark' ? 'dark' : 'light';
}

// Not `adaptiveThemes`: in a browser, switching that setting leaves the two themes mixed.
StyleSheet.configure({
  themes,
  settings: { initialTheme: getThemeName(Appearance.getColorScheme()) },
});

/** Selects the theme for `appearance`: 'light', 'dark', or 'system' for `systemColorScheme`. */
export function applyAppearance(appearance, systemColorScheme) {
  UnistylesRuntime.setTheme(getThemeName(appearance === 'system' ? systemColorScheme : appearance));
}
