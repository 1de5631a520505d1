import { Text } from '../../components/Text';

/** Says why the footer's button is disabled. Renders nothing without `text`. */
export function FooterHint({ text }) {
  if (!text) return null;
  return (
    <Text variant="caption" color="textSecondary" align="center" aria-live="polite">
      {text}
    </Text>
  );
}
