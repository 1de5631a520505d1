import { createHash } from 'node:crypto';

/** Returns the SHA-256 digest of a random secret, which needs neither a salt nor a slow hash. */
export function hashSecret(secret) {
  return createHash('sha256').update(secret).digest();
}
