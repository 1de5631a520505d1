export const SERVER_TIME_HEADER = 'X-Server-Time';

/** Adds the time that phones check their clock against, and keeps store data out of HTTP caches. */
export function createResponseHeaders(clock) {
  return function setResponseHeaders(request, response, next) {
    response.setHeader(SERVER_TIME_HEADER, clock.now().toISOString());
    response.setHeader('Cache-Control', 'no-store');
    next();
  };
}
