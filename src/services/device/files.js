import { MAX_TABLE_FILE_BYTES } from '@palmtill/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const SHARE_OPTIONS_BY_EXTENSION = {
  '.csv': { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  '.pdf': { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  '.xlsx': {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  },
};

/** Resolves to the chosen file's `{ name, bytes }`, or to null if the user cancels. */
async function pickTable() {
  // No type filter: Android's file providers report a CSV file under many different types.
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (canceled) return null;

  const [{ name, uri }] = assets;
  const cachedCopy = new File(uri);
  try {
    if (cachedCopy.size > MAX_TABLE_FILE_BYTES) {
      const message = `File size ${cachedCopy.size} exceeds ${MAX_TABLE_FILE_BYTES} bytes`;
      throw Object.assign(new Error(message), { code: 'FILE_TOO_LARGE' });
    }
    return { name, bytes: await cachedCopy.bytes() };
  } finally {
    // An order file holds customers' addresses, which must not stay on the phone.
    cachedCopy.delete();
  }
}

/** Opens the share sheet with `bytes` as a file called `name`. */
async function shareFile({ name, bytes }) {
  const file = new File(Paths.cache, name.replace(/[^\p{L}\p{N}._-]+/gu, '-'));
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, SHARE_OPTIONS_BY_EXTENSION[file.extension]);
}

/** Picks files to import and shares exported ones. */
export function createFiles() {
  return { pickTable, shareFile };
}
