import { alertDetail } from './alertDetail';
import { alerts } from './alerts';
import { common } from './common';
import { device } from './device';
import { form } from './form';
import { frame } from './frame';
import { reports } from './reports';
import { services } from './services';
import { gate } from './gate';
import { gates } from './gates';
import { sites } from './sites';
import { users } from './users';
import { vehicles } from './vehicles';
import { watchList } from './watchList';
import { issue } from './issue';
import { permits } from './permits';
import { stock } from './stock';
import { verify } from './verify';
import { market } from './market';

export const catalogue = {
  alertDetail,
  alerts,
  common,
  device,
  form,
  frame,
  reports,
  services,
  gate,
  gates,
  sites,
  users,
  vehicles,
  watchList,
  issue,
  permits,
  stock,
  verify,
  market,
};
