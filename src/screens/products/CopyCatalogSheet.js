import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ChoiceList, toChoiceOption } from '../../components/ChoiceList';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Text } from '../../components/Text';
import { useActiveStore } from '../../hooks/useActiveStore';
import { useCopyCatalog, useOtherOwnedStores } from '../../hooks/useChainCatalog';
import { useToast } from '../../hooks/useToast';

/** Copies products between the active store and another. `direction` is 'to' or 'from' the other. */
export function CopyCatalogSheet({ direction, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const activeStore = useActiveStore();
  const stores = useOtherOwnedStores();
  const [otherStore, setOtherStore] = useState(stores[0]);
  const [sourceStore, targetStore] =
    direction === 'to' ? [activeStore, otherStore] : [otherStore, activeStore];
  const copyCatalog = useCopyCatalog({
    onSuccess: ({ copiedCount }) => {
      const key = copiedCount > 0 ? 'products.chain.copied' : 'products.chain.nothingToCopy';
      toast.showSuccess(t(key, { count: copiedCount, storeName: targetStore.name }));
      onClose();
    },
  });

  return (
    <BottomSheet
      visible
      title={t(`products.chain.directions.${direction}.title`)}
      footer={
        <Button
          title={t('products.chain.copy')}
          loading={copyCatalog.isPending}
          onPress={() =>
            copyCatalog.mutate({ sourceStoreId: sourceStore.id, targetStoreId: targetStore.id })
          }
        />
      }
      onClose={onClose}
    >
      <Text variant="small" color="textSecondary">
        {t('products.chain.copyMessage', { storeName: targetStore.name })}
      </Text>
      <ChoiceList
        options={stores.map(toChoiceOption)}
        value={otherStore.id}
        onChange={(storeId) => setOtherStore(stores.find(({ id }) => id === storeId))}
      />
      <ErrorBanner error={copyCatalog.error} />
    </BottomSheet>
  );
}
