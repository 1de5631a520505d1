// No shift is open unless a test overrides these routes.
export const shiftHandlers = {
  'GET /shifts': () => ({ items: [], nextCursor: null }),
  'GET /shifts/current': () => ({}),
};
