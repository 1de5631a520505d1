const TEA = { name: '烏龍茶', qty: 2, unitPrice: 50 };
const RICE = { name: '白米', qty: 1, unitPrice: 200, taxExempt: true };
const ZERO_RATED = { taxType: 'zero', customsClearanceMark: '1', zeroTaxRateReason: '71' };

/** Lists the invoice scenarios of the pre-launch self-test, for `buildScenarioMessages`. */
export function listScenarios({ buyerTaxId, mobileBarcode, citizenCertificate, donationCode }) {
  return [
    { name: 'Consumer' },
    { name: 'Business', sale: { buyerTaxId } },
    { name: 'Printed' },
    { name: 'Mobile barcode', sale: { carrier: mobileBarcode } },
    { name: 'Citizen certificate', sale: { carrier: citizenCertificate } },
    { name: 'Donation', sale: { donationCode } },
    { name: 'Mobile barcode with donation', sale: { carrier: mobileBarcode, donationCode } },
    {
      name: 'Citizen certificate with donation',
      sale: { carrier: citizenCertificate, donationCode },
    },
    { name: 'Tax ID with mobile barcode', sale: { buyerTaxId, carrier: mobileBarcode } },
    { name: 'Taxable', sale: { discount: { type: 'amount', value: 10 } } },
    { name: 'Zero-rated', taxFields: ZERO_RATED },
    { name: 'Exempt', sale: { lines: [RICE] } },
    { name: 'Mixed', sale: { lines: [TEA, RICE] } },
    { name: 'Issue, void', messageTypes: ['F0401', 'F0501'] },
    { name: 'Issue, void, erase, issue again', messageTypes: ['F0401', 'F0501', 'F0701', 'F0401'] },
    { name: 'Issue, erase, issue again', messageTypes: ['F0401', 'F0701', 'F0401'] },
    { name: 'Allowance', messageTypes: ['F0401', 'G0401'] },
    { name: 'Allowance, void of the allowance', messageTypes: ['F0401', 'G0401', 'G0501'] },
    { name: '1,000 invoices at once', invoiceCount: 1000 },
  ].map((scenario) => ({
    invoiceCount: 1,
    messageTypes: ['F0401'],
    refunds: [{ lineId: 1, qty: 1, amount: 40 }],
    ...scenario,
    sale: { lines: [TEA], ...scenario.sale },
  }));
}
