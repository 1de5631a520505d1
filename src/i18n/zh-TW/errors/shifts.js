export default {
  SHIFT_NOT_FOUND: '找不到這個班次。',
  SHIFT_ALREADY_OPEN: '您已經在本機開班了。',
  SHIFT_CLOSED: '這個班次已經交班。',
};
