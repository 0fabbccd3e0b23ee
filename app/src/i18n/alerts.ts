import { ALERT_KIND_NAMES } from '@mining-permits/contract/phrases/alertKinds';
import type { Strings } from './strings';

export const alerts = {
  kinds: ALERT_KIND_NAMES,
  severities: {
    high: { en: 'High', hi: 'गंभीर' },
    low: { en: 'Low', hi: 'सामान्य' },
  },
  states: {
    open: { en: 'Open', hi: 'नया' },
    acknowledged: { en: 'Acknowledged', hi: 'संज्ञान में' },
    escalated: { en: 'Escalated', hi: 'निदेशालय को भेजा' },
    resolved: { en: 'Resolved', hi: 'निस्तारित' },
    unresolved: { en: 'Unresolved', hi: 'लंबित' },
  },
  count_one: { en: '{{count}} alert', hi: '{{count}} अलर्ट' },
  count_other: { en: '{{count}} alerts', hi: '{{count}} अलर्ट' },
  highCount: { en: '{{value}} high open', hi: '{{value}} नए गंभीर' },
  openCount: { en: '{{value}} open', hi: '{{value}} नए' },
  allClear: { en: 'None open', hi: 'कोई नया नहीं' },
  findPlate: { en: 'Search by plate', hi: 'गाड़ी नंबर खोजें' },
  kind: { en: 'Kind', hi: 'प्रकार' },
  byPlate: { en: 'By plate', hi: 'गाड़ी के अनुसार' },
  showOnMap: {
    en: 'Show {{plate}} on the map',
    hi: '{{plate}} को नक्शे पर दिखाएँ',
  },
  toTop: { en: 'Back to the top', hi: 'सबसे ऊपर जाएँ' },
  empty: {
    en: 'No alerts to act on – new ones appear here at once',
    hi: 'कोई लंबित अलर्ट नहीं – नया अलर्ट यहाँ तुरंत दिखेगा',
  },
  noMatch: {
    en: 'No alerts match these filters',
    hi: 'इन फ़िल्टर से कोई अलर्ट नहीं मिला',
  },

  select: { en: 'Select', hi: 'चुनें' },
  selectShown: { en: 'Select all shown', hi: 'दिख रहे सभी चुनें' },
  selectNone: { en: 'Select none', hi: 'चयन हटाएँ' },
  resolveChosen: { en: 'Resolve {{value}}', hi: '{{value}} निस्तारित करें' },
  resolveMany_one: {
    en: 'Resolve {{count}} alert',
    hi: '{{count}} अलर्ट निस्तारित करें',
  },
  resolveMany_other: {
    en: 'Resolve {{count}} alerts',
    hi: '{{count}} अलर्ट निस्तारित करें',
  },
  oneNote: {
    en: 'This note goes on the timeline of each.',
    hi: 'यह टिप्पणी हर अलर्ट के घटनाक्रम में दर्ज होगी।',
  },
  resolvedMany_one: {
    en: '{{count}} alert resolved',
    hi: '{{count}} अलर्ट निस्तारित हुआ',
  },
  resolvedMany_other: {
    en: '{{count}} alerts resolved',
    hi: '{{count}} अलर्ट निस्तारित हुए',
  },
  someSkipped: {
    en: '{{resolved}} resolved, {{skipped}} not: {{reason}}',
    hi: '{{resolved}} निस्तारित, {{skipped}} नहीं: {{reason}}',
  },

  banner: {
    one: { en: 'New alert: {{kind}}', hi: 'नया अलर्ट: {{kind}}' },
    many: { en: '{{value}} new alerts', hi: '{{value}} नए अलर्ट' },
    test: { en: 'Test alert: {{kind}}', hi: 'परीक्षण अलर्ट: {{kind}}' },
    testGate: { en: 'Test gate', hi: 'परीक्षण गेट' },
    sendTest: { en: 'Send a test alert', hi: 'परीक्षण अलर्ट भेजें' },
    dismiss: { en: 'Dismiss', hi: 'हटाएँ' },
  },
} satisfies Strings;
