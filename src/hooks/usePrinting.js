import { hasProof } from '@palmtill/domain';
import { buildAllowanceSlipLayout } from '../services/printing/allowanceSlipLayout';
import { createLayoutJob } from '../services/printing/printJobs';
import { useActiveStore } from './useActiveStore';
import { useInvoiceJobFactory } from './useInvoiceJobFactory';
import { usePrintRun } from './usePrintRun';
import { useQueueActions } from './useQueue';

/**
 * Returns the print actions of a screen, which must also render `<PrintPrompt prompt={prompt} />`.
 * No action rejects: the prompt shows progress, and after a failure the cause and its remedies.
 */
export function usePrinting() {
  const store = useActiveStore();
  const { getPrintCount } = useQueueActions();
  const createInvoiceJob = useInvoiceJobFactory();
  const prompt = usePrintRun();

  function printInvoices(invoices) {
    return prompt.startRun({ destination: 'bluetooth', jobs: invoices.map(createInvoiceJob) });
  }

  function shareInvoices(invoices) {
    const jobs = invoices.map(createInvoiceJob);
    const request = { destination: 'share', jobs, fileName: getPdfFileName(invoices) };
    const hasOriginal = invoices.some((invoice) => hasProof(invoice) && !getPrintCount(invoice));
    return hasOriginal && store.hasQrKey ? prompt.proposeRun(request) : prompt.startRun(request);
  }

  function printLayout(layout) {
    return prompt.startRun({ destination: 'bluetooth', jobs: [createLayoutJob(layout)] });
  }

  function printAllowance(allowance, invoice) {
    return printLayout(buildAllowanceSlipLayout(allowance, invoice, store));
  }

  const isBusy = prompt.run?.status === 'running';
  return { printInvoices, shareInvoices, printAllowance, printLayout, isBusy, prompt };
}

function getPdfFileName(invoices) {
  const numbers = new Set([invoices[0].number, invoices.at(-1).number]);
  return `${[...numbers].join('-')}.pdf`;
}
