import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Dialog } from '../../components/Dialog';
import { ListCard } from '../../components/ListCard';
import { useUpdateStore } from '../../hooks/useStores';

/** Asks who collects shipping. Until the store has a `savedValue`, cancelling leaves the screen. */
export function ShippingDialog({ savedValue, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const storeUpdate = useUpdateStore();
  const [collectsShipping, setCollectsShipping] = useState(savedValue);

  return (
    <Dialog
      visible
      icon="cube-outline"
      title={t('onlineOrders.shipping.title')}
      confirmLabel={t('common.save')}
      confirmDisabled={collectsShipping === null}
      loading={storeUpdate.isPending}
      error={storeUpdate.error}
      onConfirm={() => storeUpdate.mutate({ collectsShipping }, { onSuccess: onClose })}
      onCancel={savedValue === null ? navigation.goBack : onClose}
    >
      <ListCard>
        <ChoiceRow
          title={t('onlineOrders.shipping.seller')}
          subtitle={t('onlineOrders.shipping.included')}
          selected={collectsShipping === true}
          onPress={() => setCollectsShipping(true)}
        />
        <ChoiceRow
          title={t('onlineOrders.shipping.platform')}
          subtitle={t('onlineOrders.shipping.excluded')}
          selected={collectsShipping === false}
          onPress={() => setCollectsShipping(false)}
        />
      </ListCard>
    </Dialog>
  );
}
