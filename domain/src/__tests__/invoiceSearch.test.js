import * as fc from 'fast-check';
import { matchesInvoiceSearch, MAX_AMOUNT, parseSearchText } from '../index.js';
import { createInvoice, PROPERTY_OPTIONS } from './support/invoices.js';

const INVOICE = createInvoice(
  { buyerTaxId: '04595252', carrier: '/AB12+34', orderNumber: 'web-17' },
  { number: 'AB00001412' },
);

test.each([
  'AB00001412',
  'ab-00001412',
  '412',
  '０１４１２',
  '$90',
  '04595252',
  '/ab12+34',
  'WEB-17',
])('searching for %s finds the invoice', (text) => {
  expect(matchesInvoiceSearch(INVOICE, parseSearchText(text))).toBe(true);
});

test.each(['CD00001412', '141', '0090', '%'])(
  'searching for %s does not find the invoice',
  (text) => {
    expect(matchesInvoiceSearch(INVOICE, parseSearchText(text))).toBe(false);
  },
);

test('any search text gives a total that is null or a valid amount', () => {
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[-$\d,.]{1,30}$/));
  fc.assert(
    fc.property(texts, (text) => {
      const { total } = parseSearchText(text);
      expect(total === null || (Number.isInteger(total) && total >= 1 && total <= MAX_AMOUNT)).toBe(
        true,
      );
    }),
    PROPERTY_OPTIONS,
  );
});
