import common from './common';
import errors from './errors';
import home from './home';
import menu from './menu';
import reports from './reports';
import scanner from './scanner';

export default {
  common,
  errors,
  home,
  menu,
  reports,
  scanner,
};
