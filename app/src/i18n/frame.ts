import type { Strings } from './strings';

export const frame = {
  allClear: {
    en: 'Nothing needs your attention',
    hi: 'अभी कोई काम बाकी नहीं है',
  },
  profile: { en: 'Profile and settings', hi: 'प्रोफ़ाइल और सेटिंग' },
  role: { en: 'Role', hi: 'भूमिका' },
  language: { en: 'Language', hi: 'भाषा' },
  changeName: { en: 'Change name', hi: 'नाम बदलें' },
  changePassword: { en: 'Change password', hi: 'पासवर्ड बदलें' },
  currentPassword: { en: 'Current password', hi: 'मौजूदा पासवर्ड' },
  passwordHelp: {
    en: 'Your other devices will be signed out.',
    hi: 'आपके दूसरे डिवाइस साइन आउट हो जाएँगे।',
  },
  passwordChanged: { en: 'Password changed', hi: 'पासवर्ड बदल गया' },
  notices: {
    title: { en: 'Alert notifications', hi: 'अलर्ट की सूचनाएँ' },
    help: {
      en: 'Which alerts are announced as they happen. The dashboard always lists them all.',
      hi: 'किन अलर्ट की सूचना तुरंत मिले। डैशबोर्ड पर सभी अलर्ट हमेशा दिखते हैं।',
    },
    all: { en: 'All', hi: 'सभी' },
    high: { en: 'High only', hi: 'सिर्फ़ गंभीर' },
    none: { en: 'None', hi: 'कोई नहीं' },
  },
} satisfies Strings;
