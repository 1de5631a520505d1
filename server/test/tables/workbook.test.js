import { randomBytes } from 'node:crypto';
import ExcelJS from 'exceljs';
import { zipSync } from 'fflate';
import officeCrypto from 'officecrypto-tool';
import { expect, test } from 'vitest';
import { readTable } from '../../src/tables/readTable.js';
import { exceedsRowLimit } from '../../src/tables/worksheetXml.js';
import { writeWorkbook } from '../../src/tables/writeTable.js';

const COLUMNS = { code: { headers: ['Code'], required: true } };
const ZIP_DIRECTORY_ENTRY_SIGNATURE = 'PK\x01\x02';
const ZIP_UNPACKED_SIZE_OFFSET = 24;

function buildSheet(codes) {
  return {
    name: 'Data',
    columns: [{ key: 'code', header: 'Code' }],
    rows: codes.map((code) => ({ code })),
  };
}

async function readCodes(content, password) {
  const { rows } = await readTable(content, { columns: COLUMNS, password });
  return rows.map((row) => row.cells.code);
}

async function buildEncryptedWorkbook() {
  const content = await writeWorkbook([buildSheet(['A-1'])]);
  return officeCrypto.encrypt(content, { password: '123456', type: 'standard' });
}

test('written text is read back as it was', async () => {
  const codes = ['007', '=1+1', '<茶 & "tea">', 'A_x0041_'];

  expect(await readCodes(await writeWorkbook([buildSheet(codes)]))).toEqual(codes);
});

test('numbers are read as the spreadsheet shows them', async () => {
  const content = await writeWorkbook([buildSheet([4710000000017, 50 * 1.1, 1234567890123450000])]);

  expect(await readCodes(content)).toEqual(['4710000000017', '55', '1.23456789012345e+18']);
});

test('a formula is read as its saved result, and as an error without one', async () => {
  const results = [55, { error: '#N/A' }, { error: '#DIV/0!' }, undefined];
  const formulas = results.map((result) => ({ formula: 'B1/B2', result }));

  const codes = await readCodes(await writeWorkbook([buildSheet(formulas)]));

  expect(codes).toEqual(['55', '#N/A', '#DIV/0!', '#N/A']);
});

test('the table is found on a later sheet, with its row numbers', async () => {
  const workbook = new ExcelJS.Workbook();
  workbook.addWorksheet('Notes').addRow(['Read this first']);
  const sheet = workbook.addWorksheet('Data');
  sheet.getCell('C3').value = 'Code';
  sheet.getCell('C5').value = 'A-1';

  const { rows } = await readTable(await workbook.xlsx.writeBuffer(), { columns: COLUMNS });

  expect(rows).toEqual([{ rowNumber: 5, cells: { code: 'A-1' } }]);
});

test('a protected workbook is read with its password', async () => {
  expect(await readCodes(await buildEncryptedWorkbook(), '123456')).toEqual(['A-1']);
});

test.each([
  [undefined, 'FILE_PASSWORD_REQUIRED'],
  ['654321', 'FILE_PASSWORD_INCORRECT'],
])('a protected workbook with password %s is refused with %s', async (password, code) => {
  await expect(readCodes(await buildEncryptedWorkbook(), password)).rejects.toMatchObject({ code });
});

test('a truncated workbook is refused', async () => {
  const content = await writeWorkbook([buildSheet(['A-1'])]);

  await expect(readCodes(content.subarray(0, 1000))).rejects.toMatchObject({
    code: 'FILE_UNREADABLE',
  });
});

// The archive lacks the other parts of a workbook, so parsing it would give FILE_UNREADABLE.
test('a sheet with 30,000 rows is refused before it is parsed', async () => {
  const xml = '<row><c><v>1</v></c><c><v>2</v></c></row>'.repeat(30_000);
  const archive = zipSync({ 'xl/worksheets/sheet1.xml': Buffer.from(xml) });

  await expect(readCodes(archive)).rejects.toMatchObject({ code: 'FILE_TOO_MANY_ROWS' });
});

test('formatted blank rows do not count toward the row limit', () => {
  const blankRow = '<row><c s="1"/><c t="str"><f>A1&amp;""</f><v></v></c></row>';

  expect(exceedsRowLimit(blankRow.repeat(30_000))).toBe(false);
});

test('a workbook that declares over 100 MB of content is refused', async () => {
  const archive = Buffer.from(zipSync({ 'xl/workbook.xml': randomBytes(200_000) }));
  const entryOffset = archive.lastIndexOf(ZIP_DIRECTORY_ENTRY_SIGNATURE);
  archive.writeUInt32LE(101 * 1024 * 1024, entryOffset + ZIP_UNPACKED_SIZE_OFFSET);

  await expect(readCodes(archive)).rejects.toMatchObject({ code: 'FILE_CONTENT_TOO_LARGE' });
});
