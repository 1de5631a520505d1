export default {
  title: 'Void invoice',
  reason: 'Reason',
  reasonPlaceholder: 'Type or choose',
  reasons: {
    saleCancelled: 'Cancelled',
    goodsReturned: 'Returned',
    wrongItems: 'Wrong items',
    wrongAmount: 'Wrong amount',
    wrongTaxId: 'Add or fix tax ID',
    returnCancelled: 'Return cancelled',
  },
  reasonRequired: 'Give a reason to continue.',
  needsConnection: 'Voiding needs a connection.',
  proofReturned: 'I took the paper invoice back',
  proofReturnedHint: 'Keep it with your records.',
  voidAndReissue: 'Void and reissue',
  confirmTitle: 'Void {{number}}?',
  confirmMessage:
    "The sale of {{amount}} is cancelled and its items return to stock. This can't be undone.",
  reissueMessage:
    "The sale of {{amount}} is cancelled and its items go into the cart for a new invoice. This can't be undone.",
  voided: '{{number}} voided',
  refusalTitle: "This invoice can't be voided",
  giveAllowance: 'Give an allowance',
};
