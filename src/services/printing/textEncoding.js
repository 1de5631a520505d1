import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';

/** The Chinese character sets that printers have, in the order of the test page. */
export const CHARSETS = ['big5', 'gb18030'];

// GB18030 encodes all of Unicode in four bytes, but printer fonts hold only the two-byte range.
const MAX_CHARACTER_BYTES = 2;

/** Replaces control characters, which a printer would execute, and drops invisible ones. */
export function sanitizeText(text) {
  return text
    .normalize('NFC')
    .replace(/[\p{Cc}\s]/gu, ' ')
    .replace(/\p{Cf}|\p{Variation_Selector}/gu, '');
}

/** Returns `text` sanitized, with `?` for each character that `charset` lacks. */
export function toPrintableText(text, charset) {
  const encodeCharacter = createMultibyteEncoder(charset);
  return [...sanitizeText(text).replaceAll('−', '-')]
    .map((character) => (isEncodable(character, encodeCharacter) ? character : '?'))
    .join('');
}

/** Encodes text that `toPrintableText` returned for the same `charset`. */
export function encodeText(text, charset) {
  return createMultibyteEncoder(charset)(text);
}

function isEncodable(character, encodeCharacter) {
  try {
    return encodeCharacter(character).length <= MAX_CHARACTER_BYTES;
  } catch {
    return false;
  }
}
