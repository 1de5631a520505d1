import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { ErrorBanner } from '../../components/ErrorBanner';
import { List } from '../../components/List';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useActiveStore } from '../../hooks/useActiveStore';
import { useDevices, useRevokeDevice } from '../../hooks/useDevices';
import { DeviceRow } from './DeviceRow';

export function DevicesScreen() {
  const { t } = useTranslation();
  const store = useActiveStore();
  const query = useDevices();
  const [lostDevice, setLostDevice] = useState(null);

  const header = (
    <>
      <ErrorBanner error={query.error} onRetry={query.refetch} />
      <Text variant="small" color="textSecondary">
        {t('einvoice.devices.hint')}
      </Text>
    </>
  );

  return (
    <Screen title={t('einvoice.devices.title')} subtitle={store.name} scroll={false}>
      <List
        data={query.data ?? []}
        keyExtractor={(device) => device.id}
        renderItem={({ item }) => <DeviceRow device={item} onSignOut={setLostDevice} />}
        header={Boolean(query.data) && header}
        // A loaded list always has this phone.
        empty={<QueryState query={query}>{() => null}</QueryState>}
        onRefresh={query.refetch}
      />
      {lostDevice !== null && (
        <SignOutDeviceDialog device={lostDevice} onClose={() => setLostDevice(null)} />
      )}
    </Screen>
  );
}

function SignOutDeviceDialog({ device, onClose }) {
  const { t } = useTranslation();
  const mutation = useRevokeDevice();

  return (
    <Dialog
      visible
      destructive
      icon="phone-portrait-outline"
      title={t('einvoice.devices.signOutTitle', { name: device.name })}
      message={t('einvoice.devices.signOutMessage')}
      confirmLabel={t('einvoice.devices.signOut')}
      loading={mutation.isPending}
      error={mutation.error}
      onConfirm={() => mutation.mutate(device.id, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
