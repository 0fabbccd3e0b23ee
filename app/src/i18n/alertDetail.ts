import type { Strings } from './strings';

export const alertDetail = {
  title: { en: 'Alert', hi: 'अलर्ट' },
  hint: { en: 'Possible explanation', hi: 'संभावित कारण' },
  panes: {
    event: { en: 'Event', hi: 'घटना' },
    permit: { en: 'Permit', hi: 'परमिट' },
    history: { en: 'History', hi: 'इतिहास' },
  },

  photo: { en: 'Gate photo', hi: 'गेट की फ़ोटो' },
  gate: { en: 'Gate', hi: 'गेट' },
  seen: { en: 'Seen', hi: 'कब दिखा' },
  load: { en: 'Load', hi: 'भार' },
  gross: { en: 'Gross weight', hi: 'कुल वज़न' },
  loads: {
    loaded: { en: 'Loaded, not weighed', hi: 'लदा हुआ, तौला नहीं' },
    empty: { en: 'Empty', hi: 'खाली' },
    unknown: { en: 'Not weighed', hi: 'तौला नहीं गया' },
  },
  firstReading: { en: 'First read as', hi: 'पहले पढ़ा गया नंबर' },
  photoReading: { en: 'AI reading of the photo', hi: 'AI ने फ़ोटो में पढ़ा' },
  confidence: { en: '{{percent}}% sure', hi: '{{percent}}% भरोसा' },
  noPlateFound: { en: 'No plate found', hi: 'नंबर नहीं मिला' },
  loadingPoint: { en: 'Loading point', hi: 'लदान स्थल' },
  otherSighting: { en: 'Also seen here', hi: 'यहाँ भी दिखा' },

  capacity: {
    en: 'Owner · carries {{tonnes}}',
    hi: 'मालिक · क्षमता {{tonnes}}',
  },
  blocked: { en: 'Blocked', hi: 'रोक लगी है' },
  unregistered: {
    en: 'This plate is not registered',
    hi: 'यह नंबर पंजीकृत नहीं है',
  },

  noPermit: {
    en: 'No permit had been issued to this plate by then',
    hi: 'उस समय तक इस नंबर पर कोई परमिट जारी नहीं हुआ था',
  },

  sightings: { en: 'Where gates saw this plate', hi: 'यह नंबर किन गेटों पर दिखा' },
  thisEvent: { en: 'This event', hi: 'यही घटना' },
  earlier: { en: 'Show earlier', hi: 'पुराने दिखाएँ' },
  withNote: { en: '{{message}}: “{{note}}”', hi: '{{message}}: “{{note}}”' },

  note: { en: 'Note', hi: 'टिप्पणी' },
  acknowledge: { en: 'Acknowledge', hi: 'संज्ञान लें' },
  steps: {
    resolve: {
      label: { en: 'Resolve', hi: 'निस्तारित करें' },
      help: {
        en: 'Say what was found and what was done.',
        hi: 'लिखें कि क्या मिला और क्या कार्रवाई हुई।',
      },
      done: { en: 'Alert resolved', hi: 'अलर्ट निस्तारित हुआ' },
    },
    escalate: {
      label: { en: 'Escalate', hi: 'निदेशालय को भेजें' },
      help: {
        en: 'Only the directorate can then resolve it.',
        hi: 'इसके बाद इसे केवल निदेशालय निस्तारित कर सकेगा।',
      },
      done: { en: 'Escalated to the directorate', hi: 'निदेशालय को भेज दिया' },
    },
    'block-vehicle': {
      label: { en: 'Block the vehicle', hi: 'वाहन पर रोक लगाएँ' },
      help: {
        en: 'No permit can be issued to it until an officer unblocks it.',
        hi: 'जब तक कोई अधिकारी रोक न हटाए, इस पर परमिट जारी नहीं होगा।',
      },
      done: { en: 'Vehicle blocked', hi: 'वाहन पर रोक लगा दी' },
    },
  },
  correctPlate: { en: 'Correct the plate', hi: 'नंबर सुधारें' },
  correctHelp: {
    en: 'The event is judged again, and alerts that no longer hold are resolved. The first reading is kept.',
    hi: 'घटना फिर से जाँची जाएगी और जो अलर्ट सही नहीं रहे वे निस्तारित हो जाएँगे। पहले पढ़ा गया नंबर दर्ज रहेगा।',
  },
  plate: { en: 'Number plate', hi: 'गाड़ी नंबर' },
  judgedClear: { en: 'Plate saved – no alert', hi: 'नंबर सहेजा – कोई अलर्ट नहीं' },
  judged: { en: 'Plate saved – {{kinds}}', hi: 'नंबर सहेजा – {{kinds}}' },
} satisfies Strings;
