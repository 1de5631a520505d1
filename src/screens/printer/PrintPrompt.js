import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { MissingQrKeyDialog } from './MissingQrKeyDialog';
import { PrintFailureSheet } from './PrintFailureSheet';
import { PrintProgressDialog } from './PrintProgressDialog';

/** Shows the state of the `prompt` that `usePrinting` returns. */
export function PrintPrompt({ prompt: { run, startRun, closeRun } }) {
  const { t } = useTranslation();

  if (run?.status === 'proposed') {
    return (
      <Dialog
        visible
        icon="document-text-outline"
        title={t('printer.shareOriginal.title')}
        message={t('printer.shareOriginal.message')}
        confirmLabel={t('printer.shareOriginal.confirm')}
        onConfirm={() => startRun(run.request)}
        onCancel={closeRun}
      />
    );
  }
  if (run?.status === 'running' && hasProgress(run)) {
    return <PrintProgressDialog run={run} onStop={closeRun} />;
  }
  if (run?.error?.code === 'QR_KEY_MISSING') {
    return <MissingQrKeyDialog onClose={closeRun} />;
  }
  if (run?.status === 'failed') {
    return <PrintFailureSheet run={run} onStartRun={startRun} onClose={closeRun} />;
  }
  return null;
}

/** A single job has no progress, and a rendered document can no longer be stopped. */
function hasProgress({ request: { jobs }, doneCount }) {
  return jobs.length > 1 && doneCount < jobs.length;
}
