import { TEMPLATE_COLUMNS } from './columns.js';

const COLUMN_TYPES = {
  orderNumber: 'text',
  name: 'text',
  sku: 'text',
  qty: 'integer',
  unitPrice: 'integer',
  shipping: 'integer',
  discount: 'integer',
  buyerTaxId: 'text',
  carrier: 'text',
  donationCode: 'text',
};

/** The template has no example row, because one that is left in would be invoiced. */
export function buildTemplateSheet(language) {
  const isEnglish = language === 'en';
  const columns = Object.entries(COLUMN_TYPES).map(([key, type]) => {
    const [chineseHeader, englishHeader] = TEMPLATE_COLUMNS[key].headers;
    return { key, type, header: isEnglish ? englishHeader : chineseHeader };
  });
  return { name: isEnglish ? 'Orders' : '訂單', columns, rows: [] };
}
