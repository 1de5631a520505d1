import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { sizes } from '../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  chevron = false,
  color,
  ...containerProps
}) {
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container style={styles.row} {...containerProps}>
      {Boolean(icon) && <Icon name={icon} size={sizes.iconLarge} color={color ?? 'textOnFill'} />}
      {leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={color} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {chevron && <Icon name="chevron-forward" color="textSecondary" />}
    </Container>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    minHeight: theme.sizes.row,
    paddingVertical: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
  },
  text: { flex: 1 },
}));
