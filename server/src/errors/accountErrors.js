export const accountErrors = {
  ID_TOKEN_INVALID: { status: 401, message: 'Google sign-in could not be verified.' },

  STORE_LIMIT_REACHED: { status: 409, message: 'The account has the maximum number of stores.' },
  TAX_ID_LOCKED: { status: 409, message: 'taxId cannot change once the store has a number range.' },
  SELLER_FIELD_REQUIRED: {
    status: 400,
    message: 'A store with a number range needs the fields that the government requires.',
  },
  QR_KEY_INVALID: { status: 400, message: 'qrKey must have 32 hexadecimal digits.' },

  EMAIL_INVALID: { status: 400, message: 'email must be one valid address.' },
  ALREADY_A_MEMBER: { status: 409, message: 'This address already belongs to a member.' },
  ALREADY_INVITED: { status: 409, message: 'This address already has an open invite.' },
  INVITE_CODE_INVALID: { status: 400, message: 'code must have 20 hexadecimal digits.' },
  INVITE_NOT_FOUND: { status: 404, message: 'The invite was used, replaced or cancelled.' },
  INVITE_EXPIRED: { status: 410, message: 'The invite has expired.' },
  INVITE_EMAIL_MISMATCH: { status: 403, message: 'The invite is for another Google account.' },
  OWNER_NOT_REMOVABLE: { status: 409, message: 'The owner cannot be removed from the store.' },
  CURRENT_DEVICE_NOT_REVOCABLE: { status: 409, message: 'Use sign-out for the current device.' },
};
