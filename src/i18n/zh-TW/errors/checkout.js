export default {
  LINE_QTY_LIMIT: '同一項商品的數量上限為 9,999。',
  PERCENT_INVALID: '請輸入 0 到 100，最多 2 位小數',
};
