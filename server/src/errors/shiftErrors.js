export const shiftErrors = {
  SHIFT_NOT_FOUND: {
    status: 404,
    message: 'The shift does not exist, or belongs to another user.',
  },
  SHIFT_ALREADY_OPEN: {
    status: 409,
    message: 'The user already has an open shift on this device.',
  },
  SHIFT_CLOSED: { status: 409, message: 'The shift is already closed.' },
};
