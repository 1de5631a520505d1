import { getTaipeiDay } from '@palmtill/domain';
import { BLANK_LINE, DIVIDER, createRow, createText } from './layout';
import {
  TAX_TYPE_MARKS,
  formatPaperNumber,
  formatQuantityAndPrice,
  formatTaxTypes,
} from './paperFormat';

const TITLE_STYLE = { align: 'center', bold: true };

/** Builds the slip that the buyer signs for an allowance. Its lines exclude tax. */
export function buildAllowanceSlipLayout(allowance, invoice, store) {
  return [
    createText('營業人銷貨退回、進貨退出或', TITLE_STYLE),
    createText('折讓證明單', TITLE_STYLE),
    createText(getTaipeiDay(allowance.at), { align: 'center' }),
    BLANK_LINE,
    createRow('折讓單號', allowance.number),
    createRow('賣方統編', store.taxId),
    createRow('賣方名稱', store.registeredName ?? store.name),
    createRow('發票開立日期', getTaipeiDay(invoice.issuedAt)),
    createRow('發票號碼', formatPaperNumber(invoice.number), { bold: true }),
    createRow('買方', invoice.buyerTaxId ?? '消費者'),
    DIVIDER,
    createRow('品名 / 數量 x 單價', '金額(不含稅)'),
    ...allowance.lines.flatMap(buildLine),
    DIVIDER,
    createRow('課稅別', formatTaxTypes(allowance.lines)),
    createRow('金額合計(不含稅)', allowance.amount - allowance.taxAmount),
    createRow('營業稅額合計', allowance.taxAmount),
    createRow('總計', allowance.amount, { bold: true }),
    BLANK_LINE,
    BLANK_LINE,
    createText(`簽收人 ${'_'.repeat(22)}`),
  ];
}

function buildLine({ name, qty, amount, taxAmount, taxType }) {
  const netAmount = amount - taxAmount;
  const description = qty === 0 ? '  價格折讓' : formatQuantityAndPrice(qty, netAmount);
  return [createText(name), createRow(description, `${netAmount} ${TAX_TYPE_MARKS[taxType]}`)];
}
