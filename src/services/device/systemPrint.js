import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** Sends a `{ html, width, height }` document to the system's print dialog or share sheet. */
export function createSystemPrint() {
  return { printDocument, shareDocument };
}

/** Resolves to false if the user cancels the dialog, which only iOS reports. */
async function printDocument(document) {
  const { uri } = await renderPdf(document);
  try {
    await printAsync({ uri });
    return true;
  } catch (error) {
    if (error.code === 'ERR_PRINT_INCOMPLETE') return false;
    throw error;
  }
}

/** Resolves to true, since neither platform reports whether the user completed the share. */
async function shareDocument(document, fileName) {
  const { uri } = await renderPdf(document);
  const namedFile = new File(Paths.cache, fileName);
  await new File(uri).move(namedFile, { overwrite: true });
  await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  return true;
}

function renderPdf(document) {
  // Without textZoom, Android's WebView applies the phone's font scale to the page.
  return printToFileAsync({ ...document, textZoom: 100 });
}
