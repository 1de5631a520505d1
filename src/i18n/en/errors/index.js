import accounts from './accounts';
import catalog from './catalog';
import checkout from './checkout';
import common from './common';
import connection from './connection';
import einvoice from './einvoice';
import input from './input';
import invoices from './invoices';
import numbers from './numbers';
import onlineOrders from './onlineOrders';
import printer from './printer';
import reports from './reports';
import shifts from './shifts';
import stock from './stock';
import table from './table';

export default {
  ...accounts,
  ...catalog,
  ...checkout,
  ...common,
  ...connection,
  ...einvoice,
  ...input,
  ...invoices,
  ...numbers,
  ...onlineOrders,
  ...printer,
  ...reports,
  ...shifts,
  ...stock,
  ...table,
};
