import { STORE, TEA_LINE, buildTestLayout, printSlips, readLines } from './support';

const RICE_LINE = { name: '白米', qty: 1, unitPrice: 100, taxExempt: true };
const DOTS_PER_MM = 8;

function printInvoice(cartOverrides, options) {
  return printSlips(buildTestLayout(cartOverrides, options)).map(readLines);
}

describe('the proof', () => {
  test("has the Ministry's lines in order", () => {
    expect(printInvoice()[0]).toEqual([
      '街角商行',
      '電子發票證明聯',
      '116年01-02月',
      'AB-00000001',
      '2027-01-08 14:05:22',
      '隨機碼 0042 總計 90',
      '賣方12345675',
    ]);
  });

  test('for a business adds the format and the buyer', () => {
    expect(printInvoice({ buyerTaxId: '04595252' })[0].slice(4, 7)).toEqual([
      '2027-01-08 14:05:22 格式25',
      '隨機碼 0042 總計 90',
      '賣方12345675 買方04595252',
    ]);
  });

  test('as a reprint has 補印 on the title line', () => {
    expect(printInvoice({}, { isReprint: true })[0][1]).toBe('電子發票證明聯補印');
  });

  test.each([4, 20, 60])('is 9 cm long with a store name of %i characters', (length) => {
    const [proof] = printSlips(
      buildTestLayout({}, { store: { ...STORE, name: '店'.repeat(length) } }),
    );
    expect(proof.height / DOTS_PER_MM).toBe(90);
  });
});

describe('the sale details', () => {
  test('for a consumer are a second slip', () => {
    expect(printInvoice({ cashReceived: 100 })[1]).toEqual([
      '街角商行',
      '交易明細',
      '2027-01-08 14:05:22',
      '發票號碼 AB-00000001',
      '賣方 12345675',
      '品名 / 數量 x 單價 金額',
      'Tea',
      '2 x 50 100 TX',
      '折扣 -10 TX',
      '總計 90',
      '課稅別 應稅(TX)',
      '實收 100',
      '找零 10',
    ]);
  });

  test('for a business stay attached to the proof', () => {
    expect(printInvoice({ buyerTaxId: '04595252' })).toEqual([
      expect.arrayContaining(['電子發票證明聯', '交易明細']),
    ]);
  });

  test.each([
    [{ carrier: '/AB12+34' }, '載具 /AB12+34'],
    [{ donationCode: '0168' }, '捐贈碼 0168'],
  ])('are the only slip with %j', (buyer, expectedLine) => {
    const slips = printInvoice(buyer);
    expect(slips).toEqual([expect.arrayContaining([expectedLine])]);
    expect(slips[0]).not.toContain('電子發票證明聯');
  });

  test('show the order number', () => {
    expect(printInvoice({ orderNumber: '270108ABCD1234' })[1]).toContain('訂單編號 270108ABCD1234');
  });

  test('show 100 for 3 with a fractional unit price', () => {
    const lines = [{ name: 'Miscellaneous', qty: 3, amount: 100 }];
    expect(printInvoice({ lines })[1]).toContain('3 x 33.33 100 TX');
  });

  test('of a mixed invoice mark each line and each share of the discount', () => {
    expect(printInvoice({ lines: [TEA_LINE, RICE_LINE] })[1].slice(6)).toEqual([
      'Tea',
      '2 x 50 100 TX',
      '白米',
      '1 x 100 100 免',
      '折扣 -5 TX',
      '折扣 -5 免',
      '總計 190',
      '課稅別 應稅(TX) 免稅(免)',
    ]);
  });

  test.each([
    ['taxable', [TEA_LINE], 'taxable', [86, 0, 0, 4, 90]],
    ['exempt', [RICE_LINE], 'taxable', [0, 90, 0, 0, 90]],
    ['mixed', [TEA_LINE, RICE_LINE], 'taxable', [90, 95, 0, 5, 190]],
    ['zero-rated', [TEA_LINE], 'zero', [0, 0, 90, 0, 90]],
  ])('of a %s business invoice total the sales by tax type', (kind, lines, taxType, amounts) => {
    const [slip] = printInvoice(
      { lines, buyerTaxId: '04595252' },
      { store: { ...STORE, taxType } },
    );
    expect(slip.slice(-6, -1)).toEqual([
      `應稅銷售額 ${amounts[0]}`,
      `免稅銷售額 ${amounts[1]}`,
      `零稅率銷售額 ${amounts[2]}`,
      `稅額 ${amounts[3]}`,
      `總計 ${amounts[4]}`,
    ]);
  });
});
