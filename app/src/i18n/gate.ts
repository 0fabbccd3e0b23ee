import type { Strings } from './strings';

export const gate = {
  tagline: {
    en: 'Transit permits, checkpoints and the mineral market',
    hi: 'परिवहन परमिट, चेकपोस्ट और खनिज बाज़ार',
  },
  signIn: { en: 'Sign in', hi: 'साइन इन करें' },
  signUp: { en: 'Create account', hi: 'खाता बनाएँ' },
  haveAccount: { en: 'I have an account', hi: 'मेरा खाता है' },
  newHere: { en: 'I am new', hi: 'नया खाता' },
  password: { en: 'Password', hi: 'पासवर्ड' },
  newPassword: { en: 'New password', hi: 'नया पासवर्ड' },
  forgot: { en: 'Forgot password?', hi: 'पासवर्ड भूल गए?' },
  signOut: { en: 'Sign out', hi: 'साइन आउट करें' },
  signOutWarning: {
    en: 'Drafts and permits saved on this device will be removed.',
    hi: 'इस डिवाइस पर सहेजे गए अधूरे फ़ॉर्म और परमिट हट जाएँगे।',
  },
  demo: { en: 'Demo: sign in as', hi: 'डेमो: इस रूप में साइन इन करें' },
  server: {
    label: { en: 'Server address', hi: 'सर्वर का पता' },
    unset: { en: 'Not set – tap to enter it', hi: 'तय नहीं – भरने के लिए दबाएँ' },
    hint: {
      en: 'The directorate gives you this address.',
      hi: 'यह पता निदेशालय से मिलता है।',
    },
    invalid: {
      en: 'Enter an address, such as https://permits.example.org',
      hi: 'पता लिखें, जैसे https://permits.example.org',
    },
  },
  reset: {
    title: { en: 'Reset password', hi: 'पासवर्ड रीसेट' },
    help: {
      en: 'Ask for a one-time code. Citizens, farmers and transporters get it from their district officer; others from the directorate.',
      hi: 'एक बार चलने वाला कोड माँगें। नागरिक, किसान और ट्रांसपोर्टर को यह ज़िला खान अधिकारी से मिलता है, बाकी सबको निदेशालय से।',
    },
    code: { en: 'Reset code', hi: 'रीसेट कोड' },
    submit: { en: 'Save and sign in', hi: 'सहेजें और साइन इन करें' },
  },
  setUp: {
    title: { en: 'Set-up', hi: 'सेट-अप' },
    help: {
      en: 'This server is new. Create its first admin, with the set-up code that it printed when it started.',
      hi: 'यह सर्वर नया है। शुरू होते समय इसने जो सेट-अप कोड दिखाया था, उससे पहला प्रशासक बनाएँ।',
    },
    code: { en: 'Set-up code', hi: 'सेट-अप कोड' },
    submit: { en: 'Create admin', hi: 'प्रशासक बनाएँ' },
  },
  registration: { en: 'Registration', hi: 'पंजीकरण' },
  awaiting: { en: 'Awaiting approval', hi: 'स्वीकृति की प्रतीक्षा' },
  awaitingHelp: {
    en: 'The directorate is checking your documents. The app opens by itself once they are approved.',
    hi: 'निदेशालय आपके दस्तावेज़ जाँच रहा है। स्वीकृति मिलते ही ऐप अपने आप खुल जाएगा।',
  },
  refused: { en: 'Registration refused', hi: 'पंजीकरण अस्वीकृत हुआ' },
  refusedHelp: {
    en: 'Correct what the directorate asks for, and send it again.',
    hi: 'निदेशालय ने जो कमी बताई है उसे सुधारकर दोबारा भेजें।',
  },
  sendAgain: { en: 'Correct and send again', hi: 'सुधारकर दोबारा भेजें' },
  account: { en: 'Account', hi: 'खाता' },
  suspended: { en: 'Account suspended', hi: 'खाता निलंबित है' },
  suspendedHelp: {
    en: 'Contact the directorate to have it reinstated.',
    hi: 'खाता बहाल कराने के लिए निदेशालय से संपर्क करें।',
  },
} satisfies Strings;
