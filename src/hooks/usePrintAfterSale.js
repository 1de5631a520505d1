import { hasProof } from '@palmtill/domain';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useErrorMessage } from '../i18n/useErrorMessage';
import { useInvoiceJobFactory } from './useInvoiceJobFactory';

/**
 * Returns a function that prints a new invoice in the background. It opens no prompt and never
 * rejects: on failure, `onDeferred` receives the "Print later" text with the cause.
 */
export function usePrintAfterSale() {
  const { t } = useTranslation();
  const { printer } = useServices();
  const getErrorMessage = useErrorMessage();
  const createJob = useInvoiceJobFactory();

  return async function printAfterSale(invoice, { onDeferred }) {
    try {
      await printer.printJob(createJob(invoice));
    } catch (error) {
      const isPaperExpected = hasProof(invoice) || error.code !== 'PRINTER_NOT_PAIRED';
      if (isPaperExpected) {
        onDeferred(t('printer.printLater', { cause: getErrorMessage(error) }));
      }
    }
  };
}
