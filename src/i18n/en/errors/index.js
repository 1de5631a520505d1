import catalog from './catalog';
import input from './input';
import invoices from './invoices';
import table from './table';

export default {
  ...catalog,
  ...input,
  ...invoices,
  ...table,
};
