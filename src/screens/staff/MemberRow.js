import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Dialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { TextButton } from '../../components/TextButton';
import { useRemoveMember } from '../../hooks/useStaff';

export function MemberRow({ member }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  const trailing =
    member.role === 'owner' ? (
      <Badge tone="info" label={t('staff.roles.owner')} />
    ) : (
      <TextButton
        title={t('staff.remove')}
        aria-label={t('common.removeItem', { name: member.name })}
        color="error"
        onPress={() => setIsConfirming(true)}
      />
    );

  return (
    <>
      <ListRow title={member.name} subtitle={member.email} trailing={trailing} />
      {isConfirming && (
        <RemoveMemberDialog member={member} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}

function RemoveMemberDialog({ member, onClose }) {
  const { t } = useTranslation();
  const removeMember = useRemoveMember();

  return (
    <Dialog
      visible
      destructive
      icon="person-remove-outline"
      title={t('staff.removeTitle', { name: member.name })}
      message={t('staff.removeMessage')}
      confirmLabel={t('staff.remove')}
      loading={removeMember.isPending}
      error={removeMember.error}
      onConfirm={() => removeMember.mutate(member.id, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
