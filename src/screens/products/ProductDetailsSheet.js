import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { useCategories } from '../../hooks/useCatalog';
import { formatMoney, formatNumber } from '../../utils/formatNumber';
import { ProductAvatar } from './ProductAvatar';
import { StockBadge } from './StockBadge';

/** What a cashier sees of a product. */
export function ProductDetailsSheet({ product, onClose }) {
  const { t } = useTranslation();
  const values = {
    categoryName: useCategories().find(({ id }) => id === product.categoryId)?.name,
    stock: product.trackStock ? formatNumber(product.stock) : t('products.notTracked'),
    barcode: product.barcode,
    sku: product.sku,
    taxExempt: product.taxExempt && t('products.yes'),
  };

  return (
    <BottomSheet visible title={product.name} onClose={onClose}>
      <Row gap="lg">
        <ProductAvatar product={product} size="large" />
        <Text variant="figureDisplay">{formatMoney(product.price)}</Text>
        <StockBadge product={product} />
      </Row>
      <Card>
        {Object.keys(values)
          .filter((field) => values[field])
          .map((field) => (
            <ValueRow key={field} label={t(`products.fields.${field}`)} value={values[field]} />
          ))}
      </Card>
    </BottomSheet>
  );
}
