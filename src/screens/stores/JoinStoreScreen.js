import { zodResolver } from '@hookform/resolvers/zod';
import { inviteCodeSchema } from '@palmtill/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormTextField } from '../../components/FormTextField';
import { IconCircle } from '../../components/IconCircle';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSession } from '../../hooks/useSession';
import { useJoinStore } from '../../hooks/useStores';
import { useHomeRedirect } from './useHomeRedirect';

export function JoinStoreScreen({ route }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const joinStore = useJoinStore();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(inviteCodeSchema),
    values: { code: route.params?.code ?? '' },
  });
  useHomeRedirect({ isFinished: joinStore.isSuccess });

  const submitCode = handleSubmit(({ code }) => joinStore.mutate(code));
  const footer = (
    <>
      <ErrorBanner error={joinStore.error} />
      <Button title={t('stores.joinConfirm')} loading={joinStore.isPending} onPress={submitCode} />
    </>
  );

  return (
    <Screen title={t('stores.join')} subtitle={user?.email} footer={footer}>
      <Card gap="xl">
        <Column gap="sm" align="center">
          <IconCircle icon="mail-open-outline" />
          <Text variant="heading" align="center">
            {t('stores.joinHeading')}
          </Text>
          <Text variant="small" color="textSecondary" align="center">
            {t('stores.joinMessage')}
          </Text>
        </Column>
        <FormTextField
          control={control}
          name="code"
          label={t('stores.inviteCode')}
          hint={t('stores.inviteCodeHint')}
          placeholder="XXXX-XXXX-XXXX-XXXX-XXXX"
          autoCapitalize="characters"
          autoCorrect={false}
          keyboardType="ascii-capable"
          onSubmitEditing={submitCode}
        />
      </Card>
    </Screen>
  );
}
