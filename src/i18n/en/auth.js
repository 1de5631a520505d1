export default {
  tagline: 'Your whole shop, in one phone.',
  features: {
    scan: { title: 'Scan and sell', detail: 'Your camera reads barcodes' },
    invoice: { title: 'Issue e-invoices', detail: 'Even when the network is down' },
    stock: { title: 'Know your stock', detail: 'In one store or in ten' },
  },
  continueWithGoogle: 'Continue with Google',
  sessionExpired: 'Please sign in again. Your issued invoices are safe.',
  pendingInvite: 'Sign in to accept your invite.',
  skipInvite: 'Skip',
  signOutTitle: 'Sign out?',
  signOutMessage: 'The cart and any held sales on this phone will be cleared.',
  signOutStockDrafts:
    'An unfinished purchase, stock count or transfer on this phone will be deleted.',
  signOutOffline: "You're offline. Signing in again needs a connection.",
  unsentTitle_one: "1 invoice hasn't been sent",
  unsentTitle_other: "{{count}} invoices haven't been sent",
  unsentMessage_one: 'It stays on this phone until someone from its store signs in.',
  unsentMessage_other: 'They stay on this phone until someone from their store signs in.',
};
