import { randomUUID } from 'node:crypto';
import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { describe, expect, test } from 'vitest';
import { writeWorkbook } from '../../src/tables/writeTable.js';
import { addStore, createOwner } from '../factories/accounts.js';
import { createTestRange } from '../factories/numbers.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const RANGE = { period: '202701', prefix: 'AB', start: 1000, end: 1199 };
const CELLS = {
  營業人統編: '12345675',
  發票類別代號: '07',
  發票類別: '一般稅額計算',
  發票期別: '116/01 ~ 116/02',
  發票字軌名稱: 'AB',
  發票起號: '00001000',
  發票迄號: '00001199',
};

function buildCsv(...rowOverrides) {
  const rows = rowOverrides.map((overrides) => Object.values({ ...CELLS, ...overrides }));
  return [Object.keys(CELLS), ...rows].join('\r\n');
}

async function previewRows(owner, content) {
  const response = await owner.client
    .post('/range-imports/preview')
    .type('application/octet-stream')
    .send(Buffer.from(content))
    .expect(200);
  return response.body.rows;
}

function buildPart({ store }, start, end) {
  return { ...RANGE, id: randomUUID(), storeId: store.id, start, end };
}

function postRanges(owner, ranges, seller) {
  return owner.client.post('/range-imports').send({ ranges, seller });
}

async function listStoredRanges(owner) {
  return (await owner.client.get('/number-ranges')).body;
}

describe('a preview', () => {
  test.each([
    ['UTF-8', buildCsv({})],
    ['UTF-8 with a BOM', `\ufeff${buildCsv({})}`],
    ['Big5', createMultibyteEncoder('big5')(buildCsv({}))],
    ['a period without spaces', buildCsv({ 發票期別: '116/01~116/02' })],
    [
      'full-width characters',
      buildCsv({ 發票期別: '１１６／１～１１６／２', 發票字軌名稱: 'ａｂ' }),
    ],
  ])('reads %s', async (_, content) => {
    const rows = await previewRows(await createOwner(server), content);

    expect(rows).toEqual([{ rowNumber: 2, status: 'new', range: RANGE }]);
  });

  test('reads a workbook whose numbers have lost their leading zeros', async () => {
    const row = { ...CELLS, 營業人統編: 4595252, 發票類別代號: 7, 發票起號: 1000, 發票迄號: 1199 };
    const columns = Object.entries(row).map(([key, value]) => ({
      key,
      header: key,
      type: Number.isInteger(value) ? 'integer' : 'text',
    }));
    const workbook = await writeWorkbook([{ name: 'Sheet1', columns, rows: [row] }]);

    const rows = await previewRows(await createOwner(server, { taxId: '04595252' }), workbook);

    expect(rows).toEqual([{ rowNumber: 2, status: 'new', range: RANGE }]);
  });

  test.each([
    [{ 營業人統編: '04595252' }, 'RANGE_OTHER_TAX_ID'],
    [{ 發票類別代號: '08' }, 'RANGE_TYPE_UNSUPPORTED'],
    [{ 發票期別: '116/02 ~ 116/03' }, 'RANGE_PERIOD_UNREADABLE'],
    [{ 發票期別: '116/01 ~ 116/04' }, 'RANGE_PERIOD_UNREADABLE'],
    [{ 發票期別: '115/11 ~ 115/12' }, 'PERIOD_ENDED'],
    [{ 發票字軌名稱: 'A' }, 'RANGE_PREFIX_INVALID'],
    [{ 發票起號: '' }, 'VALUE_REQUIRED'],
    [{ 發票迄號: '999' }, 'RANGE_END_BEFORE_START'],
    [{ 發票迄號: '1.2E+07' }, 'CELL_SCIENTIFIC_NOTATION'],
    [{ 發票起號: '1150' }, 'RANGE_REPEATED_IN_FILE'],
  ])('refuses a second row with %o as %s, and keeps the first', async (overrides, code) => {
    const rows = await previewRows(await createOwner(server), buildCsv({}, overrides));

    expect(rows).toMatchObject([
      { status: 'new' },
      { rowNumber: 3, status: 'refused', error: { code } },
    ]);
  });

  test('names the store that has a part of the range', async () => {
    const owner = await createOwner(server);
    await createTestRange(server.dependencies, owner.actor, { start: 1150, end: 1249 });

    const [row] = await previewRows(owner, buildCsv({}));

    expect(row.error).toEqual({ code: 'RANGE_OVERLAP', details: { storeName: 'Corner Tea' } });
  });

  test('knows a range that was split between stores as existing', async () => {
    const owner = await createOwner(server);
    const branch = await addStore(server, owner);
    await postRanges(owner, [buildPart(owner, 1000, 1049), buildPart(branch, 1050, 1199)]);

    const [row] = await previewRows(owner, buildCsv({}));

    expect(row.status).toBe('existing');
  });
});

describe('an import', () => {
  test("gives a branch its part, and the business's address if it has none", async () => {
    const owner = await createOwner(server, { address: null });
    const branch = await addStore(server, owner, { address: null });
    const parts = [buildPart(owner, 1000, 1049), buildPart(branch, 1050, 1199)];

    await postRanges(owner, parts, { address: '臺中市中區1號' }).expect(201);

    const { body: stores } = await owner.client.get('/stores');
    expect(await listStoredRanges(branch)).toMatchObject([{ start: 1050, end: 1199 }]);
    expect(stores.map((store) => store.address)).toEqual(['臺中市中區1號', '臺中市中區1號']);
  });

  test('that is repeated stores its range once', async () => {
    const owner = await createOwner(server);
    const ranges = [buildPart(owner, 1000, 1199)];
    await postRanges(owner, ranges);

    await postRanges(owner, ranges).expect(201);

    expect(await listStoredRanges(owner)).toHaveLength(1);
  });

  test.each([
    ['RANGE_OTHER_TAX_ID', (owner) => addStore(server, owner, { taxId: '04595252' }), 1199],
    ['NOT_FOUND', () => createOwner(server), 1199],
    ['RANGE_BRANCH_INCOMPLETE', (owner) => addStore(server, owner, { taxType: 'zero' }), 1199],
    ['RANGE_SPLIT_UNALIGNED', (owner) => addStore(server, owner), 1060],
  ])('stores nothing if one part is refused with %s', async (code, createBranch, end) => {
    const owner = await createOwner(server);
    const parts = [buildPart(owner, 1000, 1049), buildPart(await createBranch(owner), 1050, end)];

    const response = await postRanges(owner, parts);

    expect(response.body.code).toBe(code);
    expect(await listStoredRanges(owner)).toEqual([]);
  });
});
