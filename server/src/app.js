import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { ApiError } from './errors/ApiError.js';
import { createSessionLoader, requireSession } from './http/authentication.js';
import { handleError } from './http/errorHandler.js';
import { parseFileBody, parseJsonBody, refuseUnstorableText } from './http/requestBody.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createResponseHeaders } from './http/responseHeaders.js';
import { publicRouterFactories, routerFactories } from './routers.js';

/** Builds the HTTP application. `createDependencies` in main.js lists what it needs. */
export function createApp(dependencies) {
  const { clock, config, contractValidator, logger } = dependencies;
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', config.trustedProxyCount);

  app.use(createRequestLogger(logger), helmet(), compression(), createResponseHeaders(clock));
  app.use(createSessionLoader(dependencies));
  app.use(parseJsonBody, parseFileBody, refuseUnstorableText, contractValidator);

  for (const createRouter of publicRouterFactories) app.use(createRouter(dependencies));
  app.use(requireSession);
  for (const createRouter of routerFactories) app.use(createRouter(dependencies));

  app.use((request, response, next) => next(new ApiError('NOT_FOUND')));
  app.use(handleError);
  return app;
}
