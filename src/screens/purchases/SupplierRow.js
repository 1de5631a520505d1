import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ChoiceList, toChoiceOption } from '../../components/ChoiceList';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { useSuppliers } from '../../hooks/useSuppliers';
import { SupplierSheet } from './SupplierSheet';

/** Shows a purchase's supplier, and chooses or adds one in a sheet. */
export function SupplierRow({ supplierId, onChange }) {
  const { t } = useTranslation();
  const suppliersQuery = useSuppliers();
  const [openSheet, setOpenSheet] = useState(null);
  const supplier = suppliersQuery.data?.find(({ id }) => id === supplierId);
  const closeSheet = () => setOpenSheet(null);

  function selectSupplier(id) {
    onChange(id);
    closeSheet();
  }

  return (
    <>
      <ListRow
        chevron
        icon="business-outline"
        title={supplier?.name ?? t('suppliers.choose')}
        onPress={() => setOpenSheet('list')}
      />
      <BottomSheet
        visible={openSheet === 'list'}
        title={t('suppliers.choose')}
        onClose={closeSheet}
        footer={
          <Button
            variant="secondary"
            icon="add"
            title={t('suppliers.add')}
            onPress={() => setOpenSheet('form')}
          />
        }
      >
        <QueryState query={suppliersQuery}>
          {(suppliers) => (
            <ChoiceList
              options={[
                { value: null, label: t('suppliers.none') },
                ...suppliers.map(toChoiceOption),
              ]}
              value={supplierId}
              onChange={selectSupplier}
            />
          )}
        </QueryState>
      </BottomSheet>
      {openSheet === 'form' && (
        <SupplierSheet onSaved={({ id }) => selectSupplier(id)} onClose={closeSheet} />
      )}
    </>
  );
}
