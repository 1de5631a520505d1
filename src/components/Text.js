import { memo } from 'react';
import { Text as NativeText, Platform } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { resolveColor } from '../styles/themes';
import { typography } from '../styles/typography';

export const MAX_FONT_SCALE = 2;

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  align = 'left',
  style,
  ...textProps
}) {
  // iOS shrinks the font but not a fixed line height. If layout rounds the frame below that height,
  // no font size fits and the text collapses to 4 points.
  const hasFixedLineHeight = !(Platform.OS === 'ios' && textProps.adjustsFontSizeToFit);

  return (
    <NativeText
      // React Native maps aria-live on View, but not on Text.
      accessibilityLiveRegion={textProps['aria-live']}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text(variant, color, align, hasFixedLineHeight), style]}
      {...textProps}
    />
  );
});

const styles = StyleSheet.create((theme) => ({
  text: (variant, color, align, hasFixedLineHeight) => ({
    ...typography[variant],
    lineHeight: hasFixedLineHeight ? typography[variant].lineHeight : undefined,
    color: resolveColor(theme, color),
    textAlign: align,
  }),
}));
