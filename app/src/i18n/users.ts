import type { Strings } from './strings';

export const users = {
  register: {
    title: { en: 'Role registration', hi: 'भूमिका पंजीकरण' },
    role: { en: 'I am a', hi: 'मेरी भूमिका' },
    mobile: {
      en: 'Your account’s mobile number is {{mobile}}.',
      hi: 'आपके खाते का मोबाइल नंबर {{mobile}} है।',
    },
    submit: { en: 'Register', hi: 'पंजीकरण करें' },
    reviewed: {
      en: 'The directorate checks these details before you can start.',
      hi: 'शुरू करने से पहले निदेशालय इन विवरणों की जाँच करेगा।',
    },
    letterNumber: { en: 'Letter number', hi: 'पत्र संख्या' },
    roles: {
      citizen: {
        en: 'Buy minerals, or report illegal mining',
        hi: 'खनिज खरीदें या अवैध खनन की शिकायत करें',
      },
      farmer: {
        en: 'Also ask to desilt your field',
        hi: 'खेत से गाद हटाने की अनुमति भी माँगें',
      },
      department: { en: 'Place bulk orders', hi: 'थोक ऑर्डर दें' },
      lessee: {
        en: 'Hold a lease, and issue eMM11',
        hi: 'पट्टे से eMM11 जारी करें',
      },
      stockist: {
        en: 'Hold a stockyard, and issue eFormC and ISTP',
        hi: 'भंडारण स्थल से eFormC और ISTP जारी करें',
      },
      transporter: {
        en: 'Carry minerals in your vehicles',
        hi: 'अपने वाहनों से खनिज ढोएँ',
      },
    },
  },
  documents: {
    title: { en: 'Documents', hi: 'दस्तावेज़' },
    verified: { en: 'Verified', hi: 'सत्यापित' },
    unverified: { en: 'Not verified', hi: 'असत्यापित' },
    noPhoto: { en: 'No photo was added', hi: 'कोई फ़ोटो नहीं जोड़ी गई' },
    kinds: {
      lease: { en: 'Lease deed', hi: 'पट्टा विलेख' },
      stockist_licence: { en: 'Stockist licence', hi: 'भंडारण लाइसेंस' },
      vehicle_rc: { en: 'Vehicle RC', hi: 'वाहन की RC' },
      authority_letter: { en: 'Authority letter', hi: 'प्राधिकार पत्र' },
      identity: { en: 'Identity proof', hi: 'पहचान पत्र' },
      other: { en: 'Other document', hi: 'अन्य दस्तावेज़' },
    },
  },
  title: { en: 'Users', hi: 'उपयोगकर्ता' },
  one: { en: 'User', hi: 'उपयोगकर्ता' },
  search: { en: 'Name or mobile number', hi: 'नाम या मोबाइल नंबर' },
  states: {
    active: { en: 'Active', hi: 'सक्रिय' },
    pending: { en: 'Pending', hi: 'लंबित' },
    suspended: { en: 'Suspended', hi: 'निलंबित' },
    refused: { en: 'Refused', hi: 'अस्वीकृत' },
    unregistered: { en: 'No role yet', hi: 'अभी भूमिका नहीं' },
  },
  manage: { en: 'Manage', hi: 'प्रबंधन' },
  approve: { en: 'Approve', hi: 'स्वीकृत करें' },
  approveHelp: {
    en: 'This verifies the documents, and approves the lease, stockyard or vehicle in the registration.',
    hi: 'इससे दस्तावेज़ सत्यापित होंगे और पंजीकरण में दिया पट्टा, भंडारण स्थल या वाहन स्वीकृत होगा।',
  },
  reject: { en: 'Refuse', hi: 'अस्वीकार करें' },
  rejectHelp: {
    en: 'The applicant sees your reason, and can send it again.',
    hi: 'आवेदक को आपका लिखा कारण दिखेगा और वे इसे दोबारा भेज सकेंगे।',
  },
  suspend: { en: 'Suspend', hi: 'निलंबित करें' },
  suspendHelp: {
    en: 'From now on they can only see your reason, and sign out.',
    hi: 'अब से वे केवल आपका लिखा कारण देख सकेंगे और साइन आउट कर सकेंगे।',
  },
  reinstate: { en: 'Reinstate', hi: 'बहाल करें' },
  reinstateHelp: {
    en: 'They can use their account again at once. A registration not yet approved goes back to Approvals.',
    hi: 'वे तुरंत अपना खाता फिर से चला सकेंगे। जो पंजीकरण अभी स्वीकृत नहीं है, वह फिर स्वीकृति की प्रतीक्षा में रहेगा।',
  },
  role: { en: 'Grant a role', hi: 'भूमिका दें' },
  roleHelp: {
    en: 'It replaces the present role at once.',
    hi: 'यह तुरंत मौजूदा भूमिका की जगह ले लेगी।',
  },
  reset_code: { en: 'Issue reset code', hi: 'रीसेट कोड जारी करें' },
  reset_codeHelp: {
    en: 'Whoever holds the code can take over the account, so first check who is asking.',
    hi: 'जिसके पास कोड होगा वह खाता अपने हाथ में ले सकता है, इसलिए पहले माँगने वाले की पहचान जाँच लें।',
  },
  code: { en: 'Reset code', hi: 'रीसेट कोड' },
  codeHelp: {
    en: 'It works once, until {{at}}, from the Sign-in screen. It is not shown again.',
    hi: 'यह साइन इन स्क्रीन से {{at}} तक एक बार चलेगा। यह दोबारा नहीं दिखेगा।',
  },
  stock: { en: 'Stock ledger', hi: 'स्टॉक बही' },
  adjustStock: { en: 'Adjust stock', hi: 'स्टॉक समायोजित करें' },
  approvals: {
    title: { en: 'Approvals', hi: 'स्वीकृतियाँ' },
    registrations: { en: 'Registrations', hi: 'पंजीकरण' },
    sites: { en: 'Site requests', hi: 'स्थल अनुरोध' },
    empty: {
      en: 'Nothing is waiting for approval',
      hi: 'स्वीकृति के लिए कुछ लंबित नहीं है',
    },
    newSite: { en: 'New', hi: 'नया' },
    change: { en: 'Change', hi: 'बदलाव' },
    siteHelp: {
      en: 'These terms come into force at once.',
      hi: 'ये शर्तें तुरंत लागू हो जाएँगी।',
    },
  },
  audit: {
    title: { en: 'Audit trail', hi: 'ऑडिट रिकॉर्ड' },
    officers: { en: 'Officers', hi: 'अधिकारी' },
    everyone: { en: 'Everyone', hi: 'सभी' },
    acts: { en: 'Acts by this officer', hi: 'इस अधिकारी की कार्रवाइयाँ' },
    by: { en: 'By {{name}}', hi: '{{name}} द्वारा' },
    empty: { en: 'Nothing is recorded yet', hi: 'अभी कुछ दर्ज नहीं है' },
  },
} satisfies Strings;
