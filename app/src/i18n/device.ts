import type { Strings } from './strings';

export const device = {
  map: { en: 'Map', hi: 'नक्शा' },
  noMap: {
    en: 'The map cannot be shown now. Everything else still works.',
    hi: 'नक्शा अभी नहीं दिख सकता। बाकी सब काम कर रहा है।',
  },
  zoomIn: { en: 'Zoom in', hi: 'नक्शा बड़ा करें' },
  zoomOut: { en: 'Zoom out', hi: 'नक्शा छोटा करें' },
  showAll: { en: 'Show everything', hi: 'सब कुछ दिखाएँ' },
  townCredit: { en: 'Towns: GeoNames', hi: 'कस्बे: GeoNames' },

  findPlace: { en: 'Town or coordinates', hi: 'कस्बा या निर्देशांक' },
  tapMap: {
    en: 'Search for a town, type coordinates such as 25.47, 80.33, or tap the map.',
    hi: 'कस्बा खोजें, 25.47, 80.33 जैसे निर्देशांक लिखें, या नक्शे पर छुएँ।',
  },
  noTown: {
    en: 'No such town. Try the nearest large one or its district, then tap the map.',
    hi: 'यह कस्बा नहीं मिला। पास के बड़े कस्बे या ज़िले का नाम लिखें, फिर नक्शे पर छुएँ।',
  },
  swapped: {
    en: 'These look swapped. Type the latitude first, then the longitude.',
    hi: 'क्रम उलटा लग रहा है। पहले अक्षांश लिखें, फिर देशांतर।',
  },
  outsideIndia: {
    en: 'These coordinates are outside India.',
    hi: 'ये निर्देशांक भारत के बाहर के हैं।',
  },
  headquarters: { en: 'District headquarters', hi: 'ज़िला मुख्यालय' },
  near: { en: 'Near {{town}}', hi: '{{town}} के पास' },
  kmFrom: { en: '{{km}} km from {{town}}', hi: '{{town}} से {{km}} किमी' },
  myPosition: { en: 'Use my position', hi: 'मेरी मौजूदा जगह लें' },
  usePlace: { en: 'Use this place', hi: 'यही जगह चुनें' },
  position: {
    denied: {
      en: 'Location is not allowed. Search for a town or tap the map instead.',
      hi: 'लोकेशन की अनुमति नहीं है। कस्बा खोजें या नक्शे पर छुएँ।',
    },
    unavailable: {
      en: 'Your position was not found. Search for a town or tap the map instead.',
      hi: 'आपकी जगह पता नहीं चली। कस्बा खोजें या नक्शे पर छुएँ।',
    },
  },

  viewfinder: {
    en: 'Camera: hold the QR code in the square',
    hi: 'कैमरा: QR कोड को चौखाने में रखें',
  },
  torchOn: { en: 'Turn the torch on', hi: 'टॉर्च जलाएँ' },
  torchOff: { en: 'Turn the torch off', hi: 'टॉर्च बुझाएँ' },

  camera: { en: 'Camera', hi: 'कैमरा' },
  gallery: { en: 'Gallery', hi: 'गैलरी' },
  pdf: { en: 'PDF', hi: 'PDF' },
  picking: {
    denied: {
      en: 'The camera is not allowed. Pick a photo from the gallery instead.',
      hi: 'कैमरे की अनुमति नहीं है। गैलरी से फ़ोटो चुनें।',
    },
    unreadable: {
      en: 'That file could not be read. Choose a JPEG or PNG photo.',
      hi: 'यह फ़ाइल पढ़ी नहीं जा सकी। JPEG या PNG फ़ोटो चुनें।',
    },
  },
  waitForUpload: { en: 'Wait for the upload to finish', hi: 'अपलोड पूरा होने दें' },
  enlargePhoto: { en: 'Enlarge', hi: 'बड़ा करें' },
  fitPhoto: { en: 'Show it whole', hi: 'पूरी फ़ोटो दिखाएँ' },
  uploading: { en: 'Uploading', hi: 'अपलोड हो रहा है' },
  attachment: { en: 'Attachment {{number}}', hi: 'संलग्नक {{number}}' },
  remove: { en: 'Remove {{name}}', hi: '{{name}} हटाएँ' },
  fileFailed: {
    en: 'Not loaded. Tap to retry',
    hi: 'लोड नहीं हुआ। फिर छुएँ',
  },
} satisfies Strings;
