export default {
  GOOGLE_SIGN_IN_FAILED: "Google sign-in didn't finish.",
  ID_TOKEN_INVALID: "Your Google account couldn't be verified.",
  STORE_LIMIT_REACHED: 'One account can own up to {{maxStoreCount}} stores.',
  TAX_ID_LOCKED: "The tax ID can't change once the store has invoice numbers.",
  SELLER_FIELD_REQUIRED:
    'E-invoices need your registered name and address and, if zero-rated, the customs clearance and reason.',
  QR_KEY_INVALID: 'The key has 32 characters, 0-9 and A-F',
  EMAIL_INVALID: 'Enter one email address, like name@gmail.com',
  ALREADY_A_MEMBER: 'This person has already joined the store.',
  ALREADY_INVITED: 'This address is already invited. You can resend its invite from the list.',
  INVITE_CODE_INVALID: 'Enter the 20-character code from the email',
  INVITE_NOT_FOUND: "This invite isn't valid. It may have been used, cancelled or resent.",
  INVITE_EXPIRED: 'This invite has expired. Ask the owner to resend it.',
  INVITE_EMAIL_MISMATCH:
    'This invite is for another Google account. Sign in with the one that received it.',
  OWNER_NOT_REMOVABLE: "The owner can't be removed.",
  CURRENT_DEVICE_NOT_REVOCABLE: 'To sign out this phone, use Sign out in the menu.',
};
