import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useCartActions } from '../../hooks/useCart';
import { formatPayableRate } from '../../utils/formatPayableRate';
import { CartTextField } from './CartTextField';

const FIELD_MIN_WIDTH = 116;
// The Chinese title changes with the percentage, which must not move the controls.
const TITLE_MIN_WIDTH = 68;

export function DiscountCard({ cart, discount, errorCodes }) {
  const { t } = useTranslation();
  const { setFields } = useCartActions();
  const isPercent = discount.type === 'percent';
  const hasError = Boolean(errorCodes.discountValue);
  const title =
    isPercent && discount.value > 0 && !hasError
      ? t('checkout.discountRate', { payableRate: formatPayableRate(discount.value) })
      : t('checkout.discount');

  const typeOptions = [
    { value: 'amount', label: '$', accessibilityLabel: t('checkout.amountOff') },
    { value: 'percent', label: '%', accessibilityLabel: t('checkout.percentOff') },
  ];

  return (
    <Card gap="xs" style={styles.card}>
      <Row wrap>
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <View style={styles.types}>
          <SegmentedControl
            options={typeOptions}
            value={discount.type}
            onChange={(discountType) => setFields({ discountType })}
          />
        </View>
        <CartTextField
          cart={cart}
          name="discountValue"
          aria-label={t('checkout.discount')}
          prefix={!isPercent && '$'}
          suffix={isPercent && t('checkout.percentSuffix')}
          placeholder="0"
          keyboardType={isPercent ? 'decimal-pad' : 'number-pad'}
          textAlign="right"
          style={styles.field}
        />
      </Row>
      {hasError && (
        <Text variant="small" color="error" align="right" aria-live="polite">
          {t(`errors.${errorCodes.discountValue}`)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { paddingVertical: theme.spacing.md },
  title: { minWidth: TITLE_MIN_WIDTH, marginRight: 'auto' },
  types: { width: 2 * theme.sizes.input },
  field: { flexGrow: 1, flexBasis: FIELD_MIN_WIDTH },
}));
