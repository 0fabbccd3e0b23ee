import type { Strings } from './strings';

export const verify = {
  title: { en: 'Verify permit', hi: 'परमिट जाँचें' },
  ways: {
    qr: { en: 'Scan', hi: 'स्कैन' },
    number: { en: 'Number', hi: 'परमिट नंबर' },
    vehicle: { en: 'Plate', hi: 'गाड़ी नंबर' },
  },
  aim: {
    en: "Hold the permit's QR code in the square",
    hi: 'परमिट का QR कोड चौखाने में रखें',
  },
  camera: {
    denied: {
      en: 'The camera is not allowed. Type the number, or allow the camera in Settings.',
      hi: 'कैमरे की अनुमति नहीं है। नंबर लिखें, या सेटिंग में कैमरे की अनुमति दें।',
    },
    unavailable: {
      en: 'The camera did not start. Type the number instead.',
      hi: 'कैमरा चालू नहीं हुआ। नंबर लिखकर जाँचें।',
    },
  },
  numberHint: {
    en: 'Such as eMM11-BAN-2027-000042. Hyphens and leading zeros can be left out.',
    hi: 'eMM11-BAN-2027-000042 की तरह लिखें। डैश और शुरू के शून्य छोड़ सकते हैं।',
  },
  notANumber: {
    en: 'Enter the whole number: type, district, year and serial',
    hi: 'पूरा नंबर लिखें: प्रकार, ज़िला, वर्ष और क्रमांक',
  },
  plateHint: {
    en: "Checks the vehicle's latest permit.",
    hi: 'गाड़ी का सबसे नया परमिट जाँचा जाएगा।',
  },
  check: { en: 'Verify', hi: 'जाँचें' },
  results: {
    valid: { en: 'Valid', hi: 'वैध' },
    expired: { en: 'Expired', hi: 'वैधता समाप्त' },
    cancelled: { en: 'Cancelled', hi: 'रद्द' },
    overused: { en: 'Overused', hi: 'इस्तेमाल हो चुका' },
    not_found: { en: 'Not found', hi: 'नहीं मिला' },
    not_genuine: { en: 'Not genuine', hi: 'असली नहीं' },
  },
  boundFor: { en: 'Bound for {{place}}', hi: 'गंतव्य: {{place}}' },
  seen: { en: 'Seen before this check', hi: 'इस जाँच से पहले कहाँ दिखा' },
  neverSeen: {
    en: 'Not seen before this check',
    hi: 'इस जाँच से पहले कहीं नहीं दिखा',
  },
  next: {
    qr: { en: 'Scan next', hi: 'अगला स्कैन करें' },
    typed: { en: 'Check another', hi: 'अगला जाँचें' },
  },
  open: { en: 'Open permit', hi: 'परमिट खोलें' },
} satisfies Strings;
