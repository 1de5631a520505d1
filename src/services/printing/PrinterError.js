/** A printing failure whose `code` has a translation under `errors`. */
export class PrinterError extends Error {
  constructor(code, { cause } = {}) {
    super(`Printing failed with code ${code}`, { cause });
    this.name = 'PrinterError';
    this.code = code;
  }
}
