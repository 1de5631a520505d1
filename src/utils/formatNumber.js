const MINUS_SIGN = '−';

function groupThousands(value) {
  return String(Math.abs(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

function formatSign(value) {
  return value < 0 ? MINUS_SIGN : '';
}

/** Formats an integer with thousands separators: `−1,234`. */
export function formatNumber(value) {
  return `${formatSign(value)}${groupThousands(value)}`;
}

/** Formats an integer change with its sign: `+3`, `−3`, `0`. */
export function formatSignedNumber(value) {
  return value > 0 ? `+${formatNumber(value)}` : formatNumber(value);
}

/** Formats whole NT$: `−$1,234`. */
export function formatMoney(amount) {
  return `${formatSign(amount)}$${groupThousands(amount)}`;
}
