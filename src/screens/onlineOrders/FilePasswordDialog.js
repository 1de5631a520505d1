import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/TextField';

export function FilePasswordDialog({ upload }) {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');

  function submitPassword() {
    if (password && !upload.isPending) upload.submitPassword(password);
  }

  return (
    <Dialog
      visible
      icon="lock-closed-outline"
      title={t('onlineOrders.password.title')}
      message={t('onlineOrders.password.message')}
      confirmLabel={t('onlineOrders.password.open')}
      confirmDisabled={!password}
      loading={upload.isPending}
      error={upload.error}
      onConfirm={submitPassword}
      onCancel={upload.resetUpload}
    >
      <TextField
        autoFocus
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        maxLength={255}
        label={t('onlineOrders.password.label')}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
    </Dialog>
  );
}
