import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Screen } from '../../components/Screen';
import { useSetOrderItemLink } from '../../hooks/useOnlineOrders';
import { ProductGrid } from '../products/ProductGrid';

const NO_QUANTITIES = {};

export function OrderItemLinkScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { itemKey, name } = route.params.item;
  const linking = useSetOrderItemLink();

  function saveLink(productId) {
    if (linking.isPending) return;
    linking.mutate({ itemKey, productId }, { onSuccess: () => navigation.goBack() });
  }

  const footer = (
    <>
      <ErrorBanner error={linking.error} />
      <Button
        variant="neutral"
        title={t('onlineOrders.items.skipStock')}
        loading={linking.isPending}
        onPress={() => saveLink(null)}
      />
    </>
  );

  return (
    <Screen
      title={t('onlineOrders.items.chooseProduct')}
      subtitle={name}
      scroll={false}
      footer={footer}
    >
      <ProductGrid quantities={NO_QUANTITIES} onPressProduct={(product) => saveLink(product.id)} />
    </Screen>
  );
}
