export const rangeImportErrors = {
  RANGE_OTHER_TAX_ID: { status: 400, message: 'These numbers belong to another tax ID.' },
  RANGE_TYPE_UNSUPPORTED: { status: 400, message: 'Only invoice type 07 is supported.' },
  RANGE_PERIOD_UNREADABLE: { status: 400, message: 'A period is written as 116/01 ~ 116/02.' },
  RANGE_REPEATED_IN_FILE: { status: 400, message: 'An earlier row has some of these numbers.' },
  RANGE_SPLIT_UNALIGNED: { status: 400, message: 'A range is split in whole booklets of 50.' },
  RANGE_BRANCH_INCOMPLETE: {
    status: 409,
    message: 'A zero-rated store needs its customs mark and reason before it receives numbers.',
  },
};
