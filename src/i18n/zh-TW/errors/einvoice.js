export default {
  SELLER_NOT_APPROVED: '您的帳號尚未開通這個統一編號，請聯絡掌中櫃的系統管理員。',
  UPLOAD_NOT_CORRECTABLE: '這張發票目前未遭退回，無法更正。',
  UPLOAD_NOT_SETTLEABLE: '這筆資料的狀態已變更，請重新查看清單。',
  RANGE_BRANCH_INCOMPLETE: '「{{storeName}}」適用零稅率，請先到該店的「設定」填寫通關方式與原因。',
  RANGE_OTHER_TAX_ID: '這些號碼屬於其他統一編號。',
  RANGE_TYPE_UNSUPPORTED: '掌中櫃只能開立一般稅額電子發票（類別 07）。',
  RANGE_PERIOD_UNREADABLE: '期別的格式應為 116/01 ~ 116/02。',
  RANGE_REPEATED_IN_FILE: '號碼與前面的資料列重複。',
  RANGE_SPLIT_UNALIGNED: '號碼只能以每本 50 號為單位分配。',
  RANGE_SPLIT_TOO_LARGE: '分配的本數超過這組號碼的總本數。',
};
