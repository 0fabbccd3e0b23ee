import type { Mineral } from '../enums';
import type { Phrase } from './phrase';

export const MINERAL_NAMES: Record<Mineral, Phrase> = {
  sand: { en: 'Sand', hi: 'बालू' },
  morrum: { en: 'Morrum', hi: 'मौरंग' },
  gitti: { en: 'Gitti', hi: 'गिट्टी' },
  boulder: { en: 'Boulder', hi: 'बोल्डर' },
  stone_dust: { en: 'Stone dust', hi: 'स्टोन डस्ट' },
  silica_sand: { en: 'Silica sand', hi: 'सिलिका बालू' },
  granite: { en: 'Granite', hi: 'ग्रेनाइट' },
  sandstone: { en: 'Sandstone', hi: 'बलुआ पत्थर' },
  limestone: { en: 'Limestone', hi: 'चूना पत्थर' },
  soil: { en: 'Soil', hi: 'मिट्टी' },
};
