import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useOrderImport } from '../../hooks/useOnlineOrders';
import { listLinkableItems } from './orderGroups';

export function OrderItemsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const importQuery = useOrderImport(route.params.importId);

  function renderItem({ item }) {
    return (
      <ListRow
        chevron
        title={item.name}
        subtitle={item.productName ?? t('onlineOrders.items.noProduct')}
        trailing={item.isLinked && <Badge tone="success" label={t('onlineOrders.items.linked')} />}
        onPress={() => navigation.navigate('OrderItemLink', { item })}
      />
    );
  }

  return (
    <Screen
      title={t('onlineOrders.items.title')}
      scroll={!importQuery.data}
      footer={<Button title={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <QueryState query={importQuery}>
        {({ orders }) => (
          <List
            data={listLinkableItems(orders)}
            keyExtractor={(item) => item.itemKey}
            renderItem={renderItem}
            header={
              <Text variant="small" color="textSecondary">
                {t('onlineOrders.items.instructions')}
              </Text>
            }
            empty={
              <EmptyState
                icon="checkmark"
                tone="success"
                title={t('onlineOrders.items.allMatched')}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
