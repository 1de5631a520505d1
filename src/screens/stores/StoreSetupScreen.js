import { zodResolver } from '@hookform/resolvers/zod';
import { PRINTER_TYPES, storeSetupSchema } from '@palmtill/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../hooks/useSession';
import { useCreateStore } from '../../hooks/useStores';
import { useTaxIdConfirmation } from '../../hooks/useTaxIdConfirmation';
import { SignOutDialog } from '../auth/SignOutDialog';
import { FormSegmentedField } from './FormSegmentedField';
import { StoreFields } from './StoreFields';
import { useHomeRedirect } from './useHomeRedirect';

const DEFAULT_VALUES = { name: '', taxId: '', taxType: 'taxable', printerType: 'none' };

export function StoreSetupScreen({ navigation }) {
  const { t } = useTranslation();
  const { user, stores } = useSession();
  const [storeId] = useState(useServices().random.createId);
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(storeSetupSchema),
    defaultValues: DEFAULT_VALUES,
  });
  const createStore = useCreateStore();
  const { confirmTaxId, dialogProps } = useTaxIdConfirmation();
  const isLeaving = useHomeRedirect({
    isFinished: createStore.isSuccess,
    nextRouteName: createStore.variables?.printerType === 'bluetooth' ? 'Printer' : null,
  });

  const submitStore = handleSubmit((values) =>
    confirmTaxId(values.taxId, () => createStore.mutate({ id: storeId, ...values })),
  );
  const isFirstStore = stores.every((store) => store.id === storeId);
  const signOutAction = {
    icon: 'log-out-outline',
    label: t('menu.signOut'),
    onPress: () => setIsSignOutVisible(true),
  };
  const footer = (
    <>
      <ErrorBanner error={createStore.error} />
      <Button title={t('stores.create')} loading={createStore.isPending} onPress={submitStore} />
    </>
  );

  return (
    <Screen
      title={t(isFirstStore ? 'stores.setupTitle' : 'stores.add')}
      subtitle={user?.email}
      leading={isFirstStore ? 'none' : 'back'}
      actions={isFirstStore ? [signOutAction] : []}
      footer={footer}
    >
      <Card gap="lg">
        <StoreFields control={control} />
        <FormSegmentedField
          control={control}
          name="printerType"
          label={t('stores.printer')}
          options={PRINTER_TYPES.map((value) => ({
            value,
            label: t(`stores.printerTypes.${value}.label`),
            hint: t(`stores.printerTypes.${value}.hint`),
          }))}
        />
      </Card>
      {isFirstStore && (
        <ListCard>
          <ListRow
            icon="mail-open-outline"
            title={t('stores.join')}
            subtitle={t('stores.joinHint')}
            chevron
            onPress={() => navigation.navigate('JoinStore')}
          />
        </ListCard>
      )}
      <Dialog {...dialogProps} message={t('stores.checksumMessage')} />
      <DiscardChangesDialog when={formState.isDirty && !isLeaving} />
      <SignOutDialog visible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </Screen>
  );
}
