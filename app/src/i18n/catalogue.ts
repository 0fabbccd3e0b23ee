import { common } from './common';

import { form } from './form';

export const catalogue = {
  common,

  form,
};
