import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Text } from '../../components/Text';
import { DraftLineRow } from './DraftLineRow';
import { DraftLineSheet } from './DraftLineSheet';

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
