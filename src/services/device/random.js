import { getRandomValues, randomUUID } from 'expo-crypto';

function createString(length, radix) {
  const values = getRandomValues(new Uint32Array(length));
  return Array.from(values, (value) => (value % radix).toString(radix)).join('');
}

/** Generates identifiers and codes from the system's secure random source. */
export function createRandom() {
  return {
    createId: () => randomUUID(),
    createDigits: (digitCount) => createString(digitCount, 10),
    createHex: (byteCount) => createString(byteCount * 2, 16),
  };
}
