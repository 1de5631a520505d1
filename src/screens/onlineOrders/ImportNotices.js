import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { listLinkableItems } from './orderGroups';

export function ImportNotices({ orderImport: { id, orders, ignoredHeaders } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unmatchedCount = listLinkableItems(orders).filter((item) => !item.isLinked).length;

  return (
    <>
      {unmatchedCount > 0 && (
        <Banner
          tone="warning"
          title={t('onlineOrders.items.unmatched', { count: unmatchedCount })}
          message={t('onlineOrders.items.noStockChange')}
          action={{
            label: t('onlineOrders.items.link'),
            onPress: () => navigation.navigate('OrderItems', { importId: id }),
          }}
        />
      )}
      {ignoredHeaders.length > 0 && (
        <Banner
          message={t('onlineOrders.ignoredColumns', { columns: ignoredHeaders.join(', ') })}
        />
      )}
    </>
  );
}
