export default {
  VALUE_REQUIRED: '此欄位必填',
  WHOLE_NUMBER_REQUIRED: '請輸入整數',
  NUMBER_TOO_SMALL: '數字太小',
  NUMBER_TOO_LARGE: '數字太大',
  TEXT_TOO_LONG: '字數太多',
  TEXT_INVALID: '請移除換行與隱藏字元',
  DATE_RANGE_INVALID: '結束日期不能早於開始日期。',
  DATE_RANGE_TOO_LONG: '日期範圍最長為一年。',
};
