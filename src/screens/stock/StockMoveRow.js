import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../hooks/useFormat';
import { formatNumber, formatSignedNumber } from '../../utils/formatNumber';
import { FigureColumn } from './FigureColumn';

function getTitleKey({ reason, delta, otherStoreName }) {
  if (reason === 'transfer' && otherStoreName === null) return 'transferCancellation';
  if (reason === 'transfer') return delta < 0 ? 'transferOut' : 'transferIn';
  if (reason === 'purchase' && delta < 0) return 'purchaseReversal';
  if (reason === 'allowance' && delta < 0) return 'allowanceVoid';
  return reason;
}

function getDocumentRoute({ reason, invoiceId, documentId }) {
  if (invoiceId) return { name: 'InvoiceDetail', params: { invoiceId } };
  const routesByReason = {
    purchase: { name: 'PurchaseDetail', params: { purchaseId: documentId } },
    count: { name: 'StockCountDetail', params: { stockCountId: documentId } },
    transfer: { name: 'StockTransferDetail', params: { transferId: documentId } },
  };
  return routesByReason[reason];
}

export function StockMoveRow({ move }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const documentRoute = getDocumentRoute(move);
  const reference = move.invoiceId ? move.documentNumber : (move.note ?? move.otherStoreName);
  const details = [reference, move.userName].filter(Boolean).join(' · ');

  return (
    <ListRow
      title={t(`stock.moveTitles.${getTitleKey(move)}`, { number: move.documentNumber })}
      color={documentRoute && 'accent'}
      subtitle={`${details}\n${formatDateTime(move.at)}`}
      trailing={
        <FigureColumn
          figure={formatSignedNumber(move.delta)}
          color={move.delta > 0 ? 'success' : 'text'}
          caption={t('stock.balance', { stock: formatNumber(move.balance) })}
        />
      }
      onPress={
        documentRoute && (() => navigation.navigate(documentRoute.name, documentRoute.params))
      }
    />
  );
}
