import { describe, expect, test } from 'vitest';
import { buildMessage } from '../../src/einvoice/messages/buildMessage.js';
import { SELLER, buildTeaInvoice, parseMessage } from '../factories/messages.js';

const BUYER_TAX_ID = '04595252';
const TEA = { name: 'Tea', qty: 2, unitPrice: 50 };
const RICE = { name: 'Rice', qty: 1, unitPrice: 300, taxExempt: true };
const ZERO_RATED_STORE = {
  ...SELLER,
  taxType: 'zero',
  customsClearanceMark: '2',
  zeroTaxRateReason: '71',
};

function buildF0401(sale, store = SELLER) {
  return parseMessage(buildMessage('F0401', { invoice: buildTeaInvoice(sale, store), store }));
}

function listItemValues(message, elementName) {
  return [message.Details.ProductItem].flat().map((item) => item[elementName]);
}

describe('amounts', () => {
  test.each([
    ['a consumer', {}, SELLER, '90 0 0 1 0.05 0 90'],
    ['a business', { buyerTaxId: BUYER_TAX_ID }, SELLER, '86 0 0 1 0.05 4 90'],
    ['a zero-rated store', {}, ZERO_RATED_STORE, '0 0 90 2 0 0 90'],
    ['exempt lines', { lines: [RICE] }, SELLER, '0 290 0 3 0 0 290'],
    ['mixed lines', { lines: [TEA, RICE], discount: null }, SELLER, '100 300 0 9 0.05 0 400'],
    [
      'mixed lines and a business',
      { lines: [TEA, RICE], discount: null, buyerTaxId: BUYER_TAX_ID },
      SELLER,
      '95 300 0 9 0.05 5 400',
    ],
  ])('with %s: sales, exempt, zero, type, rate, tax, total', (_, sale, store, expected) => {
    expect(Object.values(buildF0401(sale, store).Amount).join(' ')).toBe(expected);
  });

  test('917 for a business without a name is 873 + 44, and its name is the tax ID', () => {
    const lines = [{ name: 'Tea', qty: 1, unitPrice: 917 }];

    const { Main, Amount } = buildF0401({ lines, discount: null, buyerTaxId: BUYER_TAX_ID });

    expect(Amount).toMatchObject({ SalesAmount: '873', TaxAmount: '44' });
    expect(Main.Buyer).toEqual({ Identifier: '04595252', Name: '04595252' });
  });
});

describe('lines', () => {
  test('two lines of 15 at 10% off sum to 27 with a negative discount line', () => {
    const line = { name: 'Egg', qty: 1, unitPrice: 15 };

    const message = buildF0401({ lines: [line, line], discount: { type: 'percent', value: 10 } });

    expect(listItemValues(message, 'Amount')).toEqual(['15', '15', '-3']);
  });

  test("a business's lines exclude the tax and sum to the sales amount", () => {
    expect(listItemValues(buildF0401({ buyerTaxId: BUYER_TAX_ID }), 'Amount')).toEqual([
      '96',
      '-10',
    ]);
  });

  test('a mixed invoice has one discount line per tax type', () => {
    const message = buildF0401({ lines: [TEA, RICE], discount: { type: 'amount', value: 40 } });

    expect(listItemValues(message, 'Amount')).toEqual(['100', '300', '-10', '-30']);
    expect(listItemValues(message, 'TaxType')).toEqual(['1', '3', '1', '3']);
  });

  test('an unlisted sale of 3 for 100 has a unit price with 7 decimals', () => {
    const lines = [{ name: 'Miscellaneous', qty: 3, amount: 100 }];

    expect(listItemValues(buildF0401({ lines, discount: null }), 'UnitPrice')).toEqual([
      '33.3333333',
    ]);
  });
});

describe('buyer', () => {
  test.each([
    [{}, { PrintMark: 'Y', DonateMark: '0' }],
    [{ buyerTaxId: BUYER_TAX_ID }, { PrintMark: 'Y', DonateMark: '0' }],
    [
      { carrier: '/ABC+123' },
      { PrintMark: 'N', CarrierType: '3J0002', CarrierId1: '/ABC+123', CarrierId2: '/ABC+123' },
    ],
    [{ carrier: 'AB12345678901234' }, { PrintMark: 'N', CarrierType: 'CQ0001' }],
    [
      { buyerTaxId: BUYER_TAX_ID, carrier: '/ABC+123' },
      { PrintMark: 'Y', CarrierType: '3J0002' },
    ],
    [{ donationCode: '0123' }, { PrintMark: 'N', DonateMark: '1', NPOBAN: '0123' }],
  ])('%o gives %o', (sale, expected) => {
    expect(buildF0401(sale).Main).toMatchObject(expected);
  });

  test("a consumer's name changes if it would equal the random code", () => {
    const { Name } = buildF0401().Main.Buyer;

    expect(buildF0401({ randomCode: Name }).Main.Buyer.Name).toBe('9999');
  });
});

test('a plain sale has Taipei time and no empty optional element', () => {
  expect(buildF0401().Main).toEqual({
    InvoiceNumber: 'AB00000001',
    InvoiceDate: '20270109',
    InvoiceTime: '00:05:22',
    Seller: { Identifier: '12345675', Name: '轉角茶行', Address: '臺北市大安區永康街1號' },
    Buyer: { Identifier: '0000000000', Name: expect.stringMatching(/^(?!0000)\d{4}$/) },
    InvoiceType: '07',
    DonateMark: '0',
    PrintMark: 'Y',
    RandomNumber: '0042',
  });
});

test("the zero-rate fields are the invoice's, not the store's current ones", () => {
  const invoice = buildTeaInvoice({}, ZERO_RATED_STORE);

  const { Main } = parseMessage(buildMessage('F0401', { invoice, store: SELLER }));

  expect(Main).toMatchObject({ CustomsClearanceMark: '2', ZeroTaxRateReason: '71' });
});

test.each([
  ['M&M <b>', 'M&amp;M &lt;b&gt;'],
  ['R&D; &#0;', '<![CDATA[R&D; &#0;]]>'],
  ['&lt;]]>', '<![CDATA[&lt;]]]]><![CDATA[>]]>'],
  ['Tea\u001b', 'Tea '],
])('the product name %j stays text', (name, expected) => {
  const invoice = buildTeaInvoice({ lines: [{ ...TEA, name }] });

  const xml = buildMessage('F0401', { invoice, store: SELLER });

  expect(xml).toContain(`<Description>${expected}</Description>`);
});
