export default {
  damagedTitle_other: '本機有 {{count}} 張發票無法讀取',
  damagedMessage: '資料已損毀，可能尚未同步。請核對發票清單是否有缺號，並告知店內會計。',
};
