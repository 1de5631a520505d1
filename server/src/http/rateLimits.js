import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { rateLimit } from 'express-rate-limit';
import { ApiError } from '../errors/ApiError.js';

const INVITE_LIMIT_PER_HOUR = 50;

const SHARED_OPTIONS = {
  standardHeaders: true,
  legacyHeaders: false,
  handler: (request, response, next) => next(new ApiError('RATE_LIMITED')),
};

/** Limits sign-in attempts per client address. */
export function createSignInLimiter({ signInLimitPerMinute }) {
  return rateLimit({
    ...SHARED_OPTIONS,
    windowMs: millisecondsInMinute,
    limit: signInLimitPerMinute,
  });
}

/** Limits invite mails per user, over all of their stores. */
export function createInviteLimiter() {
  return rateLimit({
    ...SHARED_OPTIONS,
    windowMs: millisecondsInHour,
    limit: INVITE_LIMIT_PER_HOUR,
    keyGenerator: (request) => request.session.userId,
  });
}
