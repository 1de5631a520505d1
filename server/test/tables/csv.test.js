import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { ApiError } from '../../src/errors/ApiError.js';
import { readTable } from '../../src/tables/readTable.js';
import { writeCsv } from '../../src/tables/writeTable.js';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 200 };
const COLUMNS = {
  name: { headers: ['商品名稱', 'Name', 'Item'], required: true },
  price: { headers: ['售價', 'Price'], required: true },
};
const WRITTEN_COLUMNS = [
  { key: 'name', header: 'Name' },
  { key: 'price', header: 'Price' },
];
const CHINESE_CSV = '商品名稱,售價\r\n烏龍茶,50\r\n';

async function readRows(content) {
  return (await readTable(Buffer.from(content), { columns: COLUMNS })).rows;
}

test.each([
  ['UTF-8', Buffer.from(CHINESE_CSV)],
  ['UTF-8 with a BOM', Buffer.from(`\uFEFF${CHINESE_CSV}`)],
  ['UTF-16', Buffer.from(`\uFEFF${CHINESE_CSV}`, 'utf16le')],
  ['Big5', createMultibyteEncoder('big5')(CHINESE_CSV)],
])('a file in %s gives the same row', async (_encoding, content) => {
  expect(await readRows(content)).toEqual([
    { rowNumber: 2, cells: { name: '烏龍茶', price: '50' } },
  ]);
});

test.each([
  ['UTF-8', Buffer.from],
  ['Big5', createMultibyteEncoder('big5')],
])('%s text is read after 100 KB of ASCII', async (_encoding, encodeText) => {
  const content = encodeText(`Name,Price\n${`${'x'.repeat(100)},1\n`.repeat(1000)}阿里山烏龍茶,50`);

  expect((await readRows(content)).at(-1).cells.name).toBe('阿里山烏龍茶');
});

test.each([
  ['semicolons', 'Name;Price\nTea;1,200', 2],
  ['tabs', 'Name\tPrice\nTea\t1,200', 2],
  ['title and blank rows', 'Price list, January\n\nName;Price\n;\nTea;1,200\n\n', 5],
  ['a repeated header', 'Name;Price\nName;Price\nTea;1,200', 3],
  ['reordered and unknown columns', 'Note;Price;Name\nNew;1,200;Tea', 2],
  ['decorated headers', ' ＮＡＭＥ* ;Price (NT$)\nTea;1,200', 2],
  ['two aliases of one column', 'Item;Name;Price\n1;Tea;1,200', 2],
  ['a separator after every row', 'Name;Price\nTea;1,200;', 2],
  ['mixed line endings', 'Title\rName,Price\r\nTea,"1,200"\n', 3],
])('a file with %s gives the same cells', async (_variant, content, rowNumber) => {
  expect(await readRows(content)).toEqual([{ rowNumber, cells: { name: 'Tea', price: '1,200' } }]);
});

test('an unquoted comma marks its row instead of shifting the price', async () => {
  const rows = await readRows('Name,Price,Note\nTea,1,200,\nCoffee,70,');

  expect(rows.map((row) => row.errorCode)).toEqual(['ROW_EXTRA_CELLS', undefined]);
});

test.each([
  ['no bytes', '', { code: 'FILE_EMPTY' }],
  ['only a header', 'Name,Price\n', { code: 'FILE_EMPTY' }],
  [
    'no price column',
    'Name,Cost\nTea,30',
    { code: 'FILE_COLUMNS_MISSING', details: { columns: '售價' } },
  ],
  ['two price columns', 'Name,Price,Price\nTea,50,60', { code: 'FILE_COLUMN_REPEATED' }],
  [
    'an unclosed quote',
    'Name,Price\n"Tea,50\nCoffee,70',
    { code: 'FILE_QUOTE_UNCLOSED', details: { rowNumber: 2 } },
  ],
  ['image data', Buffer.from('89504e470d0a1a0a0000000d', 'hex'), { code: 'FILE_UNREADABLE' }],
  ['20,001 rows', `Name,Price\n${'Tea,50\n'.repeat(20_001)}`, { code: 'FILE_TOO_MANY_ROWS' }],
  [
    'a row after 30,000 skipped ones',
    `Name,Price,Note\nTea,50,\n${',,x\n'.repeat(30_000)}Coffee,70,`,
    { code: 'FILE_TOO_MANY_ROWS' },
  ],
  ['over 10 MB', 'x'.repeat(10 * 1024 * 1024 + 1), { code: 'FILE_TOO_LARGE' }],
])('a file with %s is refused', async (_condition, content, error) => {
  await expect(readRows(content)).rejects.toMatchObject(error);
});

test('a file with 20,000 rows is read', async () => {
  expect(await readRows(`Name,Price\n${'Tea,50\n'.repeat(20_000)}`)).toHaveLength(20_000);
});

test('written text cannot be a formula, and a negative number stays a number', () => {
  const content = writeCsv({ columns: WRITTEN_COLUMNS, rows: [{ name: '=1+1', price: -3 }] });

  expect(content.toString()).toBe("\uFEFFName,Price\r\n'=1+1,-3\r\n");
});

test('any written text is read back', async () => {
  const nameArbitrary = fc
    .string({ unit: fc.constantFrom(...'a茶😀 ,;|\t\n"\'=+-@＝') })
    .map((text) => text.trim());
  await fc.assert(
    fc.asyncProperty(nameArbitrary, async (name) => {
      const rows = await readRows(
        writeCsv({ columns: WRITTEN_COLUMNS, rows: [{ name, price: 50 }] }),
      );
      expect(rows).toEqual([{ rowNumber: 2, cells: { name, price: '50' } }]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('any bytes give storable text or an ApiError', async () => {
  const isStorable = ({ cells }) => cells.name.isWellFormed() && !cells.name.includes('\0');
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 40 }), async (bytes) => {
      const content = Buffer.concat([Buffer.from('Name,Price\n'), bytes]);
      const result = await readRows(content).catch((error) => error);
      expect(result instanceof ApiError || result.every(isStorable)).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});
