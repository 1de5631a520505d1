import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { runJobsAsDocument, runJobsOnPrinter } from '../services/printing/runJobs';
import { useToast } from './useToast';

/**
 * Runs a request `{ destination: 'bluetooth' | 'system' | 'share', jobs, fileName? }`.
 * `run` is null, or `{ request, status }` with the status 'proposed' (awaiting confirmation),
 * 'running' (with `doneCount`) or 'failed' (with `error`; `request` keeps the unprinted jobs).
 */
export function usePrintRun() {
  const { t } = useTranslation();
  const { printer, systemPrint } = useServices();
  const toast = useToast();
  const [run, setRun] = useState(null);

  async function runJobs({ destination, jobs, fileName }, options) {
    if (destination === 'bluetooth') {
      await runJobsOnPrinter(jobs, printer, options);
      if (!options.signal.aborted) toast.showSuccess(t('printer.sent'));
      return;
    }
    // A queued Bluetooth job may be about to print the original of the same invoice.
    await printer.waitUntilIdle();
    const deliverDocument =
      destination === 'share'
        ? (document) => systemPrint.shareDocument(document, fileName)
        : systemPrint.printDocument;
    await runJobsAsDocument(jobs, deliverDocument, options);
  }

  async function startRun(request) {
    const controller = new AbortController();
    let doneCount = 0;

    function showProgress(count) {
      doneCount = count;
      if (!controller.signal.aborted) setRun({ status: 'running', request, doneCount, controller });
    }

    showProgress(0);
    let finalRun = null;
    try {
      await runJobs(request, { signal: controller.signal, onProgress: showProgress });
    } catch (error) {
      const jobs = request.jobs.slice(request.destination === 'bluetooth' ? doneCount : 0);
      finalRun = { status: 'failed', request: { ...request, jobs }, error };
    }
    if (!controller.signal.aborted) setRun(finalRun);
  }

  function closeRun() {
    run?.controller?.abort();
    setRun(null);
  }

  const proposeRun = (request) => setRun({ status: 'proposed', request });
  return { run, startRun, proposeRun, closeRun };
}
