import { Text } from './Text';

/** Says why the footer's button is disabled. Renders nothing without `text`. */
export function FooterHint({ text, color = 'textSecondary' }) {
  if (!text) return null;
  return (
    <Text variant="caption" color={color} align="center" aria-live="polite">
      {text}
    </Text>
  );
}
