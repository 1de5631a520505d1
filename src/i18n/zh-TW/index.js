import common from './common';
import errors from './errors';
import menu from './menu';
import scanner from './scanner';

export default {
  common,
  errors,
  menu,
  scanner,
};
