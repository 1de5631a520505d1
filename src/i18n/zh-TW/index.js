import common from './common';
import errors from './errors';
import menu from './menu';

export default {
  common,
  errors,
  menu,
};
