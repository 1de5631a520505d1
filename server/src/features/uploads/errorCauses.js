// Negative and numeric codes are Turnkey's, E codes are the platform's, and the words are ours.
const ERROR_CODES_BY_CAUSE = {
  network: ['-015', '-017', '-026'],
  transmission: ['-002', '-007', 'STAGING_FAILED', 'NO_ERROR_CODE'],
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
};

const TRANSIENT_CAUSES = ['network', 'transmission'];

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

/** Whether `upload` is a rejected invoice whose carrier or donation code may be the cause. */
export function isCorrectable({ state, messageType, errorCode, carrier, donationCode }) {
  return (
    state === 'failed' &&
    messageType === 'F0401' &&
    Boolean(carrier || donationCode) &&
    BUYER_FIELD_CAUSES.includes(getErrorCause(errorCode))
  );
}
