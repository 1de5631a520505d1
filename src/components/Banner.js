import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { useAnnouncement } from './useAnnouncement';

const ICON_BY_TONE = {
  info: 'information-circle-outline',
  neutral: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

export function Banner({ tone = 'info', icon = ICON_BY_TONE[tone], title, message, action }) {
  useAnnouncement(tone === 'error' && (title ?? message));

  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={styles.banner(tone)}
    >
      <Icon name={icon} color={tone} />
      <View style={styles.text}>
        {Boolean(title) && (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text variant="small" color={tone}>
            {message}
          </Text>
        )}
      </View>
      {Boolean(action) && <TextButton title={action.label} color={tone} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: (tone) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    borderRadius: theme.radius.card,
    backgroundColor: theme.tones[tone].tint,
  }),
  text: { flex: 1, paddingVertical: theme.spacing.md },
}));
