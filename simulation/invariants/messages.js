import { getPeriod } from '@palmtill/domain';

/** Returns the text of every element of `xml` that is named `name`. */
export function readElements(xml, name) {
  return [...xml.matchAll(new RegExp(`<${name}>([^<]*)</${name}>`, 'g'))].map(([, text]) => text);
}

/** Returns the period of the invoice that an F0401 or F0501 message describes. */
export function readInvoicePeriod(xml) {
  const [date] = readElements(xml, 'InvoiceDate');
  return getPeriod(date.replace(/(\d{4})(\d\d)(\d\d)/, '$1-$2-$3'));
}

/** Counts how often each key occurs. */
export function countKeys(keys) {
  const counts = new Map();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}
