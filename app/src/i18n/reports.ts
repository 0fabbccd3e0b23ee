import { REPORT_COLUMNS } from '@mining-permits/contract/phrases/reports';
import type { Strings } from './strings';

export const reports = {
  title: { en: 'Reports', hi: 'रिपोर्ट' },
  names: {
    permits: { en: 'Permits', hi: 'परमिट' },
    caps: { en: 'Cap use', hi: 'वार्षिक सीमा' },
    alerts: { en: 'Alerts', hi: 'अलर्ट' },
  },
  periods: {
    week: { en: '7 days', hi: '7 दिन' },
    month: { en: '30 days', hi: '30 दिन' },
    year: { en: 'This year', hi: 'इस वर्ष' },
    lastYear: { en: 'Last year', hi: 'पिछले वर्ष' },
  },
  export: { en: 'Export CSV', hi: 'CSV डाउनलोड करें' },
  columns: REPORT_COLUMNS,
  byDay: { en: 'Tonnes by day', hi: 'दिनवार टन' },
  byMonth: { en: 'Tonnes by month', hi: 'माहवार टन' },
  byPlace: { en: 'By district and mineral', hi: 'ज़िले और खनिज के अनुसार' },
  byKind: { en: 'By kind', hi: 'प्रकार के अनुसार' },
  capsIn: { en: 'Cap use in {{year}}', hi: '{{year}} में सीमा का उपयोग' },
  permitFacts: {
    en: 'Permits {{permits}} · cancelled {{cancelled}}',
    hi: 'परमिट {{permits}} · रद्द {{cancelled}}',
  },
  usedOf: { en: '{{used}} of {{cap}}', hi: '{{cap}} में से {{used}}' },
  toResolve: { en: 'Mean time', hi: 'औसत समय' },
  resolvedIn: {
    en: '{{resolved}} resolved, in {{time}} on average',
    hi: '{{resolved}} निस्तारित, औसतन {{time}} में',
  },
  noneResolved: { en: 'None resolved yet', hi: 'अभी कोई निस्तारित नहीं' },
  firstRows: {
    en: 'The first {{shown}} of {{all}}. The CSV has them all.',
    hi: '{{all}} में से पहले {{shown}}। CSV में सभी हैं।',
  },
  empty: {
    en: 'Nothing in this period – choose another',
    hi: 'इस अवधि में कुछ नहीं – दूसरी अवधि चुनें',
  },
} satisfies Strings;
