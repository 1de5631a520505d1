import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ListCard } from '../../components/ListCard';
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

  function selectSupplier({ id }) {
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
            <ListCard>
              {[{ id: null, name: t('suppliers.none') }, ...suppliers].map((option) => (
                <ChoiceRow
                  key={option.id ?? 'none'}
                  title={option.name}
                  selected={option.id === supplierId}
                  onPress={() => selectSupplier(option)}
                />
              ))}
            </ListCard>
          )}
        </QueryState>
      </BottomSheet>
      {openSheet === 'form' && <SupplierSheet onSaved={selectSupplier} onClose={closeSheet} />}
    </>
  );
}
