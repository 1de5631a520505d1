import allowances from './allowances';
import auth from './auth';
import categories from './categories';
import checkout from './checkout';
import common from './common';
import einvoice from './einvoice';
import errors from './errors';
import home from './home';
import invoices from './invoices';
import lookup from './lookup';
import menu from './menu';
import onlineOrders from './onlineOrders';
import printer from './printer';
import productFiles from './productFiles';
import products from './products';
import purchases from './purchases';
import queue from './queue';
import reports from './reports';
import scanner from './scanner';
import settings from './settings';
import shifts from './shifts';
import staff from './staff';
import stock from './stock';
import stockCounts from './stockCounts';
import stockTransfers from './stockTransfers';
import stores from './stores';
import suppliers from './suppliers';
import voids from './voids';

export default {
  allowances,
  auth,
  categories,
  checkout,
  common,
  einvoice,
  errors,
  home,
  invoices,
  lookup,
  menu,
  onlineOrders,
  printer,
  productFiles,
  products,
  purchases,
  queue,
  reports,
  scanner,
  settings,
  shifts,
  staff,
  stock,
  stockCounts,
  stockTransfers,
  stores,
  suppliers,
  voids,
};
