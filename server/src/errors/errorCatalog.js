import { accountErrors } from './accountErrors.js';
import { catalogErrors } from './catalogErrors.js';
import { commonErrors } from './commonErrors.js';
import { inputErrors } from './inputErrors.js';
import { invoiceErrors } from './invoiceErrors.js';
import { numberErrors } from './numberErrors.js';
import { onlineOrderErrors } from './onlineOrderErrors.js';
import { rangeImportErrors } from './rangeImportErrors.js';
import { reportErrors } from './reportErrors.js';
import { shiftErrors } from './shiftErrors.js';
import { stockErrors } from './stockErrors.js';
import { tableErrors } from './tableErrors.js';
import { uploadErrors } from './uploadErrors.js';

/** The HTTP status and default message of every refusal, by error code. */
export const errorCatalog = {
  ...accountErrors,
  ...catalogErrors,
  ...commonErrors,
  ...inputErrors,
  ...invoiceErrors,
  ...numberErrors,
  ...onlineOrderErrors,
  ...rangeImportErrors,
  ...reportErrors,
  ...shiftErrors,
  ...stockErrors,
  ...tableErrors,
  ...uploadErrors,
};
