import { Text } from '../../components/Text';

export function FooterHint({ color = 'textSecondary', children }) {
  return (
    <Text variant="caption" color={color} align="center" aria-live="polite">
      {children}
    </Text>
  );
}
