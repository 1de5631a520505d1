import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { listLinkableItems } from './orderGroups';

export function ImportNotices({ orderImport: { id, orders, ignoredHeaders } }) {
  const { t } = useTranslation();
  const linkableItems = listLinkableItems(orders);

  return (
    <>
      {linkableItems.length > 0 && <ItemLinksBanner importId={id} items={linkableItems} />}
      {ignoredHeaders.length > 0 && (
        <Banner
          message={t('onlineOrders.ignoredColumns', { columns: ignoredHeaders.join(', ') })}
        />
      )}
    </>
  );
}

function ItemLinksBanner({ importId, items }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unmatchedCount = items.filter((item) => !item.isLinked).length;
  const openItems = () => navigation.navigate('OrderItems', { importId });

  if (unmatchedCount === 0) {
    return (
      <Banner
        icon="link-outline"
        message={t('onlineOrders.items.linkedCount', { count: items.length })}
        action={{ label: t('common.edit'), onPress: openItems }}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      title={t('onlineOrders.items.unmatched', { count: unmatchedCount })}
      message={t('onlineOrders.items.noStockChange')}
      action={{ label: t('onlineOrders.items.link'), onPress: openItems }}
    />
  );
}
