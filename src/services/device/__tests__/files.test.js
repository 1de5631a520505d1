import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createFiles } from '../files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ Paths: { cache: 'file:///cache' }, File: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);

function mockFile(overrides) {
  const file = {
    size: 3,
    bytes: jest.fn(async () => BYTES),
    create: jest.fn(),
    write: jest.fn(),
    delete: jest.fn(),
    ...overrides,
  };
  File.mockImplementation((...segments) => ({ ...file, uri: segments.join('/') }));
  return file;
}

function mockPickedFile(overrides) {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'products.csv', uri: 'file:///cache/1.csv' }],
  });
  return mockFile(overrides);
}

test("pickTable returns the file's name and bytes", async () => {
  mockPickedFile();

  expect(await createFiles().pickTable()).toEqual({ name: 'products.csv', bytes: BYTES });
});

test('pickTable deletes the cached copy', async () => {
  const file = mockPickedFile();

  await createFiles().pickTable();

  expect(file.delete).toHaveBeenCalled();
});

test('pickTable refuses a file over 10 MB without reading it', async () => {
  const file = mockPickedFile({ size: 10 * 1024 * 1024 + 1 });

  await expect(createFiles().pickTable()).rejects.toMatchObject({ code: 'FILE_TOO_LARGE' });
  expect(file.bytes).not.toHaveBeenCalled();
});

test('pickTable returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createFiles().pickTable()).toBeNull();
});

test('shareFile shares the bytes with their type, under a name without path characters', async () => {
  const file = mockFile({ extension: '.csv' });

  await createFiles().shareFile({ name: '商品/1 #2.csv', bytes: BYTES });

  expect(file.write).toHaveBeenCalledWith(BYTES);
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/商品-1-2.csv', {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});
