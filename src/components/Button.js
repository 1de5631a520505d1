import { StyleSheet } from 'react-native-unistyles';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

// `background` is a key of theme.colors, or a tone whose tint is used.
const COLORS_BY_VARIANT = {
  primary: { background: 'primary', foreground: 'onSolid' },
  confirm: { background: 'confirm', foreground: 'onSolid' },
  destructive: { background: 'destructive', foreground: 'onSolid' },
  secondary: { background: 'info', foreground: 'info' },
  neutral: { background: 'neutral', foreground: 'neutral' },
  destructiveTint: { background: 'error', foreground: 'error' },
  plain: { background: 'transparent', foreground: 'accent' },
  disabled: { background: 'fill', foreground: 'textSecondary' },
};

export function Button({
  title,
  icon,
  detail,
  variant = 'primary',
  disabled = false,
  loading = false,
  compact = false,
  ...touchableProps
}) {
  const { background, foreground } = COLORS_BY_VARIANT[disabled ? 'disabled' : variant];

  return (
    <Touchable
      aria-busy={loading}
      disabled={disabled || loading}
      style={styles.button(background, compact, Boolean(detail))}
      {...touchableProps}
    >
      {loading && <Spinner color={foreground} />}
      {!loading && Boolean(icon) && <Icon name={icon} color={foreground} />}
      <Text
        variant={compact ? 'label' : 'bodyStrong'}
        color={foreground}
        align={detail ? 'left' : 'center'}
        style={styles.title(Boolean(detail))}
      >
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="figureLarge" color={foreground}>
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (background, compact, hasDetail) => ({
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.sm,
    minHeight: compact ? theme.sizes.touchTarget : theme.sizes.button,
    paddingVertical: theme.spacing.xs,
    paddingHorizontal: compact || hasDetail ? theme.spacing.lg : theme.spacing.md,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors[background] ?? theme.tones[background].tint,
  }),
  title: (hasDetail) => ({ flexShrink: 1, flexGrow: hasDetail ? 1 : 0 }),
}));
