import {
  OFFICERS,
  ROLES,
  SELLERS,
  TRADERS,
} from '@mining-permits/contract/roles';
import { type Area, lazyParts } from '../area';

declare module '../params' {
  interface ScreenParams {
    Permits: { only?: 'live' | 'incoming' } | undefined;
    PermitDetail: { id: string };
    /** With `another`, the draft is the last permit's terms, less its plate. */
    IssuePermit: { another?: 'yes'; orderId?: string } | undefined;
    Verify: undefined;
  }
}

const part = lazyParts(() => import('../../screens/permits'));
const verifyPart = lazyParts(() => import('../../screens/verify'));

const live = {
  count: 'livePermits',
  label: 'permits.livePermits',
  icon: 'document-text',
  tone: 'good',
  to: { name: 'Permits', params: { only: 'live' } },
} as const;

export const permits: Area = {
  screens: {
    Permits: {
      path: 'permits',
      roles: ROLES,
      component: part('PermitsScreen'),
    },
    IssuePermit: {
      path: 'permits/new',
      roles: SELLERS,
      component: part('IssuePermitScreen'),
    },
    PermitDetail: {
      path: 'permits/:id',
      roles: ROLES,
      component: part('PermitDetailScreen'),
    },
    Verify: {
      path: 'verify',
      roles: ['transporter', ...OFFICERS],
      component: verifyPart('VerifyScreen'),
    },
  },
  counts: [
    { ...live, roles: SELLERS },
    { ...live, roles: ['transporter'], banner: 'permits.liveBanner' },
    {
      roles: TRADERS,
      count: 'incomingPermits',
      label: 'permits.incoming',
      icon: 'download',
      tone: 'caution',
      banner: 'permits.incomingBanner',
      to: { name: 'Permits', params: { only: 'incoming' } },
    },
  ],
  tiles: [
    {
      roles: SELLERS,
      label: 'issue.title',
      icon: 'qr-code',
      to: { name: 'IssuePermit' },
    },
    {
      roles: ['transporter'],
      label: 'verify.title',
      icon: 'scan',
      to: { name: 'Verify' },
    },
  ],
  more: [
    {
      roles: ['department'],
      label: 'common.tabs.Permits',
      icon: 'document-text',
      to: { name: 'Permits' },
    },
  ],
  sections: [
    { roles: [...SELLERS, 'transporter'], component: part('RecentPermits') },
  ],
};
