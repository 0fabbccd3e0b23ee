import type { Strings } from './strings';

export const watchList = {
  title: { en: 'Watch list', hi: 'निगरानी सूची' },
  help: {
    en: 'Ranked over the last 30 days. A place here is a reason to look, not proof.',
    hi: 'पिछले 30 दिनों के आधार पर। सूची में होना जाँच का कारण है, सबूत नहीं।',
  },
  empty: {
    en: 'Nothing stands out in the last 30 days',
    hi: 'पिछले 30 दिनों में कुछ संदिग्ध नहीं मिला',
  },
  subjects: {
    vehicle: { en: 'Vehicles', hi: 'वाहन' },
    issuer: { en: 'Issuers', hi: 'जारीकर्ता' },
  },
  score: { en: 'Score {{score}}', hi: 'अंक {{score}}' },
  latest: {
    en: 'The latest {{shown}} of {{total}}',
    hi: '{{total}} में से हाल के {{shown}}',
  },
} satisfies Strings;
