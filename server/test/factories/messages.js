import { buildAllowance, buildInvoice, toPendingInvoice } from '@palmtill/domain';
import { convert } from 'xmlbuilder2';

export const SELLER = {
  name: 'Corner Tea',
  taxId: '12345675',
  taxType: 'taxable',
  registeredName: '轉角茶行',
  address: '臺北市大安區永康街1號',
  personInCharge: null,
  telephone: null,
};

/** Builds AB00000001 for two Tea at 50 with a discount of 10, unless `sale` says otherwise. */
export function buildTeaInvoice({ randomCode = '0042', ...sale } = {}, store = SELLER) {
  const cart = {
    id: '7b0e0f0c-6c53-4d0c-9d53-0f3c1b7a9e01',
    lines: [{ name: 'Tea', qty: 2, unitPrice: 50 }],
    discount: { type: 'amount', value: 10 },
    paymentMethod: 'cash',
    ...sale,
  };
  const issuedAt = '2027-01-08T16:05:22Z';
  return toPendingInvoice(
    buildInvoice(cart, { store, number: 'AB00000001', randomCode, issuedAt }),
  );
}

export function buildTeaAllowance(invoice, { qty = 1, amount = 40 } = {}) {
  return { ...buildAllowance(invoice, [{ lineId: 1, qty, amount }]), at: '2027-01-10T02:00:00Z' };
}

/** Returns the content of the root element of `xml`. Every value is a string. */
export function parseMessage(xml) {
  const [content] = Object.values(convert(xml, { format: 'object' }));
  return content;
}
