export default { EXPORT_TOO_LARGE: '發票太多，無法放進一個檔案。請縮短日期，或只選一家商店。' };
