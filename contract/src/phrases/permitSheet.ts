import type { Phrases } from './phrase';

/** The printed permit, which carries both languages. */
export const PERMIT_SHEET = {
  title: { en: 'Mineral transit permit', hi: 'खनिज परिवहन परमिट' },
  vehicle: { en: 'Vehicle', hi: 'वाहन' },
  load: { en: 'Load', hi: 'खनिज और मात्रा' },
  validUntil: { en: 'Valid until (IST)', hi: 'कब तक वैध' },
  issuedAt: { en: 'Issued (IST)', hi: 'जारी हुआ' },
  issuer: { en: 'Issuer', hi: 'जारीकर्ता' },
  lease: { en: 'Lease', hi: 'पट्टा' },
  stockyard: { en: 'Stockyard licence', hi: 'भंडारण लाइसेंस' },
  loadingPoint: { en: 'Loading point', hi: 'लदान की जगह' },
  destination: { en: 'Destination', hi: 'गंतव्य' },
  receiver: { en: 'Receiver', hi: 'प्राप्तकर्ता' },
  otherState: { en: 'Other state and pass', hi: 'दूसरा राज्य और पास' },
  live: { en: 'Good for one trip', hi: 'केवल एक यात्रा के लिए' },
  cancelled: { en: 'CANCELLED: not valid', hi: 'रद्द: मान्य नहीं' },
  expired: { en: 'EXPIRED: not valid', hi: 'वैधता समाप्त: मान्य नहीं' },
  ended: { en: 'TRIP ENDED: not valid', hi: 'यात्रा पूरी: मान्य नहीं' },
  proof: {
    en: 'Only a check in the Mining Permits app proves this permit. Its QR never opens a website.',
    hi: 'यह परमिट केवल खनन परमिट ऐप में जाँचने से प्रमाणित होता है। इसका QR कोई वेबसाइट नहीं खोलता।',
  },
  printed: { en: 'Printed', hi: 'छपा' },
} as const satisfies Phrases;
