import { zodResolver } from '@hookform/resolvers/zod';
import { INVITE_LIFETIME_DAYS, inviteSchema } from '@palmtill/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormTextField } from '../../components/FormTextField';
import { useServices } from '../../context/ServicesContext';
import { useCreateInvite } from '../../hooks/useStaff';
import { useInviteToast } from './useInviteToast';

export function InviteSheet({ onClose }) {
  const { t } = useTranslation();
  const { random } = useServices();
  const showInviteToast = useInviteToast();
  const createInvite = useCreateInvite();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(inviteSchema),
    defaultValues: { email: '' },
  });

  function handleCreated(invite) {
    showInviteToast(invite);
    onClose();
  }

  const sendInvite = handleSubmit(({ email }) => {
    // The same id makes a retry after a lost response send no second mail.
    const lastAttempt = createInvite.variables;
    const id = lastAttempt?.email === email ? lastAttempt.id : random.createId();
    createInvite.mutate({ id, email }, { onSuccess: handleCreated });
  });

  return (
    <BottomSheet
      visible
      title={t('staff.invite')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          title={t('staff.sendInvite')}
          loading={createInvite.isPending}
          onPress={sendInvite}
        />
      }
    >
      <FormTextField
        control={control}
        name="email"
        label={t('staff.email')}
        hint={t('staff.emailHint', { dayCount: INVITE_LIFETIME_DAYS })}
        placeholder="name@gmail.com"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={sendInvite}
      />
      {createInvite.isError ? (
        <ErrorBanner error={createInvite.error} />
      ) : (
        <Banner icon="shield-checkmark-outline" message={t('staff.cashierRights')} />
      )}
    </BottomSheet>
  );
}
