export default {
  title: 'Purchases',
  document: 'Purchase',
  new: 'New purchase',
  resume: 'Resume purchase',
  emptyTitle: 'No purchases yet',
  emptyMessage: 'Record each delivery to keep stock and costs up to date.',
  receive: 'Receive',
  confirmTitle_one: 'Add {{count, number}} item to stock?',
  confirmTitle_other: 'Add {{count, number}} items to stock?',
  confirmMessage: 'Their average costs will be updated.',
  posted: 'Purchase received',
  received: 'Received',
  reversed: 'Reversed',
  reverse: 'Reverse purchase',
  reverseTitle: 'Reverse purchase #{{number}}?',
  reverseMessage_one:
    "{{count, number}} item will be taken out of stock and its cost recalculated. This can't be undone.",
  reverseMessage_other:
    "{{count, number}} items will be taken out of stock and their costs recalculated. This can't be undone.",
  confirmReverse: 'Reverse',
  reversalPosted: 'Purchase reversed',
};
