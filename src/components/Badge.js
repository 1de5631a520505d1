import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { sizes } from '../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral', icon, ...viewProps }) {
  return (
    <View style={styles.badge(tone)} {...viewProps}>
      {Boolean(icon) && <Icon name={icon} size={sizes.iconSmall} color={tone} />}
      <Text variant="captionStrong" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: (tone) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs,
    paddingVertical: theme.spacing.xs / 2,
    paddingHorizontal: theme.spacing.sm,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.tones[tone].tint,
  }),
}));
