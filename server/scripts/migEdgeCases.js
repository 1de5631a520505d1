import { MAX_AMOUNT, MAX_LINE_COUNT, MAX_LINE_NAME_LENGTH, MAX_LINE_QTY } from '@palmtill/domain';
import { buildScenarioMessages } from '../src/einvoice/selfTest/scenarioMessages.js';

const MARKUP = `R&D; <b>"&#0;"</b> ]]> 🍵`;

const LONGEST_SELLER = {
  taxId: '04595252',
  registeredName: MARKUP.padEnd(60, '名'),
  address: '址'.repeat(100),
  personInCharge: '人'.repeat(30),
  telephone: '0'.repeat(26),
};

const SALES = {
  'markup in a name': { lines: [{ name: MARKUP, qty: 1, unitPrice: 50 }] },
  'repeating decimal unit price': { lines: [{ name: '其他', qty: 3, amount: 100 }] },
  'smallest unit price': { lines: [{ name: '其他', qty: MAX_LINE_QTY, amount: 1 }] },
  'largest amount': { lines: [{ name: '其他', qty: 13, amount: MAX_AMOUNT }] },
  'most lines, mixed, with a discount': {
    lines: Array.from({ length: MAX_LINE_COUNT }, (_, index) => ({
      name: '茶'.repeat(MAX_LINE_NAME_LENGTH),
      qty: 1,
      unitPrice: MAX_LINE_COUNT - 1 - index,
      taxExempt: index % 2 === 1,
    })),
    discount: { type: 'percent', value: 35 },
  },
};

/** Builds messages at the product's limits, which the self-test does not reach. */
export function buildEdgeCaseMessages(now) {
  return Object.entries(SALES).flatMap(([name, sale]) =>
    [null, '12345675'].flatMap((buyerTaxId) =>
      buildScenarioMessages(
        {
          name: `${name}, buyerTaxId ${buyerTaxId}`,
          sale: { ...sale, buyerTaxId },
          refunds: [{ lineId: 1, qty: 0, amount: 1 }],
          messageTypes: ['F0401', 'G0401', 'G0501', 'F0501'],
        },
        { seller: LONGEST_SELLER, number: 'ZZ99999999', now },
      ),
    ),
  );
}
