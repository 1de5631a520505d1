import { buildProofCodes, formatRocPeriod, getPeriod } from '@palmtill/domain';
import { BLANK_LINE, createBarcode, createColumns, createQrPair, createText } from './layout';
import { formatPaperNumber, formatPaperTime } from './paperFormat';
import { wrapText } from './textColumns';

const HEADLINE_STYLE = { align: 'center', size: 'large', bold: true };

/** Builds the Ministry's 5.7 cm by 9 cm proof (電子發票證明聯). */
export function buildProofLayout(invoice, { store, qrKey, isReprint }) {
  const { buyerTaxId, issuedAt } = invoice;
  const codes = buildProofCodes(invoice, { sellerTaxId: store.taxId, qrKey });
  return [
    ...buildStoreName(store.name),
    buildTitle(isReprint),
    createText(formatRocPeriod(getPeriod(issuedAt)), HEADLINE_STYLE),
    createText(formatPaperNumber(invoice.number), HEADLINE_STYLE),
    createText(formatPaperTime(issuedAt) + (buyerTaxId ? '   格式25' : '')),
    createColumns(`隨機碼 ${invoice.randomCode}`, `總計 ${invoice.total}`),
    createColumns(`賣方${store.taxId}`, buyerTaxId ? `買方${buyerTaxId}` : ''),
    createBarcode(codes.barcode),
    createQrPair(codes.leftQr, codes.rightQr),
  ];
}

/** The name always takes two lines, since the proof's length is fixed. */
function buildStoreName(name) {
  const lines = wrapText(name).map((line) => createText(line, { align: 'center' }));
  return lines.length === 1 ? [BLANK_LINE, ...lines] : lines.slice(0, 2);
}

/** The nine characters of the reprint title exceed the paper at double width. */
function buildTitle(isReprint) {
  return isReprint
    ? createText('電子發票證明聯補印', { align: 'center', size: 'tall' })
    : createText('電子發票證明聯', { align: 'center', size: 'large' });
}
