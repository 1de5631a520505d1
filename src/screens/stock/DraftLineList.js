import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Text } from '../../components/Text';
import { DraftLineRow, DraftLineSheet } from './DraftLine';

/** The editable lines of a purchase or a transfer, under the document's fields in `header`. */
export function DraftLineList({ draft, header }) {
  const { t } = useTranslation();
  const [editedProduct, setEditedProduct] = useState(null);

  return (
    <>
      <List
        data={draft.lines}
        keyExtractor={(line) => line.productId}
        renderItem={({ item }) => (
          <DraftLineRow draft={draft} line={item} onPress={() => setEditedProduct(item.product)} />
        )}
        header={header}
        empty={
          <EmptyState
            icon="cube-outline"
            title={t('stock.noLinesTitle')}
            message={t('stock.noLinesMessage')}
          />
        }
        footer={
          draft.lines.length > 0 && (
            <Text variant="small" color="textSecondary" align="center">
              {t(`stock.editLineHints.${draft.kind}`)}
            </Text>
          )
        }
      />
      <DraftLineSheet
        draft={draft}
        product={editedProduct}
        onClose={() => setEditedProduct(null)}
      />
    </>
  );
}

export function AddProductButtons({ kind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ButtonRow>
      <Button
        compact
        variant="secondary"
        icon="barcode-outline"
        title={t('common.scan')}
        onPress={() => navigation.navigate('StockScanner', { kind })}
      />
      <Button
        compact
        variant="secondary"
        icon="grid-outline"
        title={t('checkout.pickProducts')}
        onPress={() => navigation.navigate('StockPicker', { kind })}
      />
    </ButtonRow>
  );
}
