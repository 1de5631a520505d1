import { createHash } from 'node:crypto';

/** A random adapter whose whole sequence is determined by `seed`. */
export function createSeededRandom(seed = 1) {
  let callCount = 0;

  function createBytes(byteCount) {
    callCount += 1;
    return createHash('shake256', { outputLength: byteCount })
      .update(`${seed}:${callCount}`)
      .digest();
  }

  const createHex = (byteCount) => createBytes(byteCount).toString('hex');

  return {
    createId: () => createHex(15).replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-8$4-$5'),
    createDigits: (digitCount) =>
      createBytes(digitCount)
        .map((byte) => byte % 10)
        .join(''),
    createHex,
  };
}
