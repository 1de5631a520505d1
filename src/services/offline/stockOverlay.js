/** Creates the tally of quantities that this phone sold and that fetched stock does not include. */
export function createStockOverlay() {
  const invoiceIds = new Set();
  const soldQuantities = new Map();

  return {
    /** Counts each invoice once. Returns the ids of the products whose tally changed. */
    addInvoices(invoices) {
      const newInvoices = invoices.filter((invoice) => !invoiceIds.has(invoice.id));
      const lines = newInvoices
        .flatMap((invoice) => invoice.lines)
        .filter((line) => line.productId);
      for (const invoice of newInvoices) invoiceIds.add(invoice.id);
      for (const { productId, qty } of lines) {
        soldQuantities.set(productId, (soldQuantities.get(productId) ?? 0) + qty);
      }
      return lines.map((line) => line.productId);
    },

    /** Empties the tally. Returns the ids of the products that it held. */
    clearInvoices() {
      const productIds = [...soldQuantities.keys()];
      invoiceIds.clear();
      soldQuantities.clear();
      return productIds;
    },

    adjustProduct(product) {
      const soldQuantity = product.trackStock && soldQuantities.get(product.id);
      return soldQuantity ? { ...product, stock: product.stock - soldQuantity } : product;
    },
  };
}
