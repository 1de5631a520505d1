import { ApiError } from '../errors/ApiError.js';

/**
 * Admits any member (`'member'`) or only the owner (`'owner'`) of the selected store, and sets
 * `request.actor`. With `allowRemoved`, a removed member passes too: the service must then check
 * the operation against `actor.removedAt`.
 */
export function requireRole(requiredRole, { allowRemoved = false } = {}) {
  return function authorizeRequest(request, response, next) {
    const { userId, deviceId, storeId, role, removedAt } = request.session;
    if (!role || (removedAt && !allowRemoved)) throw new ApiError('NOT_A_MEMBER');
    if (requiredRole !== 'member' && role !== 'owner') throw new ApiError('OWNER_REQUIRED');
    request.actor = { userId, deviceId, storeId, role, removedAt };
    next();
  };
}
