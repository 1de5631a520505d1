import { MAX_STORE_COUNT } from '@palmtill/domain';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';

export function StoreListSheet({
  visible,
  stores,
  activeStoreId,
  onSelect,
  onAdd,
  onJoin,
  onClose,
}) {
  const { t } = useTranslation();
  const isAtLimit = stores.filter((store) => store.role === 'owner').length >= MAX_STORE_COUNT;

  return (
    <BottomSheet visible={visible} title={t('stores.listTitle')} onClose={onClose}>
      <ListCard>
        {stores.map((store) => (
          <ChoiceRow
            key={store.id}
            title={store.name}
            subtitle={t('stores.roleAndTaxId', {
              role: t(`staff.roles.${store.role}`),
              taxId: store.taxId,
            })}
            selected={store.id === activeStoreId}
            onPress={() => onSelect(store.id)}
          />
        ))}
      </ListCard>
      <ListCard>
        <ListRow
          icon="add-circle-outline"
          title={t('stores.add')}
          subtitle={
            isAtLimit && t('errors.STORE_LIMIT_REACHED', { maxStoreCount: MAX_STORE_COUNT })
          }
          color={isAtLimit ? 'textSecondary' : 'accent'}
          disabled={isAtLimit}
          onPress={onAdd}
        />
        <ListRow
          icon="mail-open-outline"
          title={t('stores.join')}
          color="accent"
          onPress={onJoin}
        />
      </ListCard>
    </BottomSheet>
  );
}
