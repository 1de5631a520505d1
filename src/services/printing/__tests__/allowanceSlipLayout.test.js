import { buildAllowanceSlipLayout } from '../allowanceSlipLayout';
import { STORE, buildTestInvoice, printSlips, readLines } from './support';

function printAllowance({ qty }) {
  const allowance = {
    number: '11602AB000000011',
    at: '2027-01-09T17:00:00Z',
    amount: 40,
    taxAmount: 2,
    lines: [{ name: 'Tea', qty, amount: 40, taxAmount: 2, taxType: 'taxable' }],
  };
  const invoice = buildTestInvoice({ buyerTaxId: '04595252' });
  const store = { ...STORE, registeredName: '街角有限公司' };
  return readLines(printSlips(buildAllowanceSlipLayout(allowance, invoice, store))[0]);
}

test('a refund of 40 prints as 38 plus 2 tax, with the original invoice and a signature line', () => {
  expect(printAllowance({ qty: 1 })).toEqual([
    '營業人銷貨退回、進貨退出或',
    '折讓證明單',
    '2027-01-10',
    '折讓單號 11602AB000000011',
    '賣方統編 12345675',
    '賣方名稱 街角有限公司',
    '發票開立日期 2027-01-08',
    '發票號碼 AB-00000001',
    '買方 04595252',
    '品名 / 數量 x 單價 金額(不含稅)',
    'Tea',
    '1 x 38 38 TX',
    '課稅別 應稅(TX)',
    '金額合計(不含稅) 38',
    '營業稅額合計 2',
    '總計 40',
    '簽收人 ______________________',
  ]);
});

test('a line with quantity 0 prints as a price reduction', () => {
  expect(printAllowance({ qty: 0 })).toContain('價格折讓 38 TX');
});
