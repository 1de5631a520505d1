export default {
  LINE_QTY_LIMIT: 'An invoice holds up to 9,999 of one product.',
  PERCENT_INVALID: 'Enter 0 to 100, with at most 2 decimals',
};
