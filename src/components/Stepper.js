import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { sizes } from '../styles/tokens';
import { formatNumber } from '../utils/formatNumber';
import { IconButton } from './IconButton';
import { Text } from './Text';

/**
 * `label` names the counted item for screen readers. With `removable`, the decrease button
 * becomes a remove button at quantity 1 and reports 0.
 */
export function Stepper({ value, onChange, label, min = 0, max = Infinity, removable = false }) {
  const { t } = useTranslation();
  const isRemoval = removable && value <= 1;

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={isRemoval ? 'trash-outline' : 'remove'}
        size={sizes.icon}
        label={t(isRemoval ? 'common.removeItem' : 'common.decreaseItem', { name: label })}
        disabled={!isRemoval && value <= min}
        onPress={() => onChange(isRemoval ? 0 : value - 1)}
      />
      <Text variant="figure" align="center" aria-live="polite" style={styles.value}>
        {formatNumber(value)}
      </Text>
      <IconButton
        icon="add"
        size={sizes.icon}
        label={t('common.increaseItem', { name: label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.fill,
  },
  value: { minWidth: theme.spacing.lg },
}));
