import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useDeleteSupplier, useSuppliers } from '../../hooks/useSuppliers';
import { PostingDialog } from '../stock/PostingDialog';
import { SupplierSheet } from './SupplierSheet';

export function SuppliersScreen() {
  const { t } = useTranslation();
  const suppliersQuery = useSuppliers();
  const deleteSupplier = useDeleteSupplier();
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);

  function renderSupplier({ item: supplier }) {
    return (
      <ListRow
        chevron
        title={supplier.name}
        subtitle={[supplier.contactName, supplier.phone].filter(Boolean).join(' · ')}
        onPress={() => setDialog({ type: 'edit', supplier })}
      />
    );
  }

  return (
    <Screen
      title={t('suppliers.title')}
      scroll={false}
      footer={
        <Button icon="add" title={t('suppliers.add')} onPress={() => setDialog({ type: 'edit' })} />
      }
    >
      <QueryState query={suppliersQuery}>
        {(suppliers) => (
          <List
            data={suppliers}
            keyExtractor={(supplier) => supplier.id}
            renderItem={renderSupplier}
            onRefresh={suppliersQuery.refetch}
            empty={
              <EmptyState
                icon="business-outline"
                title={t('suppliers.emptyTitle')}
                message={t('suppliers.emptyMessage')}
              />
            }
          />
        )}
      </QueryState>
      {dialog?.type === 'edit' && (
        <SupplierSheet
          supplier={dialog.supplier}
          onSaved={closeDialog}
          onDelete={() => setDialog({ ...dialog, type: 'delete' })}
          onClose={closeDialog}
        />
      )}
      {dialog?.type === 'delete' && (
        <PostingDialog
          visible
          destructive
          icon="trash-outline"
          title={t('suppliers.deleteTitle', { name: dialog.supplier.name })}
          message={t('suppliers.deleteMessage')}
          confirmLabel={t('common.delete')}
          mutation={deleteSupplier}
          variables={dialog.supplier.id}
          successText={t('suppliers.deleted')}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}
