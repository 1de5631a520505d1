/**
 * Classifies a product's stock. Stock equal to `lowStockThreshold` is low.
 * @returns {'untracked' | 'negative' | 'out' | 'low' | 'normal'}
 */
export function getStockLevel({ stock, trackStock }, lowStockThreshold) {
  if (!trackStock) return 'untracked';
  if (stock < 0) return 'negative';
  if (stock === 0) return 'out';
  return stock <= lowStockThreshold ? 'low' : 'normal';
}

/** Whether the product's stock level is low, out or negative. */
export function needsRestock({ stock, trackStock }, lowStockThreshold) {
  return trackStock && stock <= lowStockThreshold;
}

/** Whether the product's stock level is out or negative. */
export function isOutOfStock({ stock, trackStock }) {
  return trackStock && stock <= 0;
}
