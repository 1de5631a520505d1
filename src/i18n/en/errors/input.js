export default {
  VALUE_REQUIRED: 'Required',
  WHOLE_NUMBER_REQUIRED: 'Enter a whole number',
  NUMBER_TOO_SMALL: 'This number is too small',
  NUMBER_TOO_LARGE: 'This number is too large',
  TEXT_TOO_LONG: 'This is too long',
  TEXT_INVALID: 'Remove line breaks and hidden characters',
  DATE_RANGE_INVALID: 'The end date must not be before the start date.',
  DATE_RANGE_TOO_LONG: 'Choose a range of one year or less.',
};
