import { MAX_TABLE_FILE_BYTES } from '@palmtill/domain';
import { getDocumentAsync } from 'expo-document-picker';

/** Picks with the browser's file chooser, and shares by downloading. */
export function createFakeFiles() {
  return {
    async pickTable() {
      const { canceled, assets } = await getDocumentAsync({ base64: false });
      if (canceled) return null;
      const [{ name, size, file }] = assets;
      if (size > MAX_TABLE_FILE_BYTES) {
        throw Object.assign(new Error(`File size is ${size} bytes`), { code: 'FILE_TOO_LARGE' });
      }
      return { name, bytes: new Uint8Array(await file.arrayBuffer()) };
    },

    async shareFile({ name, bytes }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([bytes]));
      link.download = name;
      link.click();
    },
  };
}
