import catalog from './catalog';
import table from './table';

export default {
  ...catalog,
  ...table,
};
