export const MAX_LINE_COUNT = 200;
export const MAX_LINE_QTY = 9999;
export const MAX_LINE_NAME_LENGTH = 60;
export const MAX_UNIT_PRICE = 9_999_999;

/** Upper bound of a line amount, a subtotal, a total and the cash received, in NT$. */
export const MAX_AMOUNT = 99_999_999;

export const MAX_VOID_REASON_LENGTH = 20;
export const MAX_ORDER_NUMBER_LENGTH = 40;

/** Per invoice, voided allowances included: the allowance number has a two-digit sequence. */
export const MAX_ALLOWANCE_COUNT = 99;

export const MAX_DATE_RANGE_DAYS = 366;
