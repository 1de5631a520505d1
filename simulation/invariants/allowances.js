const SELECT_EXCEEDED_INVOICES = `
  SELECT invoices.number
  FROM allowances JOIN invoices ON invoices.id = invoice_id
  WHERE allowances.status = 'issued'
  GROUP BY invoices.id
  HAVING invoices.status = 'voided'
    OR sum(allowances.amount) > invoices.total
    OR sum(allowances.tax_amount) > invoices.tax_amount`;

const SELECT_EXCEEDED_LINES = `
  SELECT sold.invoice_id, sold.id
  FROM allowances
  CROSS JOIN jsonb_to_recordset(lines) AS refunded ("lineId" integer, qty integer, amount integer)
  JOIN invoice_lines sold ON sold.invoice_id = allowances.invoice_id AND sold.id = refunded."lineId"
  WHERE allowances.status = 'issued'
  GROUP BY sold.invoice_id, sold.id
  HAVING sum(refunded.qty) > sold.qty OR sum(refunded.amount) > sold.discounted_amount`;

/** No invoice's allowances exceed it in amount, tax or quantity. */
export async function* checkAllowances({ backend }) {
  for (const { number } of await backend.queryRows(SELECT_EXCEEDED_INVOICES)) {
    yield `the allowances of ${number} exceed its amount or tax`;
  }
  for (const { invoiceId, id } of await backend.queryRows(SELECT_EXCEEDED_LINES)) {
    yield `the allowances of line ${id} of invoice ${invoiceId} exceed its quantity or amount`;
  }
}
