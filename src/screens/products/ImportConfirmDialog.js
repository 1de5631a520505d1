import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Dialog } from '../../components/Dialog';
import { ImportProgress } from './ImportProgress';

/** Confirms and runs the previewed import of `productImport`, a result of `useProductImport`. */
export function ImportConfirmDialog({ productImport, productCount, onImported, onCancel }) {
  const { t } = useTranslation();
  const { draft, importMutation, uploadFraction } = productImport;
  const { counts, stockDifferenceCount } = draft.preview;

  return (
    <Dialog
      visible
      icon="download-outline"
      title={t('productFiles.confirmTitle', { count: productCount })}
      message={t('productFiles.summary', counts)}
      loading={importMutation.isPending}
      error={importMutation.error}
      onConfirm={() => importMutation.mutate(draft, { onSuccess: onImported })}
      onCancel={onCancel}
    >
      {draft.updateStock && (
        <Banner
          tone="warning"
          message={t('productFiles.stockWarning', { count: stockDifferenceCount })}
        />
      )}
      {importMutation.isPending && (
        <ImportProgress
          uploadFraction={uploadFraction}
          serverStep={t('productFiles.saving', { count: productCount })}
        />
      )}
    </Dialog>
  );
}
