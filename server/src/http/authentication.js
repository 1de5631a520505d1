import { ApiError } from '../errors/ApiError.js';
import { resumeSession } from '../features/auth/sessions.js';
import { UUID_PATTERN } from './contractValidator.js';

function getBearerToken(request) {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

function getStoreId(request) {
  const storeId = request.headers['x-store-id'] ?? '';
  return UUID_PATTERN.test(storeId) ? storeId : null;
}

/**
 * Sets `request.session` to `{ tokenHash, userId, deviceId, storeId, role, removedAt }`, or to null
 * without a valid token. The last three are null unless the user has joined the selected store.
 */
export function createSessionLoader(dependencies) {
  return async function loadSession(request, response, next) {
    const token = getBearerToken(request);
    request.session = token ? await resumeSession(dependencies, token, getStoreId(request)) : null;
    next();
  };
}

export function requireSession(request, response, next) {
  if (!request.session) throw new ApiError('UNAUTHENTICATED');
  next();
}
