import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { StyleSheet } from 'react-native-unistyles';
import { shadows, sizes, spacing } from '../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const toastRenderers = {
  success: (toast) => <ToastCard tone="success" icon="checkmark-circle" toast={toast} />,
  info: (toast) => <ToastCard tone="info" icon="information-circle" toast={toast} />,
  warning: (toast) => <ToastCard tone="warning" icon="warning" toast={toast} />,
  error: (toast) => <ToastCard tone="error" icon="alert-circle" toast={toast} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={toastRenderers} topOffset={insets.top + spacing.xs} />;
}

function ToastCard({ tone, icon, toast }) {
  return (
    <View role="status" aria-hidden={!toast.isVisible} style={styles.card(tone)}>
      <Icon name={icon} size={sizes.iconLarge} color={tone} />
      <View style={styles.text}>
        <Text variant="label" color={tone}>
          {toast.text1}
        </Text>
        {Boolean(toast.text2) && (
          <Text variant="caption" color={tone}>
            {toast.text2}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  // Covers the header's title and leaves its outer buttons reachable.
  card: (tone) => ({
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: theme.spacing.sm,
    minHeight: theme.sizes.input,
    marginHorizontal: theme.sizes.touchTarget + theme.spacing.sm,
    paddingVertical: theme.spacing.xs,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radius.card,
    backgroundColor: theme.tones[tone].tint,
    boxShadow: shadows.floating,
  }),
  text: { flex: 1 },
}));
