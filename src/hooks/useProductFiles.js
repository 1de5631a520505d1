import { getTaipeiDay } from '@palmtill/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useStoreMutation } from './useStoreMutation';
import { useToast } from './useToast';

/** Takes `{ format, template? }`, downloads that file and opens the share sheet. */
export function useExportProducts({ onDownloaded } = {}) {
  const { t, i18n } = useTranslation();
  const { clock, files } = useServices();
  const toast = useToast();
  return useStoreMutation({
    invalidates: [],
    mutationFn: async (api, { format, template = false }) => {
      const params = { format, template, language: i18n.language };
      const bytes = await api.productFiles.exportProducts(params);
      onDownloaded?.();
      const baseName = template
        ? t('productFiles.templateFileName')
        : t('productFiles.exportFileName', { day: getTaipeiDay(clock.now()) });
      // `onDownloaded` may have closed the view that shows the mutation's error.
      await files.shareFile({ name: `${baseName}.${format}`, bytes }).catch(toast.showError);
    },
  });
}

/**
 * The steps of an import. `draft` is `{ id, file, updateStock, preview }` once the server has
 * checked a file, `error` says why it could not, and `uploadFraction` is the request's progress.
 */
export function useProductImport() {
  const { language } = useTranslation().i18n;
  const { files, random } = useServices();
  const [draft, setDraft] = useState(null);
  const [error, setError] = useState(null);
  const [uploadFraction, setUploadFraction] = useState(0);

  function uploadFile(sendFile, file, params) {
    setUploadFraction(0);
    return sendFile(file.bytes, { language, ...params }, ({ progress = 0 }) =>
      setUploadFraction(progress),
    );
  }

  function refuseFile(fileError) {
    setDraft(null);
    setError(fileError);
  }

  const previewMutation = useStoreMutation({
    invalidates: [],
    mutationFn: (api, { file, updateStock }) =>
      uploadFile(api.productFiles.previewImport, file, { updateStock }),
    onSuccess: (preview, request) => setDraft({ id: random.createId(), ...request, preview }),
    onError: refuseFile,
  });

  const importMutation = useStoreMutation({
    refreshCatalog: true,
    mutationFn: (api, { id, file, updateStock }) =>
      uploadFile(api.productFiles.importProducts, file, { id, updateStock }),
  });

  async function chooseFile() {
    const file = await files.pickTable().catch(refuseFile);
    if (!file) return;
    importMutation.reset();
    previewMutation.mutate({ file, updateStock: false });
  }

  return {
    draft,
    error,
    isPreviewing: previewMutation.isPending,
    uploadFraction,
    importMutation,
    chooseFile,
    retryPreview: () => previewMutation.mutate(previewMutation.variables),
    setUpdateStock: (updateStock) => previewMutation.mutate({ file: draft.file, updateStock }),
  };
}
