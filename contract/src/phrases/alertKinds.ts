import type { AlertKind } from '../enums';
import type { Phrase } from './phrase';

export const ALERT_KIND_NAMES: Record<AlertKind, Phrase> = {
  no_permit: { en: 'No permit', hi: 'परमिट नहीं' },
  expired_permit: { en: 'Expired permit', hi: 'परमिट की अवधि खत्म' },
  overload: { en: 'Overload', hi: 'ओवरलोड' },
  route_deviation: { en: 'Off route', hi: 'तय मार्ग से बाहर' },
  outside_lease: { en: 'Outside lease', hi: 'पट्टे से बाहर लदान' },
  permit_reuse: { en: 'Permit reused', hi: 'परमिट का दोबारा उपयोग' },
  cancelled_after_use: { en: 'Cancelled after use', hi: 'उपयोग के बाद रद्द' },
  cloned_plate: { en: 'Cloned plate', hi: 'नकली नंबर प्लेट' },
};
