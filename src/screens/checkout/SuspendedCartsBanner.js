import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useSuspendedCarts } from '../../hooks/useCart';

export function SuspendedCartsBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useSuspendedCarts().length;

  if (count === 0) {
    return null;
  }
  return (
    <Banner
      icon="pause-circle-outline"
      title={t('checkout.heldCount', { count })}
      action={{
        label: t('checkout.viewHeld'),
        onPress: () => navigation.navigate('SuspendedCarts'),
      }}
    />
  );
}
