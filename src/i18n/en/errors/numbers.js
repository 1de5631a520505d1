export default {
  PERIOD_INVALID: 'Choose a period',
  RANGE_PREFIX_INVALID: '2 letters required',
  RANGE_END_BEFORE_START: "Can't be below the start number",
  RANGE_TOO_LARGE: 'At most 1,000,000 numbers at a time',
  PERIOD_ENDED: "This period has ended, so its numbers can't be changed.",
  RANGE_OVERLAP: '{{storeName}} already has some of these numbers.',
  RANGE_IN_USE: "Invoices were issued from these numbers, so they can't be changed.",
  RANGE_RESERVED:
    'Another phone holds some of these numbers. Sign out on that phone while it is online, then try again.',
  NO_INVOICE_NUMBERS: 'Add invoice numbers in E-invoice Management',
  NUMBERS_ON_OTHER_DEVICES:
    'Other phones hold all remaining invoice numbers. Sign out on one of them, or add numbers in E-invoice Management.',
  NO_RESERVED_NUMBERS: 'This phone has no invoice numbers. Connect to the internet to get some.',
  CLOCK_INCORRECT:
    "This phone's date or time is wrong. Correct it in the phone's settings. If this message stays, connect to the internet.",
  LAST_BLOCK_WITHHELD: 'The last invoice numbers are kept for a phone that is checking out.',
  RESERVE_LIMIT_REACHED: 'A phone can hold up to {{maxNumberCount}} numbers.',
  NUMBER_NOT_RESERVED: "This invoice number is already used or doesn't belong to this phone.",
  NOT_ENOUGH_NUMBERS:
    'Not enough invoice numbers: {{requiredCount}} needed, {{availableCount}} available. Add more in E-invoice Management.',
};
