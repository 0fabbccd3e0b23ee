import type { Strings } from './strings';

export const sites = {
  lease: {
    title: { en: 'Lease', hi: 'पट्टा' },
    list: { en: 'My leases', hi: 'मेरे पट्टे' },
    add: { en: 'Add lease', hi: 'पट्टा जोड़ें' },
    empty: { en: 'No leases yet – add one', hi: 'अभी कोई पट्टा नहीं – एक जोड़ें' },
    number: { en: 'Lease number', hi: 'पट्टा संख्या' },
    paper: { en: 'Lease deed', hi: 'पट्टा विलेख' },
  },
  stockyard: {
    title: { en: 'Stockyard', hi: 'भंडारण स्थल' },
    list: { en: 'My stockyards', hi: 'मेरे भंडारण स्थल' },
    add: { en: 'Add stockyard', hi: 'भंडारण स्थल जोड़ें' },
    empty: {
      en: 'No stockyards yet – add one',
      hi: 'अभी कोई भंडारण स्थल नहीं – एक जोड़ें',
    },
    number: { en: 'Licence number', hi: 'लाइसेंस संख्या' },
    paper: { en: 'Stockist licence', hi: 'भंडारण लाइसेंस' },
  },
  validTo: { en: 'Valid until', hi: 'वैधता की अंतिम तिथि' },
  cap: { en: 'Annual cap', hi: 'वार्षिक सीमा' },
  capUsed: { en: 'Issued', hi: 'जारी' },
  capLeft: { en: 'Left', hi: 'शेष' },
  thisYear: { en: 'This year', hi: 'इस वर्ष' },
  area: { en: 'Area', hi: 'क्षेत्रफल' },
  hectares: { en: '{{value}} ha', hi: '{{value}} हे॰' },
  location: { en: 'Location', hi: 'स्थान' },
  owner: { en: 'Holder', hi: 'धारक' },
  terms: { en: 'Terms', hi: 'शर्तें' },
  states: {
    approved: { en: 'Approved', hi: 'स्वीकृत' },
    pending: { en: 'Awaiting approval', hi: 'स्वीकृति की प्रतीक्षा' },
    rejected: { en: 'Refused', hi: 'अस्वीकृत' },
    ended: { en: 'Ended', hi: 'अवधि समाप्त' },
  },
  change: { en: 'Ask for a change', hi: 'बदलाव माँगें' },
  changeHelp: {
    en: 'The present terms stay in force until the directorate approves the change.',
    hi: 'निदेशालय की स्वीकृति मिलने तक मौजूदा शर्तें ही लागू रहेंगी।',
  },
  changes: {
    pending: {
      en: 'Change awaiting approval',
      hi: 'बदलाव स्वीकृति की प्रतीक्षा में',
    },
    rejected: { en: 'Change refused', hi: 'बदलाव अस्वीकृत' },
  },
  was: { en: 'Now: {{value}}', hi: 'अभी: {{value}}' },
  newBoundary: { en: 'Redrawn, shown in amber', hi: 'नई सीमा, पीले रंग में' },
  newPaper: { en: 'A new document is attached', hi: 'नया दस्तावेज़ संलग्न है' },
  send: { en: 'Send for approval', hi: 'स्वीकृति के लिए भेजें' },
  sent: { en: 'Sent for approval', hi: 'स्वीकृति के लिए भेजा गया' },
  boundary: {
    label: { en: 'Boundary', hi: 'पट्टे की चौहद्दी' },
    hint: {
      en: 'A KML, KMZ or GeoJSON file, or the pillars’ coordinates.',
      hi: 'KML, KMZ या GeoJSON फ़ाइल, या सीमा स्तंभों के निर्देशांक।',
    },
    file: { en: 'Choose file', hi: 'फ़ाइल चुनें' },
    pillars: { en: 'Type pillars', hi: 'स्तंभ लिखें' },
    pillarsLabel: { en: 'Pillar coordinates', hi: 'स्तंभों के निर्देशांक' },
    pillarsHelp: {
      en: 'Type or paste one pillar to a line, in order around the lease. Degrees, minutes and seconds work too.',
      hi: 'पट्टे के चारों ओर के क्रम में, हर पंक्ति में एक स्तंभ लिखें या चिपकाएँ। डिग्री, मिनट और सेकंड भी चलेंगे।',
    },
    show: { en: 'Show on map', hi: 'नक्शे पर देखें' },
    reading: { en: 'Wait until the file is read', hi: 'फ़ाइल पढ़े जाने तक रुकें' },
    measured: {
      en: 'Encloses {{area}}, near {{district}}. Check it against your deed.',
      hi: 'क्षेत्रफल {{area}}, {{district}} के पास। इसे अपने विलेख से मिला लें।',
    },
  },
  overlap: {
    title: { en: 'Overlaps another lease', hi: 'दूसरे पट्टे से टकराव' },
    shares: {
      en: 'Shares {{area}} with {{lease}}',
      hi: '{{lease}} के साथ {{area}} साझा',
    },
    none: {
      en: 'No overlap with any other lease',
      hi: 'किसी दूसरे पट्टे से टकराव नहीं',
    },
  },
} satisfies Strings;
