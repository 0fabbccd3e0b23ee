import type { Phrases, Refusals } from './phrase';

export const accountRefusals = {
  bad_mobile: {
    status: 400,
    en: 'Enter a 10-digit Indian mobile number',
    hi: '10 अंकों का भारतीय मोबाइल नंबर डालें',
  },
  mobile_taken: {
    status: 409,
    en: 'This mobile number already has an account. Sign in instead',
    hi: 'इस मोबाइल नंबर का खाता पहले से है। साइन इन करें',
  },
  password_too_short: {
    status: 400,
    en: 'A password needs at least {{limit}} characters',
    hi: 'पासवर्ड में कम से कम {{limit}} अक्षर चाहिए',
  },
  wrong_credentials: {
    status: 401,
    en: 'Wrong mobile number or password',
    hi: 'मोबाइल नंबर या पासवर्ड गलत है',
  },
  wrong_password: {
    status: 403,
    en: 'That is not your current password',
    hi: 'यह आपका मौजूदा पासवर्ड नहीं है',
  },
  wrong_setup_code: {
    status: 403,
    en: 'That is not the set-up code that the server printed',
    hi: 'यह सर्वर का दिखाया सेट-अप कोड नहीं है',
  },
  wrong_reset_code: {
    status: 403,
    en: 'This code is wrong, used or out of date',
    hi: 'यह कोड गलत है, इस्तेमाल हो चुका है या पुराना है',
  },
  too_many_guesses: {
    status: 429,
    en: 'Too many wrong tries. Try again in {{minutes}} minutes',
    hi: 'बहुत बार गलत कोशिश हुई। {{minutes}} मिनट बाद फिर कोशिश करें',
  },
  already_set_up: {
    status: 409,
    en: 'This server already has its admin',
    hi: 'इस सर्वर का प्रशासक पहले से बना है',
  },
  already_registered: {
    status: 409,
    en: 'You have already registered a role',
    hi: 'आप भूमिका का पंजीकरण पहले ही कर चुके हैं',
  },
  changed_since_seen: {
    status: 409,
    en: 'The details have changed since you opened them. Go through them again.',
    hi: 'आपके खोलने के बाद विवरण बदल गया है। इसे फिर से जाँचें।',
  },
  not_awaiting: {
    status: 409,
    en: 'This user has no registration awaiting a decision',
    hi: 'इस उपयोगकर्ता का कोई पंजीकरण निर्णय की प्रतीक्षा में नहीं है',
  },
  already_suspended: {
    status: 409,
    en: 'This user is already suspended',
    hi: 'यह उपयोगकर्ता पहले से निलंबित है',
  },
  not_on_yourself: {
    status: 409,
    en: 'You cannot do this to your own account',
    hi: 'यह काम आप अपने ही खाते पर नहीं कर सकते',
  },
  last_admin: {
    status: 409,
    en: 'The last admin cannot be removed',
    hi: 'आखिरी प्रशासक को हटाया नहीं जा सकता',
  },
  file_missing: {
    status: 400,
    en: 'Send the file as a multipart part named {{field}}',
    hi: 'फ़ाइल को {{field}} नाम के multipart भाग में भेजें',
  },
  file_type: {
    status: 415,
    en: 'Send a JPEG, PNG or WebP photo, or a PDF',
    hi: 'JPEG, PNG या WebP फ़ोटो, या PDF भेजें',
  },
  photo_type: {
    status: 415,
    en: 'Send a JPEG, PNG or WebP photo',
    hi: 'JPEG, PNG या WebP फ़ोटो भेजें',
  },
  photo_damaged: {
    status: 400,
    en: 'The photo is damaged or incomplete. Send it again, or take another.',
    hi: 'फ़ोटो ख़राब या अधूरी है। इसे फिर से भेजें, या दूसरी फ़ोटो लें।',
  },
  photo_too_large: {
    status: 413,
    en: 'The photo is over {{limit}} megapixels',
    hi: 'फ़ोटो {{limit}} मेगापिक्सेल से बड़ी है',
  },
  file_not_yours: {
    status: 400,
    en: 'Attach only files that you uploaded',
    hi: 'केवल अपनी अपलोड की हुई फ़ाइलें ही जोड़ें',
  },
  too_many_files: {
    status: 429,
    en: 'You can upload {{limit}} files a day',
    hi: 'आप एक दिन में {{limit}} फ़ाइलें अपलोड कर सकते हैं',
  },
  file_not_saved: {
    status: 503,
    en: 'The file could not be saved just now – try again',
    hi: 'फ़ाइल अभी सहेजी नहीं जा सकी – फिर कोशिश करें',
  },
} as const satisfies Refusals;

export const accountPhrases = {
  'audit.set_up': { en: 'Set up the first admin', hi: 'पहला प्रशासक बनाया' },
  'audit.signed_up': { en: 'Made an account', hi: 'खाता बनाया' },
  'audit.signed_in': { en: 'Signed in', hi: 'साइन इन किया' },
  'audit.signed_out': { en: 'Signed out', hi: 'साइन आउट किया' },
  'audit.password_reset': {
    en: 'Reset a password with a code',
    hi: 'कोड से पासवर्ड बदला',
  },
  'audit.password_changed': {
    en: 'Changed their password',
    hi: 'अपना पासवर्ड बदला',
  },
  'audit.profile_changed': {
    en: 'Changed their profile',
    hi: 'अपनी प्रोफ़ाइल बदली',
  },
  'audit.registered': { en: 'Registered a role', hi: 'भूमिका का पंजीकरण किया' },
  'audit.user_approved': {
    en: 'Approved or reinstated a user',
    hi: 'उपयोगकर्ता को स्वीकृत या बहाल किया',
  },
  'audit.user_rejected': {
    en: 'Refused a registration',
    hi: 'पंजीकरण अस्वीकार किया',
  },
  'audit.user_suspended': {
    en: 'Suspended a user',
    hi: 'उपयोगकर्ता को निलंबित किया',
  },
  'audit.role_granted': { en: 'Granted a role', hi: 'भूमिका दी' },
  'audit.reset_code_issued': {
    en: 'Issued a reset code',
    hi: 'रीसेट कोड जारी किया',
  },
  'audit.file_uploaded': { en: 'Uploaded a file', hi: 'फ़ाइल अपलोड की' },
} as const satisfies Phrases;
