import { common } from './common';
import { device } from './device';
import { form } from './form';
import { frame } from './frame';
import { gate } from './gate';

export const catalogue = {
  common,
  device,
  form,
  frame,
  gate,
};
