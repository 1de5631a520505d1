export const onlineOrderErrors = {
  ORDER_IMPORT_NOT_FOUND: {
    status: 404,
    message: 'The order import does not exist in this store.',
  },
  ORDER_NOT_READY: { status: 409, message: 'A requested order is skipped or faulty.' },
  ORDER_NUMBER_MISSING: { status: 400, message: 'A row has an item but no order number.' },
  ORDER_ROW_SHIFTED: { status: 400, message: 'A row has more cells than the header.' },
  TOO_MANY_ORDERS: { status: 400, message: 'The file has more orders than maxOrderCount.' },
};
