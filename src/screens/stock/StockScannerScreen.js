import { useState } from 'react';
import { ListCard } from '../../components/ListCard';
import { useStockDraft } from '../../hooks/useStockDraft';
import { formatNumber } from '../../utils/formatNumber';
import { ProductScanner } from '../scanner/ProductScanner';
import { DraftLineRow } from './DraftLineRow';
import { DraftLineSheet } from './DraftLineSheet';
import { DraftSummaryBar } from './DraftSummaryBar';

const RECENT_LINE_COUNT = 10;

export function StockScannerScreen({ route }) {
  const draft = useStockDraft(route.params.kind);
  const [recentProductIds, setRecentProductIds] = useState([]);
  const [editedProduct, setEditedProduct] = useState(null);
  const recentLines = recentProductIds.flatMap(
    (productId) => draft.linesByProductId.get(productId) ?? [],
  );

  function addProduct(product) {
    const qty = draft.addProduct(product);
    setRecentProductIds((ids) => [...new Set([product.id, ...ids])].slice(0, RECENT_LINE_COUNT));
    return `${product.name} × ${formatNumber(qty)}`;
  }

  return (
    <ProductScanner
      isPaused={editedProduct !== null}
      onProduct={addProduct}
      overlay={<DraftSummaryBar draft={draft} />}
    >
      {recentLines.length > 0 && (
        <ListCard>
          {recentLines.map((line) => (
            <DraftLineRow
              key={line.productId}
              draft={draft}
              line={line}
              onPress={() => setEditedProduct(line.product)}
            />
          ))}
        </ListCard>
      )}
      <DraftLineSheet
        draft={draft}
        product={editedProduct}
        onClose={() => setEditedProduct(null)}
      />
    </ProductScanner>
  );
}
