import { fileURLToPath } from 'node:url';
import OpenApiValidator from 'express-openapi-validator';

export const OPENAPI_PATH = fileURLToPath(new URL('../../openapi.yaml', import.meta.url));

// PostgreSQL returns this spelling only, so any other would not equal the stored id in JavaScript.
export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** Creates the middleware that checks requests, and optionally responses, against openapi.yaml. */
export function createContractValidator({ validateResponses = false } = {}) {
  return OpenApiValidator.middleware({
    apiSpec: OPENAPI_PATH,
    $refParser: { mode: 'dereference' },
    fileUploader: false,
    formats: { uuid: UUID_PATTERN },
    validateResponses,
    validateSecurity: { handlers: { sessionToken: (request) => Boolean(request.session) } },
  });
}
