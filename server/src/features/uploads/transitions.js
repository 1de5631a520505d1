import { getRetryDelayMs } from '@palmtill/domain';
import { getErrorCause, isTransientCause, isUnknownOutcomeCause } from './errorCauses.js';

/** Returns `upload` with an open attempt for `fileName`. */
export function openAttempt(upload, fileName) {
  return { ...upload, state: 'pending', fileName, nextAttemptAt: null };
}

/** Returns `upload` after an attempt that ended with `{ isAccepted, errorCode, errorMessage }`. */
export function closeAttempt(upload, result, now) {
  const closedUpload = { ...upload, fileName: null, nextAttemptAt: null };
  // Turnkey can log the error status before the event that explains it.
  const errorCode = result.errorCode ?? 'NO_ERROR_CODE';
  const cause = getErrorCause(errorCode);
  // Without an unanswered attempt of ours, a duplicate is someone else's use of the number.
  const isOwnDuplicate = cause === 'duplicate' && upload.hasUnknownOutcome;
  if (result.isAccepted || isOwnDuplicate) {
    return { ...closedUpload, state: 'uploaded', errorCode: null, errorMessage: null };
  }

  const failureCount = upload.failureCount + 1;
  const failedUpload = {
    ...closedUpload,
    failureCount,
    hasUnknownOutcome: upload.hasUnknownOutcome || isUnknownOutcomeCause(cause),
    errorCode,
    errorMessage: result.errorMessage ?? null,
  };
  if (!isTransientCause(cause)) return { ...failedUpload, state: 'failed' };

  const nextAttemptAt = new Date(now.getTime() + getRetryDelayMs(failureCount));
  return { ...failedUpload, state: 'pending', nextAttemptAt };
}
