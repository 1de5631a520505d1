/** The first two headers of a column are the template's Chinese and English ones. */
export const TEMPLATE_COLUMNS = {
  orderNumber: {
    headers: ['訂單編號', 'Order number', '訂單號碼', 'Order no', 'Order ID'],
    required: true,
  },
  name: { headers: ['商品名稱', 'Product name', '品名', 'Product', 'Item'], required: true },
  sku: { headers: ['貨號或條碼', 'SKU or barcode', '貨號', '商品貨號', 'SKU'] },
  barcode: { headers: ['條碼', 'Barcode', '商品條碼'] },
  qty: { headers: ['數量', 'Quantity', 'Qty'], required: true },
  unitPrice: { headers: ['單價', 'Unit price', '售價', 'Price'], required: true },
  shipping: { headers: ['運費', 'Shipping', 'Shipping fee'] },
  discount: { headers: ['折扣', 'Discount', '折扣金額'] },
  buyerTaxId: {
    headers: ['買方統一編號', 'Buyer tax ID', '統一編號', '買方統編', '統編', 'Tax ID'],
  },
  carrier: { headers: ['載具', 'Carrier', '載具號碼', '手機條碼'] },
  donationCode: { headers: ['捐贈碼', 'Donation code', '愛心碼'] },
  status: { headers: ['訂單狀態', 'Order status', 'Status'] },
};

export const SHOPEE_COLUMNS = {
  orderNumber: { headers: ['訂單編號'], required: true },
  status: { headers: ['訂單狀態'], required: true },
  returnStatus: { headers: ['退貨/退款狀態'] },
  shipping: { headers: ['買家支付運費'], required: true },
  discount: { headers: ['賣家負擔優惠券', '賣場優惠券'], required: true },
  name: { headers: ['商品名稱'], required: true },
  optionName: { headers: ['商品選項名稱'] },
  unitPrice: { headers: ['商品原價'], required: true },
  promotionPrice: { headers: ['商品活動價格'], required: true },
  parentSku: { headers: ['主商品貨號'] },
  sku: { headers: ['商品選項貨號'] },
  qty: { headers: ['數量'], required: true },
  returnedQty: { headers: ['退貨數量'] },
};

/** Either header identifies a file as Shopee's, so that its missing columns are named correctly. */
export const SHOPEE_SIGNATURE_COLUMNS = {
  price: { headers: ['商品原價', '商品活動價格'], required: true },
};
