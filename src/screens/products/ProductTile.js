import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { shadows } from '../../styles/tokens';
import { formatMoney, formatNumber } from '../../utils/formatNumber';
import { ProductAvatar } from './ProductAvatar';
import { STOCK_BADGE_PROPS, useStockLevel } from './StockBadge';

const QUANTITY_BADGE_SIZE = 26;

export const ProductTile = memo(function ProductTile({ product, amountField, quantity, onPress }) {
  const { t } = useTranslation();
  const level = useStockLevel(product);
  const amount = product[amountField] ?? null;
  const amountText = amount === null ? '' : formatMoney(amount);
  const stockText = product.trackStock
    ? t(`products.tileStock.${level}`, { stock: formatNumber(product.stock) })
    : '';
  const quantityText = quantity > 0 ? t('products.selectedQuantity', { quantity }) : '';

  return (
    <Touchable
      aria-label={[product.name, amountText, stockText, quantityText].filter(Boolean).join(', ')}
      onPress={() => onPress(product)}
      style={styles.tile(quantity > 0)}
    >
      <TileContent product={product} level={level} amountText={amountText} stockText={stockText} />
      {quantity > 0 && (
        <View style={styles.quantityBadge}>
          <Text variant="figureSmall" color="onSolid">
            {formatNumber(quantity)}
          </Text>
        </View>
      )}
    </Touchable>
  );
});

const TileContent = memo(function TileContent({ product, level, amountText, stockText }) {
  return (
    <>
      <ProductAvatar product={product} size="tile" />
      <Text variant="label" numberOfLines={2} style={styles.name}>
        {product.name}
      </Text>
      <Row justify="space-between" gap="xs" wrap>
        <Text variant="figure" color="accent">
          {amountText}
        </Text>
        {STOCK_BADGE_PROPS[level] ? (
          <Badge label={stockText} {...STOCK_BADGE_PROPS[level]} />
        ) : (
          <Text variant="caption" color="textSecondary">
            {stockText}
          </Text>
        )}
      </Row>
    </>
  );
});

const styles = StyleSheet.create((theme) => ({
  tile: (isSelected) => ({
    flex: 1,
    margin: theme.spacing.md / 2,
    // The thicker border takes its width from the padding, so selecting a tile moves nothing.
    padding: theme.spacing.md - (isSelected ? theme.sizes.selectedBorder : theme.sizes.border),
    borderWidth: isSelected ? theme.sizes.selectedBorder : theme.sizes.border,
    borderColor: isSelected ? theme.colors.accent : theme.colors.divider,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.surface,
    boxShadow: shadows.card,
  }),
  name: { flexGrow: 1, paddingTop: theme.spacing.sm, paddingBottom: theme.spacing.xs / 2 },
  quantityBadge: {
    position: 'absolute',
    top: theme.spacing.lg,
    right: theme.spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: QUANTITY_BADGE_SIZE,
    minHeight: QUANTITY_BADGE_SIZE,
    paddingHorizontal: theme.spacing.sm,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.primary,
  },
}));
