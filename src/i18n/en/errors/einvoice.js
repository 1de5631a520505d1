export default {
  SELLER_NOT_APPROVED:
    "Your account isn't approved for this tax ID yet. Ask the operator of your Palmtill service to approve it.",
  UPLOAD_NOT_CORRECTABLE: "This invoice is no longer a failed upload, so it can't be corrected.",
  UPLOAD_NOT_SETTLEABLE: 'This upload has changed in the meantime. Check the list again.',
  RANGE_BRANCH_INCOMPLETE:
    '{{storeName}} is zero-rated. Enter its customs clearance and reason in its Settings first.',
  RANGE_OTHER_TAX_ID: 'These numbers belong to another tax ID.',
  RANGE_TYPE_UNSUPPORTED: 'Palmtill issues only general-tax e-invoices (type 07).',
  RANGE_PERIOD_UNREADABLE: 'The period should read like 116/01 ~ 116/02.',
  RANGE_REPEATED_IN_FILE: 'An earlier row already has some of these numbers.',
  RANGE_SPLIT_UNALIGNED: 'Numbers can only be split in whole booklets of 50.',
  RANGE_SPLIT_TOO_LARGE: 'That is more booklets than this range has.',
};
