import type { Strings } from './strings';

export const issue = {
  title: { en: 'Issue permit', hi: 'परमिट जारी करें' },
  short: { en: 'Issue', hi: 'जारी करें' },
  another: { en: 'Issue another', hi: 'अगला परमिट' },
  replacesDraft: {
    en: 'You began a permit for another truck and did not issue it. This one will take its place.',
    hi: 'आपने दूसरी गाड़ी का परमिट भरना शुरू किया था पर जारी नहीं किया। यह उसकी जगह ले लेगा।',
  },
  replaceDraft: { en: 'Replace the draft', hi: 'अधूरा फ़ॉर्म हटाएँ' },
  noSource: {
    en: 'Permits need an approved lease or stockyard that has not run out. Add or renew one first.',
    hi: 'परमिट के लिए स्वीकृत और चालू पट्टा या भंडारण स्थल चाहिए। पहले उसे जोड़ें या उसका नवीनीकरण कराएँ।',
  },
  noStock: { en: 'No stock to issue from', hi: 'जारी करने के लिए स्टॉक नहीं है' },
  limits: {
    stock: { en: 'In stock', hi: 'स्टॉक' },
    cap: { en: 'Cap left', hi: 'बची सीमा' },
    capacity: { en: 'Truck limit', hi: 'वाहन क्षमता' },
  },
  exceeds: {
    stock: { en: 'Exceeds available stock', hi: 'उपलब्ध स्टॉक से अधिक है' },
    capacity: {
      en: "Exceeds the vehicle's capacity",
      hi: 'वाहन की क्षमता से अधिक है',
    },
    cap: {
      en: "Exceeds the lease's annual cap",
      hi: 'पट्टे की वार्षिक सीमा से अधिक है',
    },
  },
  leaves: { en: 'Leaves {{tonnes}} in stock', hi: 'स्टॉक में {{tonnes}} बचेगा' },
  carries: { en: 'Carries up to {{tonnes}}', hi: 'क्षमता {{tonnes}}' },
  pickVehicle: {
    en: 'Choose the vehicle, or type its whole plate',
    hi: 'गाड़ी चुनें, या उसका पूरा नंबर लिखें',
  },
  noVehicle: {
    en: 'No vehicle matches. Its owner must register it first.',
    hi: 'ऐसी कोई गाड़ी नहीं मिली। पहले उसके मालिक को उसे पंजीकृत करना होगा।',
  },
  notCarriers: {
    en: "No vehicle of this order's transporter matches",
    hi: 'इस ऑर्डर के ट्रांसपोर्टर की ऐसी कोई गाड़ी नहीं मिली',
  },
  moreVehicles: {
    en: 'More vehicles match – keep typing',
    hi: 'और भी गाड़ियाँ हैं – आगे लिखें',
  },
  blocked: { en: 'Blocked', hi: 'रोक है' },
  busy: { en: 'On a trip', hi: 'यात्रा पर' },
  empty: { en: 'The truck is here and empty', hi: 'गाड़ी यहाँ है और खाली है' },
  emptyHint: {
    en: 'This ends its live permit, and your name goes on that record.',
    hi: 'इससे उसका चालू परमिट समाप्त होगा, और उसमें आपका नाम दर्ज होगा।',
  },
  validity: { en: 'Validity', hi: 'वैधता' },
  hours: { en: 'hours', hi: 'घंटे' },
  proposed: {
    en: '{{hours}} h is proposed for {{km}} km',
    hi: '{{km}} किमी के लिए {{hours}} घंटे सुझाए गए हैं',
  },
  findReceiver: { en: 'Name or mobile number', hi: 'नाम या मोबाइल नंबर' },
  noReceiver: { en: 'No receiver', hi: 'कोई प्राप्तकर्ता नहीं' },
  receiverHint: {
    en: 'A lessee, stockist or department that will confirm the load. Most buyers need none.',
    hi: 'वह पट्टाधारक, भंडारणकर्ता या विभाग जो माल मिलने की पुष्टि करेगा। आम ख़रीदार के लिए ज़रूरी नहीं।',
  },
  address: { en: 'Delivery address', hi: 'डिलीवरी का पता' },
  otherPassNo: { en: "That state's pass number", hi: 'उस राज्य का पास नंबर' },
  loadingHint: {
    en: 'Left blank, it is your lease or stockyard.',
    hi: 'खाली छोड़ने पर आपका पट्टा या भंडारण स्थल माना जाएगा।',
  },
  resetLoading: { en: 'Use my own site', hi: 'अपना स्थल ही रखें' },
  unanswered: {
    en: 'No answer came, so the permit for {{plate}} may exist. Change nothing and issue again: it is never issued twice.',
    hi: 'जवाब नहीं आया, इसलिए हो सकता है {{plate}} का परमिट बन गया हो। बिना कुछ बदले फिर जारी करें: परमिट दो बार नहीं बनेगा।',
  },
} satisfies Strings;
