import { StyleSheet } from 'react-native-unistyles';
import { sizes } from '../styles/tokens';
import { Button } from './Button';
import { Column } from './Column';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

export function EmptyState({ icon, tone, title, message, action }) {
  return (
    <Column gap="lg" align="center" style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={sizes.iconCircleLarge} />
      <Column gap="xs" style={styles.text}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text variant="small" color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </Column>
      {Boolean(action) && (
        <Button
          compact
          variant="secondary"
          icon={action.icon}
          title={action.label}
          onPress={action.onPress}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: theme.spacing.xxl,
    paddingHorizontal: theme.spacing.lg,
  },
  text: { alignSelf: 'stretch' },
}));
