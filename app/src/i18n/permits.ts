import type { Strings } from './strings';

export const permits = {
  permit: { en: 'Permit', hi: 'परमिट' },
  number: { en: 'Permit number', hi: 'परमिट नंबर' },
  type: { en: 'Type', hi: 'प्रकार' },
  issuer: { en: 'Issuer', hi: 'जारीकर्ता' },
  receiver: { en: 'Receiver', hi: 'प्राप्तकर्ता' },
  destination: { en: 'Destination', hi: 'गंतव्य' },
  loadingPoint: { en: 'Loading point', hi: 'लदान की जगह' },
  otherState: { en: 'Other state', hi: 'दूसरा राज्य' },
  issuedAt: { en: 'Issued on', hi: 'जारी हुआ' },
  validUntil: { en: 'Valid until', hi: 'कब तक वैध' },
  timeLeft: { en: 'Time left', hi: 'बचा समय' },
  left: { en: '{{time}} left', hi: '{{time}} बाकी' },
  over: { en: 'No longer valid for travel', hi: 'अब ढुलाई के लिए वैध नहीं' },
  received: { en: 'Received', hi: 'प्राप्त मात्रा' },
  route: { en: 'Route', hi: 'रास्ता' },
  straightLine: {
    en: '{{km}} km in a straight line',
    hi: 'सीधी दूरी {{km}} किमी',
  },
  states: {
    issued: { en: 'Issued', hi: 'जारी' },
    in_transit: { en: 'In transit', hi: 'रास्ते में' },
    unloaded: { en: 'Unloaded', hi: 'माल उतरा' },
    delivered: { en: 'Delivered', hi: 'पहुँच गया' },
    expired: { en: 'Expired', hi: 'वैधता समाप्त' },
    cancelled: { en: 'Cancelled', hi: 'रद्द' },
  },

  live: { en: 'Live', hi: 'चालू' },
  liveCount: { en: '{{value}} live', hi: '{{value}} चालू' },
  livePermits: { en: 'Live permits', hi: 'चालू परमिट' },
  incoming: { en: 'To confirm', hi: 'पुष्टि बाकी' },
  incomingBanner_one: {
    en: '{{count}} incoming load to confirm',
    hi: '{{count}} खेप की पुष्टि बाकी है',
  },
  incomingBanner_other: {
    en: '{{count}} incoming loads to confirm',
    hi: '{{count}} खेपों की पुष्टि बाकी है',
  },
  liveBanner_one: {
    en: '{{count}} truck is on a live permit',
    hi: '{{count}} गाड़ी का परमिट चालू है',
  },
  liveBanner_other: {
    en: '{{count}} trucks are on live permits',
    hi: '{{count}} गाड़ियों के परमिट चालू हैं',
  },
  recent: { en: 'Recent permits', hi: 'हाल के परमिट' },
  plate: { en: 'Plate', hi: 'गाड़ी नंबर' },
  byPlate: { en: 'Any part of the plate', hi: 'गाड़ी नंबर का कोई हिस्सा' },
  byNumber: { en: 'Permit no.', hi: 'परमिट नंबर से' },
  none: { en: 'No permits yet', hi: 'अभी कोई परमिट नहीं' },
  noneIssued: {
    en: 'No permits yet – issue one',
    hi: 'अभी कोई परमिट नहीं – जारी करें',
  },
  noneCarried: {
    en: 'No permits yet – one appears here when it is issued on your vehicle',
    hi: 'अभी कोई परमिट नहीं – आपकी गाड़ी पर जारी होते ही यहाँ दिखेगा',
  },
  keptList: {
    en: 'Showing the permits saved on this phone',
    hi: 'इस फ़ोन में सहेजे परमिट दिख रहे हैं',
  },

  qr: { en: 'QR code of {{number}}', hi: '{{number}} का QR कोड' },
  showQr: { en: 'Show QR', hi: 'QR दिखाएँ' },
  pdf: { en: 'PDF', hi: 'PDF' },
  noTimeline: {
    en: 'The timeline needs a connection',
    hi: 'घटनाक्रम देखने के लिए कनेक्शन चाहिए',
  },
  cancel: {
    label: { en: 'Cancel permit', hi: 'परमिट रद्द करें' },
    message: {
      en: 'Its QR stops being valid and {{tonnes}} goes back to your stock. This cannot be undone.',
      hi: 'इसका QR वैध नहीं रहेगा और {{tonnes}} आपके स्टॉक में लौट आएगा। रद्द परमिट फिर चालू नहीं होगा।',
    },
    confirm: { en: 'Yes, cancel it', hi: 'हाँ, रद्द करें' },
    done: {
      en: 'Permit cancelled, stock restored',
      hi: 'परमिट रद्द हुआ, स्टॉक लौट आया',
    },
  },
  unload: {
    label: { en: 'Mark unloaded', hi: 'माल उतर गया' },
    message: {
      en: 'This ends the trip and frees the truck. Do it only once the load is off: the permit will no longer pass a check.',
      hi: 'इससे यात्रा पूरी होगी और गाड़ी खाली मानी जाएगी। माल उतरने के बाद ही करें: फिर यह परमिट जाँच में वैध नहीं निकलेगा।',
    },
    confirm: { en: 'Yes, it is unloaded', hi: 'हाँ, माल उतर गया' },
    done: { en: 'Trip ended', hi: 'यात्रा पूरी हुई' },
  },
  void: {
    label: { en: 'Void permit', hi: 'परमिट निरस्त करें' },
    message: {
      en: "Its QR stops being valid and {{tonnes}} goes back to the issuer's stock. Your reason goes on its timeline.",
      hi: 'इसका QR वैध नहीं रहेगा और {{tonnes}} जारीकर्ता के स्टॉक में लौट जाएगा। आपका कारण घटनाक्रम में दिखेगा।',
    },
    confirm: { en: 'Yes, void it', hi: 'हाँ, निरस्त करें' },
    done: { en: 'Permit voided', hi: 'परमिट निरस्त हुआ' },
  },
  deliver: {
    label: { en: 'Mark delivered', hi: 'माल मिल गया' },
    message: {
      en: '{{plate}} was sent with {{tonnes}} ({{mineral}}). If less arrived, enter what did.',
      hi: '{{plate}} से {{tonnes}} माल ({{mineral}}) भेजा गया था। कम पहुँचा हो तो उतना ही लिखें।',
    },
    arrived: { en: 'Quantity received', hi: 'कितना माल मिला' },
    confirm: { en: 'Confirm delivery', hi: 'डिलीवरी की पुष्टि करें' },
    done: { en: 'Delivery confirmed', hi: 'डिलीवरी की पुष्टि हो गई' },
  },
} satisfies Strings;
