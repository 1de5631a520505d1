import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Text } from '../../components/Text';
import { useFetchOrderInvoices } from '../../hooks/useOnlineOrders';
import { useIsUnprinted } from '../../hooks/usePrinter';
import { usePrinting } from '../../hooks/usePrinting';
import { PrintPrompt } from '../printer/PrintPrompt';
import { isPrintableInvoice } from './orderGroups';

/** Prints or shares the proofs that are not printed yet, or all of them once none is left. */
export function PrintFooter({ orderImport }) {
  const { t } = useTranslation();
  const printing = usePrinting();
  const isUnprinted = useIsUnprinted();
  const fetching = useFetchOrderInvoices(orderImport.id);
  const isBusy = fetching.isPending || printing.isBusy;
  const count = orderImport.orders
    .map((order) => order.invoice)
    .filter((invoice) => isPrintableInvoice(invoice) && isUnprinted(invoice)).length;

  function outputProofs(outputInvoices) {
    fetching.mutate(undefined, {
      onSuccess(invoices) {
        const printableInvoices = invoices.filter(isPrintableInvoice);
        const selectedInvoices =
          count > 0 ? printableInvoices.filter(isUnprinted) : printableInvoices;
        if (selectedInvoices.length > 0) outputInvoices(selectedInvoices);
      },
    });
  }

  return (
    <>
      <ErrorBanner error={fetching.error} />
      <Text variant="small" color="textSecondary" align="center">
        {count > 0 ? t('onlineOrders.unprinted', { count }) : t('onlineOrders.allPrinted')}
      </Text>
      <ButtonRow>
        <Button
          variant="secondary"
          title={t('onlineOrders.sharePdf')}
          disabled={isBusy}
          onPress={() => outputProofs(printing.shareInvoices)}
        />
        <Button
          variant={count > 0 ? 'primary' : 'secondary'}
          title={t(count > 0 ? 'onlineOrders.printAll' : 'onlineOrders.reprintAll')}
          loading={isBusy}
          onPress={() => outputProofs(printing.printInvoices)}
        />
      </ButtonRow>
      <PrintPrompt prompt={printing.prompt} />
    </>
  );
}
