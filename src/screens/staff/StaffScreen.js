import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useActiveStore } from '../../hooks/useActiveStore';
import { useStaff } from '../../hooks/useStaff';
import { InviteRow } from './InviteRow';
import { InviteSheet } from './InviteSheet';
import { MemberRow } from './MemberRow';

export function StaffScreen() {
  const { t } = useTranslation();
  const store = useActiveStore();
  const staffQuery = useStaff();
  const [isInviteSheetOpen, setIsInviteSheetOpen] = useState(false);

  return (
    <Screen
      title={t('staff.title')}
      subtitle={store.name}
      onRefresh={staffQuery.refetch}
      footer={
        <Button
          icon="person-add-outline"
          title={t('staff.invite')}
          onPress={() => setIsInviteSheetOpen(true)}
        />
      }
    >
      <QueryState query={staffQuery}>{(staff) => <StaffLists {...staff} />}</QueryState>
      {isInviteSheetOpen && <InviteSheet onClose={() => setIsInviteSheetOpen(false)} />}
    </Screen>
  );
}

function StaffLists({ members, invites }) {
  const { t } = useTranslation();
  const isOwnerAlone = members.length === 1 && invites.length === 0;

  return (
    <>
      {invites.length > 0 && (
        <Section title={t('staff.invites')}>
          <ListCard>
            {invites.map((invite) => (
              <InviteRow key={invite.id} invite={invite} />
            ))}
          </ListCard>
        </Section>
      )}
      <Section
        title={t('staff.members')}
        detail={t('staff.memberCount', { count: members.length })}
      >
        <ListCard>
          {members.map((member) => (
            <MemberRow key={member.id} member={member} />
          ))}
        </ListCard>
      </Section>
      {isOwnerAlone && (
        <EmptyState
          icon="people-outline"
          title={t('staff.emptyTitle')}
          message={t('staff.cashierRights')}
        />
      )}
    </>
  );
}
