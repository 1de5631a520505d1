import { zodResolver } from '@hookform/resolvers/zod';
import { stockAdjustmentSchema } from '@palmtill/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { useProduct } from '../../hooks/useCatalog';
import { isAlreadyPostedError } from '../../hooks/useSavedDraft';
import { useAdjustStock } from '../../hooks/useStockMoves';
import { formatNumber } from '../../utils/formatNumber';
import { PostingDialog } from './PostingDialog';
import { ProductHeading } from './ProductHeading';
import { AdjustReasonField, StockChangeField } from './StockAdjustFields';

// Longer figures wrap in the dialog on a 320-point screen at the hero size.
const MAX_HERO_LENGTH = 6;

/** Takes a signed change of `product`'s stock and a reason, then asks for confirmation. */
export function StockAdjustDialog({ product, onClose }) {
  return product ? <StockAdjustment key={product.id} product={product} onClose={onClose} /> : null;
}

function StockAdjustment({ product, onClose }) {
  const { t } = useTranslation();
  const { random } = useServices();
  const { stock } = useProduct(product.id) ?? product;
  const [id] = useState(random.createId);
  const [change, setChange] = useState(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(stockAdjustmentSchema),
    defaultValues: { delta: '', note: '' },
  });

  if (change) {
    return (
      <AdjustmentConfirmation
        product={{ ...product, stock }}
        adjustment={{ id, productId: product.id, ...change }}
        onDone={onClose}
        onBack={() => setChange(null)}
      />
    );
  }
  return (
    <BottomSheet
      visible
      title={t('stock.adjust')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button title={t('common.next')} onPress={handleSubmit((values) => setChange(values))} />
      }
    >
      <ProductHeading
        product={product}
        caption={t('stock.inStock', { stock: formatNumber(stock) })}
      />
      <StockChangeField control={control} stock={stock} />
      <AdjustReasonField control={control} />
    </BottomSheet>
  );
}

function AdjustmentConfirmation({ product, adjustment, onDone, onBack }) {
  const { t } = useTranslation();
  const adjustStock = useAdjustStock();
  // The catalog has the new stock before this dialog closes.
  const [stock] = useState(product.stock);
  const from = formatNumber(stock);
  const to = formatNumber(stock + adjustment.delta);
  const variant = from.length + to.length > MAX_HERO_LENGTH ? 'figureLarge' : 'figureHero';

  return (
    <PostingDialog
      visible
      icon="swap-vertical-outline"
      title={t('stock.confirmChange', { from, to })}
      message={`${product.name} · ${adjustment.note}`}
      mutation={adjustStock}
      variables={adjustment}
      successText={t('stock.adjusted')}
      onPosted={onDone}
      onClose={isAlreadyPostedError(adjustStock.error) ? onDone : onBack}
    >
      <Text variant={variant} color="textSecondary" align="center" allowFontScaling={false}>
        {from} →{' '}
        <Text variant={variant} allowFontScaling={false}>
          {to}
        </Text>
      </Text>
    </PostingDialog>
  );
}
