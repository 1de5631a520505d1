import { zodResolver } from '@hookform/resolvers/zod';
import { storeFieldSchemas } from '@palmtill/domain';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useActiveStore } from '../../hooks/useActiveStore';
import { useUpdateStore } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';

const formSchema = z.object({ qrKey: storeFieldSchemas.qrKey.refine(Boolean, 'QR_KEY_INVALID') });

export function QrKeyScreen({ navigation }) {
  const { t } = useTranslation();
  const store = useActiveStore();
  const toast = useToast();
  const mutation = useUpdateStore();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { qrKey: '' },
  });

  useEffect(() => {
    if (mutation.isSuccess) navigation.goBack();
  }, [mutation.isSuccess, navigation]);

  function saveKey(changes) {
    mutation.mutate(changes, { onSuccess: () => toast.showSuccess(t('einvoice.qrKey.saved')) });
  }

  const footer = (
    <>
      <ErrorBanner error={mutation.error} />
      <Button
        title={t('common.save')}
        loading={mutation.isPending}
        onPress={handleSubmit(saveKey)}
      />
    </>
  );

  return (
    <Screen title={t('einvoice.qrKey.title')} subtitle={store.name} footer={footer}>
      {store.hasQrKey ? (
        <Banner tone="success" message={t('einvoice.qrKey.present')} />
      ) : (
        <Banner icon="qr-code-outline" message={t('einvoice.qrKey.missing')} />
      )}
      <Card>
        <FormTextField
          control={control}
          name="qrKey"
          label={t(store.hasQrKey ? 'einvoice.qrKey.newLabel' : 'einvoice.qrKey.label')}
          hint={t('einvoice.qrKey.hint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          keyboardType="ascii-capable"
        />
      </Card>
      <Section title={t('einvoice.qrKey.sourceTitle')}>
        <Text variant="small" color="textSecondary">
          {t('einvoice.qrKey.sourceMessage')}
        </Text>
      </Section>
      <DiscardChangesDialog when={formState.isDirty && !mutation.isSuccess} />
    </Screen>
  );
}
