import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useIssueOrders } from '../../hooks/useIssueOrders';
import { useOrderImport } from '../../hooks/useOnlineOrders';
import { useToast } from '../../hooks/useToast';
import { IssueFooter } from './IssueFooter';
import { OrderList } from './OrderList';
import { PrintFooter } from './PrintFooter';
import { listPrintableInvoices } from './orderGroups';

export function OrderImportScreen({ route }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const toast = useToast();
  const importQuery = useOrderImport(route.params.importId);
  const orderImport = importQuery.data;
  const [selectedStatus, setSelectedStatus] = useState('ready');

  const issuing = useIssueOrders(route.params.importId, {
    onSuccess(result, { orderKeys }) {
      haptics.playSuccess();
      toast.showSuccess(t('onlineOrders.issued', { count: orderKeys.length }));
      setSelectedStatus('invoiced');
    },
    onError: () => haptics.playError(),
  });

  function renderFooter() {
    if (issuing.isPending || orderImport.orders.some((order) => order.status === 'ready')) {
      return <IssueFooter orderImport={orderImport} issuing={issuing} />;
    }
    const invoices = listPrintableInvoices(orderImport.orders);
    return invoices.length > 0 && <PrintFooter importId={orderImport.id} invoices={invoices} />;
  }

  return (
    <Screen
      title={t('onlineOrders.reviewTitle')}
      subtitle={orderImport?.fileName}
      scroll={!orderImport}
      footer={orderImport && renderFooter()}
    >
      <QueryState query={importQuery}>
        {(data) => (
          <OrderList
            orderImport={data}
            selectedStatus={selectedStatus}
            onSelectStatus={setSelectedStatus}
            onRefresh={importQuery.refetch}
          />
        )}
      </QueryState>
    </Screen>
  );
}
