export default {
  tagline: '一支手機，管好整間店。',
  features: {
    scan: { title: '掃碼就能結帳', detail: '手機相機就是條碼掃描器' },
    invoice: { title: '開立電子發票', detail: '網路斷線也照樣開' },
    stock: { title: '隨時掌握庫存', detail: '一家店、十家店都適用' },
  },
  continueWithGoogle: '使用 Google 帳號繼續',
  sessionExpired: '請重新登入，已開立的發票都還在。',
  pendingInvite: '登入即可接受邀請。',
  skipInvite: '略過',
  signOutTitle: '要登出嗎？',
  signOutMessage: '本機的購物車與暫存單將被清除。',
  signOutStockDrafts: '本機尚未完成的進貨、盤點或調撥將被刪除。',
  signOutOffline: '目前離線，再次登入需要網路。',
  unsentTitle_other: '還有 {{count}} 張發票尚未同步',
  unsentMessage_other: '發票會保留在本機，待該店人員登入後同步。',
};
