import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { SwipeToDelete } from '../../components/SwipeToDelete';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatMoney, formatNumber } from '../../utils/formatNumber';
import { ProductAvatar } from './ProductAvatar';
import { StockBadge } from './StockBadge';

/** Without `onAdjustStock` and `onDelete` the row is read-only. */
export function ProductRow({ product, onPress, onAdjustStock, onDelete }) {
  const { t } = useTranslation();
  const { name } = product;
  const stock = formatNumber(product.stock);

  const row = (
    <Row gap="none" align="stretch">
      <Touchable onPress={onPress} style={styles.summary}>
        <ProductAvatar product={product} />
        <Column flex gap="none">
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="small" color="textSecondary">
            {formatMoney(product.price)}
            {product.taxExempt && ` · ${t('products.fields.taxExempt')}`}
          </Text>
        </Column>
      </Touchable>
      {product.trackStock && (
        <Touchable
          aria-label={t(onAdjustStock ? 'products.adjustStockOf' : 'products.stockOf', {
            name,
            stock,
          })}
          onPress={onAdjustStock ?? onPress}
          style={styles.stock}
        >
          <StockBadge product={product} />
          <Text variant="figureLarge">{stock}</Text>
        </Touchable>
      )}
    </Row>
  );

  if (!onDelete) return row;
  return (
    <SwipeToDelete key={product.id} label={t('products.deleteItem', { name })} onDelete={onDelete}>
      {row}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.md,
    paddingLeft: theme.spacing.lg,
    paddingRight: theme.spacing.sm,
  },
  stock: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: theme.spacing.md,
    minWidth: theme.sizes.touchTarget + theme.spacing.lg,
    paddingRight: theme.spacing.lg,
  },
}));
