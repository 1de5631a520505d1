import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Column } from '../../components/Column';
import { Dialog } from '../../components/Dialog';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useCancelInvite, useResendInvite } from '../../hooks/useStaff';
import { useToast } from '../../hooks/useToast';
import { useInviteToast } from './useInviteToast';

const TONE_BY_STATUS = { sent: 'success', failed: 'error', expired: 'warning' };

export function InviteRow({ invite }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const toast = useToast();
  const showInviteToast = useInviteToast();
  const resendInvite = useResendInvite();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleResend() {
    resendInvite.mutate(invite.id, {
      onSuccess: showInviteToast,
      onError: toast.showError,
    });
  }

  return (
    <Column style={styles.row}>
      <Column gap="xs">
        <Text variant="bodyStrong">{invite.email}</Text>
        <Row gap="sm" wrap>
          <Badge
            tone={TONE_BY_STATUS[invite.status]}
            label={t(`staff.statuses.${invite.status}.label`)}
          />
          <Text variant="small" color="textSecondary">
            {t(`staff.statuses.${invite.status}.detail`, { date: formatDate(invite.expiresAt) })}
          </Text>
        </Row>
      </Column>
      <ButtonRow>
        <Button
          compact
          variant="neutral"
          title={t('staff.cancelInvite')}
          accessibilityHint={invite.email}
          onPress={() => setIsConfirming(true)}
        />
        <Button
          compact
          variant="secondary"
          title={t('staff.resend')}
          accessibilityHint={invite.email}
          loading={resendInvite.isPending}
          onPress={handleResend}
        />
      </ButtonRow>
      {isConfirming && (
        <CancelInviteDialog invite={invite} onClose={() => setIsConfirming(false)} />
      )}
    </Column>
  );
}

function CancelInviteDialog({ invite, onClose }) {
  const { t } = useTranslation();
  const cancelInvite = useCancelInvite();

  return (
    <Dialog
      visible
      destructive
      icon="mail-outline"
      title={t('staff.cancelTitle')}
      message={t('staff.cancelMessage', { email: invite.email })}
      confirmLabel={t('staff.cancelConfirm')}
      cancelLabel={t('staff.keep')}
      loading={cancelInvite.isPending}
      error={cancelInvite.error}
      onConfirm={() => cancelInvite.mutate(invite.id, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { padding: theme.spacing.lg },
}));
