export default {
  productHint: '請將條碼對準框內',
  torchOn: '開啟補光',
  torchOff: '關閉補光',
  typeCode: '手動輸入',
  useCamera: '使用相機',
  codeLabel: '輸入條碼',
  codePlaceholder: '條碼下方的號碼',
  submitCode: '使用此條碼',
  denied: {
    title: '尚未允許使用相機',
    message: '掌中櫃需要相機才能讀取條碼。請允許使用相機，或在下方輸入條碼。',
    action: '允許使用相機',
  },
  blocked: {
    title: '尚未允許使用相機',
    message: '掌中櫃需要相機才能讀取條碼。請到手機設定開啟權限，或在下方輸入條碼。',
    action: '前往手機設定',
  },
  unavailable: {
    title: '相機無法啟動',
    message: '可能有其他 App 正在使用相機。請再試一次，或在下方輸入條碼。',
    action: '重新啟動相機',
  },
  unknownTitle: '查無此條碼',
  unknownMessage: '沒有條碼為 {{code}} 的商品。',
  unknownAskOwner: '沒有條碼為 {{code}} 的商品。請店主新增，或以「未建檔商品」結帳。',
  createProduct: '建立商品',
};
