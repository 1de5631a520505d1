import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useCartActions } from '../../hooks/useCart';
import { evaluateCartLines } from '../../state/evaluateCart';
import { formatMoney } from '../../utils/formatNumber';
import { CartTextField } from './CartTextField';

export function UnlistedSaleCard({ cart, isOpen, onToggle }) {
  const { t } = useTranslation();
  const { resetAbandonedCart } = useCartActions();
  const { subtotal, errorCodes } = evaluateCartLines({ ...cart, lines: [] });
  const fieldProps = { cart, errorCodes, keyboardType: 'number-pad', style: styles.field };

  const summary = (
    <Row gap="sm">
      {subtotal > 0 && <Text variant="figure">{formatMoney(subtotal)}</Text>}
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
    </Row>
  );

  return (
    <Card padded={false}>
      <ListRow
        title={t('checkout.unlistedSale')}
        subtitle={isOpen && t('checkout.unlistedHint')}
        trailing={summary}
        aria-expanded={isOpen}
        onPress={() => onToggle(!isOpen)}
      />
      {isOpen && (
        <Row align="flex-start" style={styles.fields}>
          <CartTextField
            name="unlistedQty"
            label={t('checkout.totalQuantity')}
            selectTextOnFocus
            {...fieldProps}
          />
          <CartTextField
            name="unlistedAmount"
            label={t('checkout.totalAmount')}
            prefix="$"
            placeholder="0"
            autoFocus={cart.unlistedAmount === ''}
            onBlur={resetAbandonedCart}
            {...fieldProps}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  fields: { paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.lg },
  field: { flex: 1 },
}));
