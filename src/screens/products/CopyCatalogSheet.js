import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ChoiceList, toChoiceOption } from '../../components/ChoiceList';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Text } from '../../components/Text';
import { useCopyCatalog, useOtherOwnedStores } from '../../hooks/useChainCatalog';
import { useToast } from '../../hooks/useToast';

export function CopyCatalogSheet({ onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const stores = useOtherOwnedStores();
  const [targetStoreId, setTargetStoreId] = useState(stores[0].id);
  const copyCatalog = useCopyCatalog({
    onSuccess: ({ copiedCount }, storeId) => {
      const storeName = stores.find(({ id }) => id === storeId).name;
      const key = copiedCount > 0 ? 'products.chain.copied' : 'products.chain.nothingToCopy';
      toast.showSuccess(t(key, { count: copiedCount, storeName }));
      onClose();
    },
  });

  return (
    <BottomSheet
      visible
      title={t('products.chain.copyTitle')}
      footer={
        <Button
          title={t('products.chain.copy')}
          loading={copyCatalog.isPending}
          onPress={() => copyCatalog.mutate(targetStoreId)}
        />
      }
      onClose={onClose}
    >
      <Text variant="small" color="textSecondary">
        {t('products.chain.copyMessage')}
      </Text>
      <ChoiceList
        options={stores.map(toChoiceOption)}
        value={targetStoreId}
        onChange={setTargetStoreId}
      />
      <ErrorBanner error={copyCatalog.error} />
    </BottomSheet>
  );
}
