import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { shadows } from '../../styles/tokens';
import { formatMoney } from '../../utils/formatNumber';

/** The bottom padding that keeps the end of a list clear of the bar. */
export const SUMMARY_BAR_INSET = 112;

// The bar floats over content, so a larger scale would outgrow SUMMARY_BAR_INSET.
const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

// The largest amount that fits a 320-point screen at the full size.
const MAX_FULL_SIZE_AMOUNT = 999_999;

/** The dark floating bar: a running total that opens the lines, and the next action. */
export function SummaryBar({ caption, amount, actionLabel, onAction, onPress = onAction }) {
  const hasAmount = typeof amount === 'number';
  const amountVariant = amount > MAX_FULL_SIZE_AMOUNT ? 'figure' : 'figureDisplay';

  return (
    <View style={styles.bar}>
      <Touchable onPress={onPress} style={styles.summary}>
        <Text
          variant={hasAmount ? 'caption' : 'bodyStrong'}
          color="onSolidSecondary"
          {...LINE_PROPS}
        >
          {caption}
        </Text>
        {hasAmount && (
          <Text variant={amountVariant} color="onSolid" adjustsFontSizeToFit {...LINE_PROPS}>
            {formatMoney(amount)}
          </Text>
        )}
      </Touchable>
      <Touchable onPress={onAction} style={styles.action}>
        <Text variant="bodyStrong" color="onSolid" {...LINE_PROPS}>
          {actionLabel}
        </Text>
        <Icon name="arrow-forward" color="onSolid" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    padding: theme.spacing.md,
    paddingLeft: theme.spacing.xl,
    borderRadius: theme.radius.bar,
    backgroundColor: theme.colors.cartBar,
    boxShadow: shadows.floating,
  },
  summary: { flex: 1, justifyContent: 'center', minHeight: theme.sizes.touchTarget },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    minHeight: theme.sizes.input,
    paddingHorizontal: theme.spacing.lg,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.primary,
  },
}));
