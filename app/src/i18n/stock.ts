import type { Strings } from './strings';

export const stock = {
  title: { en: 'Stock ledger', hi: 'स्टॉक बही' },
  add: { en: 'Add stock', hi: 'स्टॉक जोड़ें' },
  entry: { en: 'Stock entry', hi: 'स्टॉक प्रविष्टि' },
  adjust: { en: 'Adjust stock', hi: 'स्टॉक समायोजन' },
  inStock: { en: 'In stock', hi: 'मौजूदा स्टॉक' },
  cap: { en: 'Annual cap {{cap}}', hi: 'वार्षिक सीमा {{cap}}' },
  capUsed: { en: 'Issued this year', hi: 'इस वर्ष जारी' },
  incoming: { en: 'Incoming loads', hi: 'आने वाला माल' },
  confirm: { en: 'Confirm', hi: 'पुष्टि करें' },
  movements: { en: 'Movements', hi: 'प्रविष्टियाँ' },
  csv: { en: 'Export CSV', hi: 'CSV डाउनलोड करें' },
  balance: { en: 'Balance {{tonnes}}', hi: 'शेष {{tonnes}}' },
  none: { en: 'No movements yet', hi: 'अभी कोई प्रविष्टि नहीं' },
  noneYet: {
    en: 'No stock yet – add your opening stock',
    hi: 'अभी स्टॉक नहीं – प्रारंभिक स्टॉक जोड़ें',
  },
  kind: { en: 'Entry', hi: 'प्रविष्टि' },
  kinds: {
    opening: { en: 'Opening stock', hi: 'प्रारंभिक स्टॉक' },
    receipt: { en: 'Receipt', hi: 'प्राप्ति' },
    dispatch: { en: 'Dispatch', hi: 'निकासी' },
    adjustment: { en: 'Adjustment', hi: 'समायोजन' },
    reversal: { en: 'Permit cancelled', hi: 'परमिट रद्द' },
  },
  moves: {
    opening: { en: 'Opening', hi: 'प्रारंभिक' },
    receipt: { en: 'Receipt', hi: 'प्राप्ति' },
    reduce: { en: 'Reduce', hi: 'घटाएँ' },
    increase: { en: 'Increase', hi: 'बढ़ाएँ' },
  },
  hints: {
    opening: {
      en: 'What you hold today. It is declared once for each mineral, and cannot be edited.',
      hi: 'जो आज आपके पास है। हर खनिज के लिए एक ही बार दर्ज होता है, और बदला नहीं जा सकता।',
    },
    receipt: {
      en: 'What you mined on your own lease. A load from someone else is added by confirming its permit.',
      hi: 'अपने पट्टे से निकाला गया खनिज। किसी और से आया माल उसके परमिट की पुष्टि से जुड़ता है।',
    },
    reduce: {
      en: 'For a loss or a wrong count. Only the directorate can add it back.',
      hi: 'नुकसान या गलत गिनती के लिए। इसे केवल निदेशालय वापस जोड़ सकता है।',
    },
    increase: {
      en: 'For a correction, or mineral from another state.',
      hi: 'सुधार के लिए, या दूसरे राज्य से आए खनिज के लिए।',
    },
  },
  byPermit: {
    en: "A stockyard's receipts come from permits. Confirm an incoming load to add it.",
    hi: 'भंडारण स्थल में माल परमिट से आता है। जोड़ने के लिए आने वाली खेप की पुष्टि करें।',
  },
  now: { en: '{{before}} in stock now', hi: 'अभी स्टॉक में {{before}} है' },
  change: {
    en: '{{before}} now, {{after}} after this',
    hi: 'अभी {{before}}, इसके बाद {{after}}',
  },
  saved: {
    en: '{{mineral}} in stock: {{tonnes}}',
    hi: '{{mineral}} का स्टॉक: {{tonnes}}',
  },
} satisfies Strings;
