import { createRefusal } from './fakes/httpAdapter';

// Queue entries are hidden with the blocks, because sending one also saves its block's cursor.
const HIDDEN_KEY_PATTERN = /^(numbers|queue):/;

const RESPONSE_REWRITERS = {
  'get /number-availability': (availability) => ({
    ...availability,
    periods: availability.periods.map(({ period }) => ({
      period,
      unreservedCount: 0,
      deviceCount: 0,
      otherDeviceCount: 0,
    })),
  }),
  'get /number-ranges': (ranges) =>
    ranges.map((range) => ({ ...range, next: range.end + 1, remaining: 0, unreservedCount: 0 })),
};

function hideStoredNumbers(storage) {
  const isVisible = (key) => !HIDDEN_KEY_PATTERN.test(key);
  return {
    ...storage,
    getAllKeys: async () => (await storage.getAllKeys()).filter(isVisible),
    setItem: async (key, value) => (isVisible(key) ? storage.setItem(key, value) : undefined),
  };
}

function hideServerNumbers(sendRequest) {
  return async (request) => {
    if (request.url === '/number-ranges/reserve') {
      throw createRefusal(request, 409, 'NO_INVOICE_NUMBERS');
    }
    const response = await sendRequest(request);
    const rewriteBody = RESPONSE_REWRITERS[`${request.method} ${request.url}`];
    return rewriteBody ? { ...response, data: rewriteBody(JSON.parse(response.data)) } : response;
  };
}

/** Returns `services` through which the app sees no invoice numbers. No data is changed. */
export function withExhaustedNumbers(services) {
  return {
    ...services,
    storage: hideStoredNumbers(services.storage),
    httpAdapter: hideServerNumbers(services.httpAdapter),
  };
}
