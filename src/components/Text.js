import { Text as NativeText } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { resolveColor } from '../styles/themes';

export const MAX_FONT_SCALE = 2;

export function Text({ variant = 'body', color = 'text', align = 'left', style, ...textProps }) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text(variant, color, align), style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (variant, color, align) => ({
    ...theme.typography[variant],
    color: resolveColor(theme, color),
    textAlign: align,
  }),
}));
