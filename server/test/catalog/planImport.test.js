import { PRODUCT_DEFAULTS } from '@palmtill/domain';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isErrorCode } from '../../src/errors/ApiError.js';
import { getImportColumns } from '../../src/features/productFiles/columns.js';
import { parseProductRow } from '../../src/features/productFiles/parseProductRow.js';
import { planImport } from '../../src/features/productFiles/planImport.js';

const FIELDS = Object.keys(getImportColumns('en'));
const BLANK_CELLS = Object.fromEntries(FIELDS.map((field) => [field, '']));
const TEA_ID = '11111111-1111-4111-8111-111111111111';

function buildProduct(overrides) {
  return {
    ...PRODUCT_DEFAULTS,
    name: 'Tea',
    categoryName: 'Drinks',
    price: 50,
    stock: 10,
    ...overrides,
  };
}

function planRows(cellRows, products = []) {
  const parsedRows = cellRows.map((cells, index) =>
    parseProductRow({
      rowNumber: index + 2,
      cells: { ...BLANK_CELLS, name: 'Tea', price: '50', ...cells },
    }),
  );
  return planImport(parsedRows, products, { defaultCategoryName: 'Uncategorized' });
}

describe('matching', () => {
  test.each([
    ['chainProductId', TEA_ID, TEA_ID],
    ['sku', 'T-1', 't-1'],
    ['barcode', '0036000291452', '36000291452'],
  ])('a row with the same %s renames the product', (field, storedValue, text) => {
    const [row] = planRows(
      [{ name: 'Green tea', [field]: text }],
      [buildProduct({ [field]: storedValue })],
    );

    expect(row.changes).toEqual([{ field: 'name', from: 'Tea', to: 'Green tea' }]);
  });

  test('a namesake with another barcode is a new product', () => {
    expect(planRows([{ barcode: '222' }], [buildProduct({ barcode: '111' })])[0].status).toBe(
      'new',
    );
  });

  test('the category tells namesakes apart', () => {
    const products = [buildProduct(), buildProduct({ categoryName: 'Gifts', price: 500 })];

    const [row] = planRows([{ categoryName: 'gifts', price: '550' }], products);

    expect(row.changes).toEqual([{ field: 'price', from: 500, to: 550 }]);
  });

  test('a name that fits two products is refused', () => {
    expect(planRows([{}], [buildProduct(), buildProduct()])[0].error.code).toBe(
      'IMPORT_ROW_AMBIGUOUS',
    );
  });

  test('blank cells change nothing', () => {
    const product = buildProduct({ cost: 30, barcode: '111', taxExempt: true });

    expect(planRows([{ price: '' }], [product])[0].status).toBe('unchanged');
  });

  test('a SKU whose leading zeros were dropped is kept', () => {
    const product = buildProduct({ chainProductId: TEA_ID, sku: '007' });

    expect(planRows([{ chainProductId: TEA_ID, sku: '7' }], [product])[0].status).toBe('unchanged');
  });
});

describe('refusals', () => {
  test.each([
    [{ name: '' }, 'PRODUCT_NAME_REQUIRED'],
    [{ name: 'x'.repeat(61) }, 'PRODUCT_NAME_TOO_LONG'],
    [{ name: '合計' }, 'IMPORT_ROW_IS_TOTAL'],
    [{ price: '' }, 'VALUE_REQUIRED'],
    [{ price: '49.5' }, 'CELL_FRACTIONAL'],
    [{ price: '-50' }, 'NUMBER_TOO_SMALL'],
    [{ stock: '4710000000017' }, 'NUMBER_TOO_LARGE'],
    [{ taxExempt: 'maybe' }, 'CELL_NOT_BOOLEAN'],
    [{ chainProductId: '12' }, 'IMPORT_ID_INVALID'],
  ])('%j is refused with %s', (cells, code) => {
    expect(planRows([cells])[0].error.code).toBe(code);
  });

  test('a repeated barcode names the earlier row', () => {
    const rows = planRows([{ barcode: '111' }, { name: 'Coffee', barcode: '111' }]);

    expect(rows).toMatchObject([
      { status: 'new' },
      { error: { code: 'IMPORT_ROW_REPEATED', details: { rowNumber: 2 } } },
    ]);
  });

  test("another product's barcode names that product", () => {
    const products = [buildProduct({ sku: 'T' }), buildProduct({ name: 'Coffee', barcode: '111' })];

    const [row] = planRows([{ sku: 'T', barcode: '111' }], products);

    expect(row.error).toMatchObject({ code: 'BARCODE_IN_USE', details: { name: 'Coffee' } });
  });
});

describe('properties', () => {
  const options = { seed: 20270108, numRuns: 1000 };
  const codeArbitrary = fc.constantFrom('', '', '1', '2', '3');
  const fileArbitrary = fc.array(
    fc.record({
      name: fc.constantFrom('Tea', 'Coffee'),
      categoryName: fc.constantFrom('', 'Drinks', 'Gifts'),
      price: fc.constantFrom('', '50', '60'),
      barcode: codeArbitrary,
      sku: codeArbitrary,
    }),
    { maxLength: 6 },
  );

  function applyFile(products, file) {
    const rows = planRows(file, products).filter((row) => row.result);
    const keptProducts = products.filter((product) => rows.every((row) => row.product !== product));
    return [...keptProducts, ...rows.map((row) => row.result)];
  }

  test('a file that was just imported changes nothing', () => {
    fc.assert(
      fc.property(fileArbitrary, fileArbitrary, (earlierFile, file) => {
        const products = [earlierFile, file].reduce(applyFile, []);
        expect(planRows(file, products).filter((row) => row.result)).toEqual([]);
      }),
      options,
    );
  });

  test.each(['barcode', 'sku'])('no sequence of files gives two products one %s', (field) => {
    fc.assert(
      fc.property(fc.array(fileArbitrary, { maxLength: 3 }), (files) => {
        const codes = files.reduce(applyFile, []).flatMap((product) => product[field] ?? []);
        expect(new Set(codes).size).toBe(codes.length);
      }),
      options,
    );
  });

  test('any text in any cell is accepted, or refused with a known code', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...FIELDS),
        fc.string({ unit: 'binary', maxLength: 80 }),
        (field, text) => {
          const [{ status, error }] = planRows([{ [field]: text }]);
          expect(status === 'new' || isErrorCode(error.code)).toBe(true);
        },
      ),
      options,
    );
  });
});
