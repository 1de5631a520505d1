export default {
  PERIOD_INVALID: '請選擇期別',
  RANGE_PREFIX_INVALID: '請輸入 2 個英文字母',
  RANGE_END_BEFORE_START: '迄號不可小於起號',
  RANGE_TOO_LARGE: '一次最多 1,000,000 個號碼',
  PERIOD_ENDED: '這一期已結束，無法再變更字軌號碼。',
  RANGE_OVERLAP: '部分號碼與「{{storeName}}」的字軌號碼重複。',
  RANGE_IN_USE: '這組字軌號碼已開立過發票，無法變更。',
  RANGE_RESERVED: '其他手機仍保留這組號碼。請在那支手機連上網路並登出後再試一次。',
  NO_INVOICE_NUMBERS: '請至「電子發票管理」新增字軌號碼',
  NUMBERS_ON_OTHER_DEVICES:
    '剩餘的發票號碼都保留在其他手機。請在其中一支登出，或至「電子發票管理」新增字軌號碼。',
  NO_RESERVED_NUMBERS: '本機沒有保留號碼，請連上網路取得號碼。',
  CLOCK_INCORRECT: '本機的日期或時間不正確。請至手機設定校正時間；若仍顯示此訊息，請連上網路。',
  LAST_BLOCK_WITHHELD: '最後一批發票號碼會留給正在結帳的手機。',
  RESERVE_LIMIT_REACHED: '每支手機最多可保留 {{maxNumberCount}} 個號碼。',
  NUMBER_NOT_RESERVED: '這個發票號碼已使用過，或不是本機保留的號碼。',
  NOT_ENOUGH_NUMBERS:
    '發票號碼不足：需要 {{requiredCount}} 個，目前可用 {{availableCount}} 個。請至「電子發票管理」新增。',
};
