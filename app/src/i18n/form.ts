import type { Strings } from './strings';

export const form = {
  optional: { en: 'Optional', hi: 'वैकल्पिक' },
  choose: { en: 'Choose', hi: 'चुनें' },
  none: { en: 'None', hi: 'कोई नहीं' },
  required: { en: 'This is required', hi: 'यह भरना ज़रूरी है' },
  checkFields: {
    en: 'Check the marked fields',
    hi: 'लाल निशान वाली जानकारी ठीक करें',
  },
  number: {
    en: 'Enter a number, such as 20 or 12.5',
    hi: 'संख्या लिखें, जैसे 20 या 12.5',
  },
  positive: { en: 'Must be more than 0', hi: '0 से अधिक होना चाहिए' },
  atLeast: { en: 'Must be at least {{min}}', hi: '{{min}} से कम नहीं हो सकता' },
  atMost: { en: 'Must be at most {{max}}', hi: '{{max}} से अधिक नहीं हो सकता' },
  whole: { en: 'Enter a whole number', hi: 'बिना दशमलव की संख्या लिखें' },
  decimals: {
    en: 'Use at most {{places}} decimal places',
    hi: 'दशमलव के बाद अधिकतम {{places}} अंक लिखें',
  },
  dayPattern: { en: 'DD/MM/YYYY', hi: 'दिन/माह/वर्ष' },
  day: {
    en: 'Enter a date, such as 31/03/2030',
    hi: 'तारीख़ लिखें, जैसे 31/03/2030',
  },
  days: {
    date: { en: 'Date', hi: 'तारीख़' },
    today: { en: 'Today', hi: 'आज' },
    yesterday: { en: 'Yesterday', hi: 'कल' },
    week: { en: 'Last 7 days', hi: 'पिछले 7 दिन' },
    month: { en: 'Last 30 days', hi: 'पिछले 30 दिन' },
    from: { en: 'From', hi: 'कब से' },
    to: { en: 'To', hi: 'कब तक' },
    backwards: {
      en: 'This is before the first day',
      hi: 'यह शुरू की तारीख़ से पहले है',
    },
  },
  plate: {
    en: 'Enter a number plate, such as UP 32 AB 1234',
    hi: 'गाड़ी नंबर लिखें, जैसे UP 32 AB 1234',
  },
  mobile: {
    en: 'Enter a 10-digit mobile number',
    hi: '10 अंकों का मोबाइल नंबर लिखें',
  },
  passwordLength: {
    en: 'Use at least {{min}} characters',
    hi: 'कम से कम {{min}} अक्षर रखें',
  },
  reveal: { en: 'Show what I typed', hi: 'लिखा हुआ दिखाएँ' },
  conceal: { en: 'Hide what I typed', hi: 'लिखा हुआ छिपाएँ' },
  draftRestored: {
    en: 'Your unsent draft is back',
    hi: 'आपका अधूरा फ़ॉर्म वापस आ गया',
  },
  startOver: { en: 'Start over', hi: 'नए सिरे से भरें' },
} satisfies Strings;
