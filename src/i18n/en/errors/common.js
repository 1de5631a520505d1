export default {
  INVALID_INPUT: "Something you entered isn't valid. Check it and try again.",
  UNAUTHENTICATED: 'Please sign in again.',
  NOT_A_MEMBER: "You're no longer a member of this store.",
  OWNER_REQUIRED: 'Only the owner can do this.',
  NOT_FOUND: "This couldn't be found. It may have been deleted.",
  ID_CONFLICT: 'This was already saved with other details. Go back and check it.',
  BODY_TOO_LARGE: 'This is too much to save at once. Split it into smaller parts.',
  FILE_TOO_LARGE: 'The file is too large. Split it into smaller files of at most 10 MB.',
  RATE_LIMITED: 'Too many attempts. Please try again later.',
  INTERNAL_ERROR: 'The server had a problem. Please try again.',
  SERVICE_UNAVAILABLE: 'The server is unavailable. Please try again shortly.',
};
