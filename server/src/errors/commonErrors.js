export const commonErrors = {
  INVALID_INPUT: { status: 400, message: 'The request contains an invalid value.' },
  UNAUTHENTICATED: { status: 401, message: 'Sign in to continue.' },
  NOT_A_MEMBER: { status: 403, message: 'You are not a member of this store.' },
  OWNER_REQUIRED: { status: 403, message: 'Only the store owner can do this.' },
  NOT_FOUND: { status: 404, message: 'The requested item does not exist.' },
  ID_CONFLICT: { status: 409, message: 'This id was already used for different content.' },
  BODY_TOO_LARGE: { status: 413, message: 'The request is too large.' },
  FILE_TOO_LARGE: { status: 413, message: 'The file is too large.' },
  RATE_LIMITED: { status: 429, message: 'Too many attempts. Try again later.' },
  INTERNAL_ERROR: { status: 500, message: 'The server failed to process the request.' },
  SERVICE_UNAVAILABLE: { status: 503, message: 'The server is unavailable. Try again shortly.' },
};
