import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { ProgressBar } from '../../components/ProgressBar';
import { useKeepAwake } from '../../hooks/useKeepAwake';

export function PrintProgressDialog({ run: { request, doneCount }, onStop }) {
  const { t } = useTranslation();
  const totalCount = request.jobs.length;
  const isBluetooth = request.destination === 'bluetooth';
  const title = t(isBluetooth ? 'printer.progress.printing' : 'printer.progress.rendering');

  // A sleeping phone would suspend the run.
  useKeepAwake();

  return (
    <Dialog
      visible
      icon={isBluetooth ? 'print-outline' : 'document-text-outline'}
      title={title}
      message={t('printer.progress.count', { doneCount, totalCount })}
      cancelLabel={t('printer.progress.stop')}
      onCancel={onStop}
    >
      <ProgressBar label={title} value={doneCount / totalCount} />
    </Dialog>
  );
}
