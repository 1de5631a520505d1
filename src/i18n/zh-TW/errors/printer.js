export default {
  BLUETOOTH_DENIED: '請到手機設定允許掌中櫃使用藍牙。',
  BLUETOOTH_OFF: '請開啟藍牙以連接印表機。',
  BLUETOOTH_UNSUPPORTED: '這支手機不支援低功耗藍牙。',
  LOCATION_OFF: '請開啟定位，Android 手機才能搜尋藍牙裝置。',
  PRINT_INTERRUPTED: '列印中斷，請檢查紙捲與電源。',
  PRINTER_NOT_PAIRED: '尚未配對印表機。',
  PRINTER_SCAN_FAILED: '請關閉再開啟藍牙，然後重新搜尋。',
  PRINTER_UNREACHABLE: '印表機沒有回應，請確認已開機且就在附近。',
  PRINTER_UNSUPPORTED: '這個裝置不是掌中櫃支援的印表機。',
  QR_KEY_MISSING: '商店尚未設定 QR Code 加密金鑰。',
};
