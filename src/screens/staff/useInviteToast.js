import { useTranslation } from 'react-i18next';
import { useToast } from '../../hooks/useToast';

/** Returns a function that reports whether the mail of a new or resent invite went out. */
export function useInviteToast() {
  const { t } = useTranslation();
  const toast = useToast();

  return function showInviteToast({ email, status }) {
    if (status === 'failed') {
      toast.showError(t('staff.sendFailed'));
    } else {
      toast.showSuccess(t('staff.inviteSent'), email);
    }
  };
}
