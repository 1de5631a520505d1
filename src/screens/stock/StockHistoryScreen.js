import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useProduct } from '../../hooks/useCatalog';
import { useStockMoves } from '../../hooks/useStockMoves';
import { formatNumber } from '../../utils/formatNumber';
import { StockBadge } from '../products/StockBadge';
import { describeCost } from './describeCost';
import { ProductHeading } from './ProductHeading';
import { StockAdjustDialog } from './StockAdjustDialog';
import { StockMoveRow } from './StockMoveRow';

export function StockHistoryScreen({ route }) {
  const { t } = useTranslation();
  const { productId } = route.params;
  const product = useProduct(productId);
  const movesQuery = useStockMoves(productId);
  const [isAdjusting, setIsAdjusting] = useState(false);

  return (
    <Screen
      title={t('stock.history')}
      scroll={false}
      footer={
        product?.trackStock && (
          <Button
            icon="swap-vertical-outline"
            title={t('stock.adjust')}
            onPress={() => setIsAdjusting(true)}
          />
        )
      }
    >
      <PagedList
        query={movesQuery}
        header={product && <ProductStockCard product={product} />}
        renderItem={({ item }) => <StockMoveRow move={item} />}
        empty={
          <EmptyState
            icon="time-outline"
            title={t('stock.noMovesTitle')}
            message={t('stock.noMovesMessage')}
          />
        }
      />
      <StockAdjustDialog
        product={isAdjusting ? product : null}
        onClose={() => setIsAdjusting(false)}
      />
    </Screen>
  );
}

function ProductStockCard({ product }) {
  const { t } = useTranslation();

  return (
    <Card>
      <ProductHeading product={product} caption={describeCost(t, product)} />
      <Divider dashed />
      <Row justify="space-between">
        <Column accessible gap="none">
          <Text variant="small" color="textSecondary">
            {t('stock.currentStock')}
          </Text>
          <Text variant="figureHero" allowFontScaling={false}>
            {formatNumber(product.stock)}
          </Text>
        </Column>
        <StockBadge product={product} />
      </Row>
    </Card>
  );
}
