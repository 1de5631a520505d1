export const inputErrors = {
  VALUE_REQUIRED: { status: 400, message: 'A required value is missing.' },
  WHOLE_NUMBER_REQUIRED: { status: 400, message: 'A whole number is required.' },
  NUMBER_TOO_SMALL: { status: 400, message: 'The number is too small.' },
  NUMBER_TOO_LARGE: { status: 400, message: 'The number is too large.' },
  TEXT_TOO_LONG: { status: 400, message: 'The text is too long.' },
  TEXT_INVALID: { status: 400, message: 'The text contains a control character.' },
  DATE_RANGE_INVALID: { status: 400, message: 'The date range is invalid.' },
  DATE_RANGE_TOO_LONG: { status: 400, message: 'The date range is longer than a year.' },
};
