export default {
  SHIFT_NOT_FOUND: "This shift isn't available to you.",
  SHIFT_ALREADY_OPEN: 'You already have an open shift on this phone.',
  SHIFT_CLOSED: 'This shift has already been closed.',
};
