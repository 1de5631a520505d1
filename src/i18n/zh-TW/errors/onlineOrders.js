export default {
  ORDER_IMPORT_NOT_FOUND: '找不到這個檔案，請重新選擇。',
  ORDER_NOT_READY: '訂單 {{orderNumber}} 無法開立，請核對清單後再確認。',
  ORDER_NUMBER_MISSING: '第 {{rowNumber}} 列沒有訂單編號，每一列都要填寫。',
  ORDER_ROW_SHIFTED: '第 {{rowNumber}} 列的欄位比標題列多，含逗號的內容請加上引號。',
  TOO_MANY_ORDERS: '一個檔案最多 {{maxOrderCount, number}} 筆訂單，請縮短匯出的日期範圍。',

  ORDER_CANCELLED: '訂單已取消或不成立',
  ORDER_UNPAID: '尚未付款',
  ORDER_RETURNED: '已退貨',
  ORDER_PARTLY_RETURNED: '部分退貨',
  ORDER_RETURN_REQUESTED: '已申請退貨或退款',
  ORDER_SUPERSEDED: '較新的檔案已更新這筆訂單',
  ORDER_TOTAL_ZERO: '金額為 $0',
  ORDER_TAX_ID_MISTYPED: '可能打錯了。',
  ORDER_VALUES_DIFFER: '與這筆訂單前面幾列的內容不同。',
};
