export const stockErrors = {
  STOCK_CHANGE_ZERO: { status: 400, message: 'delta is 0.' },
  STOCK_PRODUCT_REPEATED: { status: 400, message: 'Two lines have the same productId.' },
  STOCK_PRODUCT_UNAVAILABLE: {
    status: 404,
    message: 'A productId is not an active product of this store with trackStock on.',
  },
  STOCK_DOCUMENT_ALREADY_POSTED: {
    status: 409,
    message: 'A document with this id was posted with other content.',
  },
  PURCHASE_ALREADY_REPLACED: {
    status: 409,
    message: 'Another purchase has the same replacedPurchaseId.',
  },
  SUPPLIER_NAME_TAKEN: { status: 409, message: 'The store has a supplier with this name.' },
  SUPPLIER_UNAVAILABLE: {
    status: 404,
    message: 'supplierId is not an active supplier of this store.',
  },
  TRANSFER_DESTINATION_INVALID: {
    status: 404,
    message: "destinationStoreId is not another of the owner's stores.",
  },
  TRANSFER_QTY_EXCEEDS_SENT: { status: 400, message: "receivedQty exceeds the line's qty." },
  TRANSFER_ALREADY_RECEIVED: { status: 409, message: 'The transfer has status received.' },
  TRANSFER_ALREADY_CANCELLED: { status: 409, message: 'The transfer has status cancelled.' },
};
