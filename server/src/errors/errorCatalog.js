import { catalogErrors } from './catalogErrors.js';
import { tableErrors } from './tableErrors.js';

/** The HTTP status and default message of every refusal, by error code. */
export const errorCatalog = {
  ...catalogErrors,
  ...tableErrors,
};
