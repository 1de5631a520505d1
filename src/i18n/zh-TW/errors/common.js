export default {
  INVALID_INPUT: '輸入的內容有誤，請檢查後再試一次。',
  UNAUTHENTICATED: '請重新登入。',
  NOT_A_MEMBER: '您已不是這家商店的成員。',
  OWNER_REQUIRED: '只有店主可以執行這項操作。',
  NOT_FOUND: '找不到這筆資料，可能已被刪除。',
  ID_CONFLICT: '這筆資料先前已以不同內容儲存，請返回確認。',
  BODY_TOO_LARGE: '內容太多，無法一次儲存，請分批處理。',
  FILE_TOO_LARGE: '檔案太大，請拆成較小的檔案（每個 10 MB 以內）。',
  RATE_LIMITED: '嘗試次數過多，請稍後再試。',
  INTERNAL_ERROR: '伺服器發生問題，請再試一次。',
  SERVICE_UNAVAILABLE: '伺服器暫時無法使用，請稍後再試。',
};
