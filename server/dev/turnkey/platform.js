const NETWORK_ERROR_CODE = '-015';

function createRejection(errorCode) {
  return { status: 'E', errorCode, isAccepted: false };
}

function getRefusalCode({ messageType, uploadId, document }, acceptedUploadIds, allowNumberReuse) {
  if (messageType === 'E0402') return null;
  const { documentKey, prerequisiteKey } = document;
  const uploadIds = acceptedUploadIds.get(documentKey) ?? [];
  if (allowNumberReuse) return uploadIds.includes(uploadId) ? 'E0201' : null;

  if (prerequisiteKey && !acceptedUploadIds.has(prerequisiteKey)) return 'E0202';
  return uploadIds.length > 0 ? 'E0201' : null;
}

/**
 * Decides the `{ status, errorCode, isAccepted }` of one file under `behavior`. `acceptedUploadIds`
 * maps each accepted document key to the uploads that delivered it.
 */
export function decideOutcome(file, { behavior, acceptedUploadIds, allowNumberReuse }) {
  if (behavior.mode === 'stall') return { status: behavior.status ?? 'G', isAccepted: false };
  if (!file.document) return createRejection('-002');
  if (behavior.mode === 'reject') return createRejection(behavior.errorCode ?? 'E0613');

  const refusalCode = getRefusalCode(file, acceptedUploadIds, allowNumberReuse);
  if (behavior.mode === 'loseResponse') {
    return { status: 'E', errorCode: NETWORK_ERROR_CODE, isAccepted: refusalCode === null };
  }
  return refusalCode ? createRejection(refusalCode) : { status: 'C', isAccepted: true };
}
