import categories from './categories';
import common from './common';
import errors from './errors';
import home from './home';
import menu from './menu';
import productFiles from './productFiles';
import products from './products';
import reports from './reports';
import scanner from './scanner';

export default {
  categories,
  common,
  errors,
  home,
  menu,
  productFiles,
  products,
  reports,
  scanner,
};
