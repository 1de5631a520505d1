import { OPENING_STOCK } from '../chain.js';

const SELECT_BALANCES = `
  SELECT id, stock,
    (SELECT sum(delta) FROM stock_moves WHERE product_id = products.id) AS move_sum,
    (SELECT coalesce(sum(qty), 0)
     FROM invoice_lines JOIN invoices ON invoices.id = invoice_id
     WHERE product_id = products.id AND status = 'issued') AS sold_qty,
    (SELECT coalesce(sum(line.qty), 0)
     FROM allowances, jsonb_to_recordset(lines) AS line ("productId" uuid, qty integer)
     WHERE line."productId" = products.id AND status = 'issued') AS returned_qty
  FROM products`;

/** Stock equals the sum of its moves, agrees with the documents, and is what each phone shows. */
export async function* checkStock({ backend, phones }) {
  const shownProducts = phones.flatMap(
    ({ runtime }) => runtime.catalog.getState().productIndex.products,
  );
  const balances = await backend.queryRows(SELECT_BALANCES);
  for (const { id, stock, moveSum, soldQty, returnedQty } of balances) {
    const subject = `product ${id} has stock ${stock}`;
    const documentedStock = OPENING_STOCK - soldQty + returnedQty;
    if (stock !== moveSum) yield `${subject}, but its moves sum to ${moveSum}`;
    if (stock !== documentedStock) yield `${subject}, but its documents give ${documentedStock}`;
    for (const shown of shownProducts.filter((product) => product.id === id)) {
      if (stock !== shown.stock) yield `${subject}, but a phone shows ${shown.stock}`;
    }
  }
}
