// Negative and numeric codes are Turnkey's, E codes are the platform's, and the words are ours.
const ERROR_CODES_BY_CAUSE = {
  network: ['-015', '-017', '-026'],
  transmission: ['-002', '-007', 'STAGING_FAILED', 'NO_ERROR_CODE'],
  fileLost: ['FILE_LOST'],
  sellerNotConfigured: ['-003'],
  sellerNotApproved: ['SELLER_NOT_APPROVED'],
  invalidContent: ['-004', '-008', '7001'],
  duplicate: ['E0201', 'E1003'],
  invoiceNotFound: ['E0202'],
  expired: ['E0207'],
  allowanceTooLarge: ['E0221'],
  customsMarkMissing: ['E0228'],
  certificateRefused: ['E0301'],
  rangeNotAssigned: ['E0613'],
  donationCodeInvalid: ['E1001'],
  futureDate: ['E1002'],
  originalSettled: ['ORIGINAL_SETTLED'],
  reportedNumbersIssued: ['REPORTED_NUMBERS_ISSUED'],
};

const TRANSIENT_CAUSES = ['network', 'transmission'];

const UNKNOWN_OUTCOME_CAUSES = ['network', 'fileLost'];

// These can outlast every retry. The owner or the operator can always remove the others.
const SETTLEABLE_CAUSES = [
  'invalidContent',
  'duplicate',
  'invoiceNotFound',
  'expired',
  'allowanceTooLarge',
  'customsMarkMissing',
  'rangeNotAssigned',
  'originalSettled',
  'reportedNumbersIssued',
  'refused',
];

// The platform has no code of its own for an unknown carrier.
const BUYER_FIELD_CAUSES = ['donationCodeInvalid', 'invalidContent', 'refused'];

/** Returns the cause of `errorCode`. It is `'refused'` for -022 and for any unlisted code. */
export function getErrorCause(errorCode) {
  const causes = Object.keys(ERROR_CODES_BY_CAUSE);
  return causes.find((cause) => ERROR_CODES_BY_CAUSE[cause].includes(errorCode)) ?? 'refused';
}

/** Whether the same message can succeed later without anyone's action. */
export function isTransientCause(cause) {
  return TRANSIENT_CAUSES.includes(cause);
}

/** Whether the platform may have accepted a message whose attempt ended with `cause`. */
export function isUnknownOutcomeCause(cause) {
  return UNKNOWN_OUTCOME_CAUSES.includes(cause);
}

/** Whether the owner may mark a failed upload as resolved with the tax office. */
export function isSettleable({ errorCode }) {
  return SETTLEABLE_CAUSES.includes(getErrorCause(errorCode));
}

/** Whether a failed upload is an invoice whose carrier or donation code may be the cause. */
export function isCorrectable({ messageType, errorCode, settledAt, carrier, donationCode }) {
  return (
    messageType === 'F0401' &&
    settledAt === null &&
    Boolean(carrier || donationCode) &&
    BUYER_FIELD_CAUSES.includes(getErrorCause(errorCode))
  );
}
