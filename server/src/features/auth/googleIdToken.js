import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { ApiError } from '../../errors/ApiError.js';
import { hashSecret } from '../../secrets.js';

const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const KEY_DOWNLOAD_ERROR_CODES = ['ERR_JOSE_GENERIC', 'ERR_JWKS_INVALID', 'ERR_JWKS_TIMEOUT'];

export function createGoogleKeySet() {
  return createRemoteJWKSet(new URL(GOOGLE_KEYS_URL));
}

function isTokenError(error) {
  return error instanceof errors.JOSEError && !KEY_DOWNLOAD_ERROR_CODES.includes(error.code);
}

async function verifyClaims({ googleKeySet, config, clock, logger }, idToken) {
  try {
    const { payload } = await jwtVerify(idToken, googleKeySet, {
      algorithms: ['RS256'],
      issuer: GOOGLE_ISSUERS,
      // As an array, so that a missing client ID matches no audience instead of every audience.
      audience: [config.googleClientId],
      requiredClaims: ['exp', 'sub', 'email', 'nonce'],
      currentDate: clock.now(),
    });
    return payload;
  } catch (error) {
    if (isTokenError(error)) throw new ApiError('ID_TOKEN_INVALID');
    logger.error({ err: error }, "Google's signing keys could not be loaded");
    throw new ApiError('SERVICE_UNAVAILABLE');
  }
}

/**
 * Returns the `{ subject, email, name }` that Google asserts. The token passes through a browser
 * and a custom URL scheme, so it counts only together with the secret behind its nonce.
 */
export async function verifyGoogleIdToken(dependencies, { idToken, nonceSecret }) {
  const claims = await verifyClaims(dependencies, idToken);
  const isNonceValid = claims.nonce === hashSecret(nonceSecret).toString('hex');
  if (!isNonceValid || claims.email_verified !== true) throw new ApiError('ID_TOKEN_INVALID');

  const email = claims.email.toLowerCase();
  return { subject: claims.sub, email, name: claims.name || email };
}
