import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Column';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { useActiveStore } from '../../hooks/useActiveStore';
import { usePrinter } from '../../hooks/usePrinter';
import { useSession } from '../../hooks/useSession';
import { useUpdateStore } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import { DisplayPreferences } from './DisplayPreferences';
import { LowStockSheet } from './LowStockSheet';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const store = useActiveStore();
  const { pairedPrinter } = usePrinter();
  const [isLowStockSheetOpen, setIsLowStockSheetOpen] = useState(false);

  return (
    <Screen title={t('menu.Settings')} subtitle={store.name} leading="menu">
      <Section title={t('settings.storeSection')}>
        <ListCard>
          <ListRow
            icon="storefront-outline"
            title={t('settings.storeDetails')}
            subtitle={`${store.taxId} · ${t(`stores.taxTypes.${store.taxType}.label`)}`}
            chevron
            onPress={() => navigation.navigate('StoreDetails')}
          />
          <ListRow
            icon="cube-outline"
            title={t('settings.lowStockThreshold')}
            subtitle={t('settings.lowStockSummary', { threshold: store.lowStockThreshold })}
            chevron
            onPress={() => setIsLowStockSheetOpen(true)}
          />
          <ListRow
            icon="people-outline"
            title={t('staff.title')}
            subtitle={t('settings.staffSummary')}
            chevron
            onPress={() => navigation.navigate('Staff')}
          />
          <CashierVoidRow cashierCanVoid={store.cashierCanVoid} />
        </ListCard>
      </Section>
      <Section title={t('settings.deviceSection')}>
        <ListCard>
          <ListRow
            icon="print-outline"
            title={t('stores.printer')}
            subtitle={pairedPrinter?.name ?? t('settings.printerNotPaired')}
            chevron
            onPress={() => navigation.navigate('Printer')}
          />
        </ListCard>
        <DisplayPreferences />
      </Section>
      <AccountAndVersion />
      {isLowStockSheetOpen && <LowStockSheet onClose={() => setIsLowStockSheetOpen(false)} />}
    </Screen>
  );
}

function CashierVoidRow({ cashierCanVoid }) {
  const { t } = useTranslation();
  const toast = useToast();
  const updateStore = useUpdateStore();

  function savePermission(value) {
    updateStore.mutate({ cashierCanVoid: value }, { onError: toast.showError });
  }

  return (
    <SwitchRow
      icon="close-circle-outline"
      title={t('settings.cashierCanVoid')}
      subtitle={t('settings.cashierCanVoidHint')}
      value={updateStore.isPending ? updateStore.variables.cashierCanVoid : cashierCanVoid}
      disabled={updateStore.isPending}
      onChange={savePermission}
    />
  );
}

function AccountAndVersion() {
  const { t } = useTranslation();
  const { config } = useServices();
  const { user } = useSession();

  return (
    <Column gap="none">
      <Text variant="small" color="textSecondary" align="center">
        {t('settings.signedInAs', { email: user?.email })}
      </Text>
      <Text variant="small" color="textSecondary" align="center">
        {t('settings.version', { version: config.appVersion })}
      </Text>
    </Column>
  );
}
