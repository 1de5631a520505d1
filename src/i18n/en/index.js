import allowances from './allowances';
import auth from './auth';
import categories from './categories';
import common from './common';
import errors from './errors';
import home from './home';
import invoices from './invoices';
import lookup from './lookup';
import menu from './menu';
import printer from './printer';
import productFiles from './productFiles';
import products from './products';
import reports from './reports';
import scanner from './scanner';
import settings from './settings';
import staff from './staff';
import stores from './stores';
import voids from './voids';

export default {
  allowances,
  auth,
  categories,
  common,
  errors,
  home,
  invoices,
  lookup,
  menu,
  printer,
  productFiles,
  products,
  reports,
  scanner,
  settings,
  staff,
  stores,
  voids,
};
