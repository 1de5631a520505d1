export default {
  STOCK_CHANGE_ZERO: '增減數量不可為 0',
  STOCK_NOT_TRACKED: '這項商品未開啟「管理庫存」',
  STOCK_PRODUCT_REPEATED: '有商品重複列出。',
  STOCK_PRODUCT_UNAVAILABLE: '有商品剛被刪除，或已關閉「管理庫存」，請確認後再試一次。',
  STOCK_DRAFT_FULL: '一張單據最多 {{maxLineCount, number}} 項商品，請先完成這張。',
  STOCK_DOCUMENT_ALREADY_POSTED:
    '先前送出的內容已經入帳，但不含這次的修改。再次確認前，請先查看紀錄。',
  PURCHASE_ALREADY_REPLACED: '這張進貨單已經更正過，請放棄草稿並查看紀錄。',
  SUPPLIER_NAME_TAKEN: '已經有同名的供應商。',
  SUPPLIER_UNAVAILABLE: '這個供應商已被刪除，請改選其他供應商或不指定。',
  TRANSFER_DESTINATION_INVALID: '請選擇您名下的其他商店。',
  TRANSFER_QTY_EXCEEDS_SENT: '實收數量不可多於調出數量，多出的商品請另開調撥單。',
  TRANSFER_ALREADY_RECEIVED: '這張調撥單已經點收。',
  TRANSFER_ALREADY_CANCELLED: '這張調撥單已經取消。',
};
