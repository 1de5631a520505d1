import { useServices } from '../context/ServicesContext';
import { useRefreshNumbers } from './useNumbers';
import { useStoreMutation } from './useStoreMutation';

/** Lets the user pick a range file. Resolves to `{ fileName, rows }`, or to null if they cancel. */
export function usePreviewRangeFile() {
  const { files } = useServices();
  return useStoreMutation({
    invalidates: [],
    mutationFn: async (api) => {
      const file = await files.pickTable();
      return file && { fileName: file.name, ...(await api.rangeImports.previewImport(file.bytes)) };
    },
  });
}

/** Takes `{ ranges, seller? }`, where each range names its store. */
export function useImportRanges() {
  return useStoreMutation({
    mutationFn: (api, rangeImport) => api.rangeImports.importRanges(rangeImport),
    onSuccess: useRefreshNumbers(),
  });
}
