import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { createSystemPrint } from '../systemPrint';

const mockMoveFile = jest.fn();

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments) => {
    const uri = segments.join('/');
    return { uri, move: (destination, options) => mockMoveFile(uri, destination.uri, options) };
  }),
}));

const DOCUMENT = { html: '<p>Tea</p>', width: 162, height: 255 };

test('the PDF has the page size of the document and ignores the font scale', async () => {
  await createSystemPrint().printDocument(DOCUMENT);
  expect(printToFileAsync).toHaveBeenCalledWith({ ...DOCUMENT, textZoom: 100 });
});

test('printDocument prints the rendered PDF', async () => {
  await expect(createSystemPrint().printDocument(DOCUMENT)).resolves.toBe(true);
  expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///cache/Print/1.pdf' });
});

test('a cancelled print dialog resolves to false', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(createSystemPrint().printDocument(DOCUMENT)).resolves.toBe(false);
});

test('a failed print job rejects', async () => {
  printAsync.mockRejectedValueOnce(new Error('Printing job failed'));
  await expect(createSystemPrint().printDocument(DOCUMENT)).rejects.toThrow('Printing job failed');
});

test('shareDocument shares the PDF under the given file name', async () => {
  const expectedUri = 'file:///cache/AB00000001.pdf';

  await createSystemPrint().shareDocument(DOCUMENT, 'AB00000001.pdf');

  expect(mockMoveFile).toHaveBeenCalledWith('file:///cache/Print/1.pdf', expectedUri, {
    overwrite: true,
  });
  expect(shareAsync).toHaveBeenCalledWith(expectedUri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});
