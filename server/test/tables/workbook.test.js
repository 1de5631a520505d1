import ExcelJS from 'exceljs';
import { zipSync } from 'fflate';
import officeCrypto from 'officecrypto-tool';
import { expect, test } from 'vitest';
import { readTable } from '../../src/tables/readTable.js';
import { writeWorkbook } from '../../src/tables/writeTable.js';

const COLUMNS = { code: { headers: ['Code'], required: true } };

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

test('a workbook that unpacks to over 100 MB is refused', async () => {
  const archive = zipSync({ 'xl/workbook.xml': new Uint8Array(101 * 1024 * 1024) }, { level: 1 });

  await expect(readCodes(archive)).rejects.toMatchObject({ code: 'FILE_CONTENT_TOO_LARGE' });
});
