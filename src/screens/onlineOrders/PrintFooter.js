import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FooterHint } from '../../components/FooterHint';
import { useFetchOrderInvoices } from '../../hooks/useOnlineOrders';
import { useIsUnprinted } from '../../hooks/usePrinter';
import { usePrinting } from '../../hooks/usePrinting';
import { PrintPrompt } from '../printer/PrintPrompt';

/** Prints or shares those of `invoices` that are not printed yet, or all once none is left. */
export function PrintFooter({ importId, invoices }) {
  const { t } = useTranslation();
  const printing = usePrinting();
  const isUnprinted = useIsUnprinted();
  const fetching = useFetchOrderInvoices(importId);
  const isBusy = fetching.isPending || printing.isBusy;
  const unprintedCount = invoices.filter(isUnprinted).length;
  const isReprint = unprintedCount === 0;

  function outputProofs(outputInvoices) {
    const invoiceIds = new Set(invoices.map((invoice) => invoice.id));
    const isSelected = (invoice) =>
      invoiceIds.has(invoice.id) && (isReprint || isUnprinted(invoice));
    fetching.mutate(undefined, {
      onSuccess(completeInvoices) {
        const selectedInvoices = completeInvoices.filter(isSelected);
        if (selectedInvoices.length > 0) outputInvoices(selectedInvoices);
      },
    });
  }

  return (
    <>
      <ErrorBanner error={fetching.error} />
      <FooterHint
        text={
          isReprint
            ? t('onlineOrders.allPrinted')
            : t('onlineOrders.unprinted', { count: unprintedCount })
        }
      />
      <ButtonRow>
        <Button
          variant="secondary"
          title={t('onlineOrders.sharePdf')}
          disabled={isBusy}
          onPress={() => outputProofs(printing.shareInvoices)}
        />
        <Button
          variant={isReprint ? 'secondary' : 'primary'}
          title={t(isReprint ? 'onlineOrders.reprintAll' : 'onlineOrders.printAll')}
          loading={isBusy}
          onPress={() => outputProofs(printing.printInvoices)}
        />
      </ButtonRow>
      <PrintPrompt prompt={printing.prompt} />
    </>
  );
}
