import { MAX_STORE_COUNT } from '@palmtill/domain';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { ChoiceList } from '../../components/ChoiceList';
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
  const options = stores.map(({ id, name, role, taxId }) => ({
    value: id,
    label: name,
    hint: t('stores.roleAndTaxId', { role: t(`staff.roles.${role}`), taxId }),
  }));

  return (
    <BottomSheet visible={visible} title={t('stores.listTitle')} onClose={onClose}>
      <ChoiceList options={options} value={activeStoreId} onChange={onSelect} />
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
