import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { typography } from '../styles/typography';
import { Column } from './Column';
import { MAX_FONT_SCALE, Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useAutoFocus } from './useAutoFocus';

const FIGURE_KEYBOARD_TYPES = ['number-pad', 'decimal-pad', 'ascii-capable'];

/**
 * `onChangeText` must store the text as typed: rewriting it interrupts Chinese input methods
 * while they compose. Normalize on submit instead.
 */
export function TextField({
  ref,
  label,
  error,
  hint,
  leading,
  prefix,
  suffix,
  trailing,
  editable = true,
  autoFocus = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { theme } = useUnistyles();
  const [isFocused, setIsFocused] = useState(false);
  const helpText = error || hint;
  const isFigure =
    Boolean(inputProps.value) && FIGURE_KEYBOARD_TYPES.includes(inputProps.keyboardType);
  const inputRef = useRef(null);
  const shouldAutoFocus = useAutoFocus(inputRef, autoFocus);
  useImperativeHandle(ref, () => inputRef.current);
  useAnnouncement(error);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Column gap="xs" style={style}>
      {Boolean(label) && <Text variant="label">{label}</Text>}
      <View style={styles.frame(getBorderColorName(error, isFocused), editable, Boolean(trailing))}>
        {leading}
        {Boolean(prefix) && <Text color="textSecondary">{prefix}</Text>}
        <TextInput
          ref={inputRef}
          autoFocus={shouldAutoFocus}
          aria-label={inputProps.accessibilityLabel ?? label}
          accessibilityHint={helpText || undefined}
          editable={editable}
          // Gives the iOS number pad, which has no return key, a Done button.
          returnKeyType="done"
          inputAccessoryViewButtonLabel={t('common.done')}
          keyboardAppearance={theme.isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={theme.colors.textSecondary}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={styles.input(
            isFigure ? 'figure' : 'body',
            editable,
            inputProps.textAlign ?? 'left',
          )}
          {...inputProps}
        />
        {Boolean(suffix) && (
          <Text variant="small" color="textSecondary">
            {suffix}
          </Text>
        )}
        {trailing}
      </View>
      {Boolean(helpText) && (
        <Text variant="small" color={error ? 'error' : 'textSecondary'} aria-live="polite">
          {helpText}
        </Text>
      )}
    </Column>
  );
}

function getBorderColorName(error, isFocused) {
  if (error) {
    return 'destructive';
  }
  return isFocused ? 'accent' : 'inputBorder';
}

const styles = StyleSheet.create((theme) => ({
  frame: (borderColorName, editable, hasTrailing) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingLeft: theme.spacing.md,
    paddingRight: hasTrailing ? theme.spacing.xs : theme.spacing.md,
    borderWidth: theme.sizes.border,
    borderColor: theme.colors[borderColorName],
    borderRadius: theme.radius.input,
    backgroundColor: editable ? theme.colors.surface : theme.colors.fill,
  }),
  // No lineHeight: iOS draws a single-line input off center when it has one.
  input: (variant, editable, textAlign) => ({
    flex: 1,
    minWidth: 0,
    minHeight: theme.sizes.input - 2 * theme.sizes.border,
    padding: 0,
    fontFamily: typography[variant].fontFamily,
    fontSize: typography.body.fontSize,
    includeFontPadding: false,
    textAlign,
    color: editable ? theme.colors.text : theme.colors.textOnFill,
    outlineStyle: 'solid',
    outlineWidth: 0,
  }),
}));
