export default {
  ORDER_IMPORT_NOT_FOUND: 'This file is no longer here. Choose it again.',
  ORDER_NOT_READY: "Order {{orderNumber}} can't be invoiced. Check the list, then confirm again.",
  ORDER_NUMBER_MISSING: 'Row {{rowNumber}} has no order number. Every row needs one.',
  ORDER_ROW_SHIFTED:
    'Row {{rowNumber}} has more cells than the header. Put quotation marks around values with a comma.',
  TOO_MANY_ORDERS: 'A file can have at most {{maxOrderCount, number}} orders. Export fewer days.',

  ORDER_CANCELLED: 'Cancelled',
  ORDER_UNPAID: 'Not paid yet',
  ORDER_RETURNED: 'Returned',
  ORDER_PARTLY_RETURNED: 'Partly returned',
  ORDER_RETURN_REQUESTED: 'Return or refund requested',
  ORDER_SUPERSEDED: 'Changed in a later file',
  ORDER_TOTAL_ZERO: 'The total is $0',
  ORDER_TAX_ID_MISTYPED: 'Probably mistyped.',
  ORDER_VALUES_DIFFER: 'An earlier row of this order has another value.',
};
