import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useActiveStore } from '../../hooks/useActiveStore';
import { useSession } from '../../hooks/useSession';
import { useUploadStatus } from '../../hooks/useUploads';

/** Tells an owner whom the operator has not approved what to ask for. */
export function SellerApprovalBanner() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { taxId } = useActiveStore();
  const { query } = useUploadStatus();

  if (query.data?.sellerApproved !== false) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="lock-closed-outline"
      title={t('einvoice.approval.title')}
      message={t('einvoice.approval.message', { email: user?.email, taxId })}
    />
  );
}
