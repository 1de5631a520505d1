import { useState } from 'react';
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

const MAX_LARGE_FIGURE_LENGTH = 6;

/** In a `List`, give it the product's `key`, so that a recycled row does not stay open. */
export function DeletableProductRow({ onDelete, ...rowProps }) {
  const { t } = useTranslation();
  // Releasing a swipe must not count as a press on the row.
  const [isSwiped, setIsSwiped] = useState(false);

  return (
    <SwipeToDelete
      label={t('products.deleteItem', { name: rowProps.product.name })}
      onDelete={onDelete}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <ProductRow {...rowProps} disabled={isSwiped} />
    </SwipeToDelete>
  );
}

/** `caption` replaces the price under the name. */
export function ProductRow({ product, caption, disabled, onPress, onAdjustStock }) {
  const { t } = useTranslation();
  const { name } = product;
  const stock = formatNumber(product.stock);

  return (
    <Row gap="none" align="stretch">
      <Touchable disabled={disabled} onPress={onPress} style={styles.summary}>
        <ProductAvatar product={product} />
        <Column flex gap="none">
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="small" color="textSecondary">
            {caption ?? describePrice(product, t)}
          </Text>
        </Column>
      </Touchable>
      {product.trackStock && (
        <Touchable
          aria-label={t(onAdjustStock ? 'products.adjustStockOf' : 'products.stockOf', {
            name,
            stock,
          })}
          disabled={disabled}
          onPress={onAdjustStock ?? onPress}
          style={styles.stock}
        >
          <StockBadge product={product} />
          <Text
            variant={stock.length > MAX_LARGE_FIGURE_LENGTH ? 'figure' : 'figureLarge'}
            align="right"
            style={styles.figure}
          >
            {stock}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

function describePrice({ price, taxExempt }, t) {
  const amount = formatMoney(price);
  return taxExempt ? `${amount} · ${t('products.fields.taxExempt')}` : amount;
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
  // Two digits wide, so that the badges of most rows line up.
  figure: { minWidth: theme.spacing.xxl },
  stock: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    // Where both do not fit, the badge moves under the figure.
    flexWrap: 'wrap-reverse',
    alignContent: 'center',
    columnGap: theme.spacing.sm,
    maxWidth: '40%',
    minWidth: theme.sizes.touchTarget + theme.spacing.lg,
    paddingRight: theme.spacing.lg,
  },
}));
