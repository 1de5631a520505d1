export default {
  STOCK_CHANGE_ZERO: 'Enter a change other than 0',
  STOCK_NOT_TRACKED: "This product's stock isn't tracked",
  STOCK_PRODUCT_REPEATED: 'A product is listed twice.',
  STOCK_PRODUCT_UNAVAILABLE:
    'A product was just deleted, or its stock is no longer tracked. Check and try again.',
  STOCK_DRAFT_FULL: 'This list is full at {{maxLineCount, number}} products. Finish it first.',
  STOCK_DOCUMENT_ALREADY_POSTED:
    'An earlier attempt already went through, without your latest changes. Check the history before you confirm again.',
  PURCHASE_ALREADY_REPLACED:
    'This purchase has already been corrected. Discard this draft and check the history.',
  SUPPLIER_NAME_TAKEN: 'You already have a supplier with this name.',
  SUPPLIER_UNAVAILABLE: 'This supplier was deleted. Choose another, or no supplier.',
  TRANSFER_DESTINATION_INVALID: 'Choose another store that you own.',
  TRANSFER_QTY_EXCEEDS_SENT: "That's more than was sent. Record any extra as a new transfer.",
  TRANSFER_ALREADY_RECEIVED: 'This transfer has already been received.',
  TRANSFER_ALREADY_CANCELLED: 'This transfer has been cancelled.',
};
