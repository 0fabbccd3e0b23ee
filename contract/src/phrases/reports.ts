import type { Phrase } from './phrase';

export const REPORT_COLUMNS = {
  district: { en: 'District', hi: 'ज़िला' },
  mineral: { en: 'Mineral', hi: 'खनिज' },
  permits: { en: 'Permits', hi: 'परमिट' },
  tonnes: { en: 'Tonnes', hi: 'टन' },
  cancelled: { en: 'Cancelled', hi: 'रद्द' },
  leaseNo: { en: 'Lease', hi: 'पट्टा' },
  ownerName: { en: 'Lessee', hi: 'पट्टाधारक' },
  year: { en: 'Year', hi: 'वर्ष' },
  capTonnes: { en: 'Annual cap (t)', hi: 'वार्षिक सीमा (टन)' },
  usedTonnes: { en: 'Issued (t)', hi: 'जारी (टन)' },
  usedPercent: { en: 'Cap used (%)', hi: 'सीमा का उपयोग (%)' },
  kind: { en: 'Alert', hi: 'अलर्ट' },
  raised: { en: 'Raised', hi: 'दर्ज' },
  resolved: { en: 'Resolved', hi: 'निस्तारित' },
  meanMinutesToResolve: {
    en: 'Average minutes to resolve',
    hi: 'निस्तारण में औसत मिनट',
  },
} satisfies Record<string, Phrase>;
