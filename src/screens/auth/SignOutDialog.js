import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Dialog } from '../../components/Dialog';
import { useHasStockDrafts } from '../../hooks/useHasStockDrafts';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUnsentCount } from '../../hooks/useQueue';
import { useSession } from '../../hooks/useSession';

export function SignOutDialog({ visible, onClose }) {
  const { t } = useTranslation();
  const session = useSession();
  const isOnline = useIsOnline();
  const unsentCount = useUnsentCount();
  const hasStockDrafts = useHasStockDrafts();
  const signOut = useMutation({ mutationFn: session.signOut });

  return (
    <Dialog
      visible={visible && session.isSignedIn}
      icon="log-out-outline"
      title={t('auth.signOutTitle')}
      message={session.stores.length > 0 && t('auth.signOutMessage')}
      confirmLabel={t('menu.signOut')}
      loading={signOut.isPending}
      error={signOut.error}
      onConfirm={signOut.mutate}
      onCancel={onClose}
    >
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          title={t('auth.unsentTitle', { count: unsentCount })}
          message={t('auth.unsentMessage', { count: unsentCount })}
        />
      )}
      {hasStockDrafts && (
        <Banner tone="warning" icon="cube-outline" message={t('auth.signOutStockDrafts')} />
      )}
      {!isOnline && (
        <Banner tone="neutral" icon="cloud-offline-outline" message={t('auth.signOutOffline')} />
      )}
    </Dialog>
  );
}
