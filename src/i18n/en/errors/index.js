import catalog from './catalog';
import input from './input';
import invoices from './invoices';
import reports from './reports';
import table from './table';

export default {
  ...catalog,
  ...input,
  ...invoices,
  ...reports,
  ...table,
};
