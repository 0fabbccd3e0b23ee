import { common } from './common';
import { form } from './form';
import { frame } from './frame';
import { gate } from './gate';

export const catalogue = {
  common,
  form,
  frame,
  gate,
};
