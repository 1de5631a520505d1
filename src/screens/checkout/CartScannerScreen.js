import { carrierSchema } from '@palmtill/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { useCart, useCartActions } from '../../hooks/useCart';
import { ProductScanner } from '../scanner/ProductScanner';
import { CartBar } from './CartBar';
import { CartLines } from './CartLines';
import { QuantitySheet } from './QuantitySheet';

export function CartScannerScreen() {
  const { t } = useTranslation();
  const { addProduct, setBuyerFieldEnabled, setFields } = useCartActions();
  const [editedLine, setEditedLine] = useState(null);

  function addScannedProduct(product) {
    const { qty, errorCode } = addProduct(product);
    if (errorCode) {
      throw Object.assign(new Error(`Product ${product.id} was not added: ${errorCode}`), {
        code: errorCode,
      });
    }
    return `${product.name} × ${qty}`;
  }

  // Buyers often hold up their carrier while the goods are still being scanned.
  function acceptCarrier(text) {
    const { data: carrier } = carrierSchema.safeParse(text);
    if (!carrier) {
      return null;
    }
    setBuyerFieldEnabled('carrier', true);
    setFields({ carrier });
    return `${t('checkout.buyerFields.carrier.label')} ${carrier}`;
  }

  return (
    <ProductScanner
      onProduct={addScannedProduct}
      onOtherCode={acceptCarrier}
      isPaused={editedLine !== null}
      overlay={<CartBar />}
    >
      <ScannedLines onEdit={setEditedLine} />
      {editedLine && <QuantitySheet line={editedLine} onClose={() => setEditedLine(null)} />}
    </ProductScanner>
  );
}

function ScannedLines({ onEdit }) {
  const { t } = useTranslation();
  const { lines } = useCart();

  if (lines.length === 0) {
    return (
      <Text variant="small" color="textSecondary" align="center">
        {t('checkout.scannedLinesEmpty')}
      </Text>
    );
  }
  // Newest first, because only a few lines fit under the camera.
  return <CartLines lines={[...lines].reverse()} onEdit={onEdit} />;
}
