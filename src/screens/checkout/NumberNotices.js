import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { useIsOwner } from '../../hooks/useActiveStore';

const MISSING_NUMBERS_CODES = ['NO_INVOICE_NUMBERS', 'NUMBERS_ON_OTHER_DEVICES'];

/** Says why no invoice can be issued, and leads to the remedy. */
export function BlockedNotice({ readiness, fillsScreen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const needsNumbers = MISSING_NUMBERS_CODES.includes(readiness.blockedCode);
  const Notice = fillsScreen ? EmptyState : Banner;

  const action =
    needsNumbers && isOwner
      ? {
          label: t(fillsScreen ? 'checkout.addNumbers' : 'common.add'),
          onPress: () => navigation.navigate('EInvoice'),
        }
      : { label: t('common.retry'), onPress: readiness.recheck };

  return (
    <Notice
      icon="lock-closed-outline"
      tone="warning"
      title={t(needsNumbers && !isOwner ? 'checkout.blockedAskOwner' : 'checkout.blocked')}
      message={t(`errors.${readiness.blockedCode}`)}
      action={action}
    />
  );
}

export function LowNumbersBanner({ count }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();

  return (
    <Banner
      tone="warning"
      title={t('checkout.numbersLeft', { count })}
      message={!isOwner && t('checkout.askOwnerForNumbers')}
      action={isOwner && { label: t('common.add'), onPress: () => navigation.navigate('EInvoice') }}
    />
  );
}
