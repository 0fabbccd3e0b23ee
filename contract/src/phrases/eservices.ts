import type { Phrases, Refusals } from './phrase';

export const eserviceRefusals = {
  service_not_offered: {
    status: 403,
    en: 'This service is not for your kind of account',
    hi: 'यह सेवा आपके प्रकार के खाते के लिए नहीं है',
  },
  place_outside_india: {
    status: 400,
    en: 'This place is outside India',
    hi: 'यह जगह भारत के बाहर है',
  },
  day_in_past: {
    status: 400,
    en: 'This date has already passed',
    hi: 'यह तारीख़ बीत चुकी है',
  },
  period_backwards: {
    status: 400,
    en: 'The last day is before the first',
    hi: 'आख़िरी दिन शुरू की तारीख़ से पहले नहीं हो सकता',
  },
  period_too_long: {
    status: 400,
    en: 'The period can be at most {{limit}} days',
    hi: 'अवधि अधिकतम {{limit}} दिन की हो सकती है',
  },
  not_a_plate: {
    status: 400,
    en: '“{{typed}}” is not a number plate',
    hi: '“{{typed}}” गाड़ी नंबर नहीं है',
  },
  nothing_to_renew: {
    status: 400,
    en: 'Choose one of your approved leases or stockyards',
    hi: 'अपना कोई स्वीकृत पट्टा या भंडारण स्थल चुनें',
  },
  renewal_not_later: {
    status: 400,
    en: 'The new end date must be after {{day, day}}',
    hi: 'नई अंतिम तारीख़ {{day, day}} के बाद की होनी चाहिए',
  },
  renewal_waiting: {
    status: 409,
    en: 'A renewal of this is already waiting for a decision',
    hi: 'इसके नवीनीकरण का एक आवेदन पहले से विचाराधीन है',
  },
  renewal_for_directorate: {
    status: 403,
    en: 'A licence renewal is decided by the directorate',
    hi: 'लाइसेंस नवीनीकरण पर निर्णय निदेशालय लेता है',
  },
  own_filing: {
    status: 403,
    en: 'Another officer must deal with what you sent yourself',
    hi: 'आपके अपने भेजे मामले को कोई दूसरा अधिकारी देखेगा',
  },
  remarks_needed: {
    status: 400,
    en: 'Write remarks for the applicant',
    hi: 'आवेदक के लिए टिप्पणी लिखें',
  },
  already_taken_up: {
    status: 409,
    en: 'An officer has already taken this up',
    hi: 'एक अधिकारी इस पर पहले ही काम शुरू कर चुके हैं',
  },
  application_decided: {
    status: 409,
    en: 'This application has already been decided',
    hi: 'इस आवेदन पर निर्णय हो चुका है',
  },
  complaint_closed: {
    status: 409,
    en: 'This complaint is already closed',
    hi: 'यह शिकायत बंद हो चुकी है',
  },
  same_district: {
    status: 400,
    en: 'It is already with this district',
    hi: 'यह पहले से इसी ज़िले के पास है',
  },
} as const satisfies Refusals;

export const eservicePhrases = {
  'filing.sent': {
    en: 'Sent to the officers of {{district, district}}',
    hi: '{{district, district}} के अधिकारियों को भेजा गया',
  },
  'filing.sent_to_directorate': {
    en: 'Sent for the directorate to decide',
    hi: 'निर्णय के लिए निदेशालय को भेजा गया',
  },
  'filing.transferred': {
    en: 'Passed on to {{district, district}}',
    hi: '{{district, district}} को सौंपी गई',
  },
  'filing.under_action': {
    en: 'An officer is acting on it',
    hi: 'अधिकारी कार्रवाई कर रहे हैं',
  },
  'filing.closed': { en: 'Closed', hi: 'बंद की गई' },
  'filing.under_review': {
    en: 'An officer is reviewing it',
    hi: 'अधिकारी जाँच कर रहे हैं',
  },
  'filing.approved': { en: 'Approved', hi: 'स्वीकृत' },
  'filing.rejected': { en: 'Rejected', hi: 'अस्वीकृत' },
  'audit.complaint_filed': { en: 'Filed a complaint', hi: 'शिकायत दर्ज की' },
  'audit.complaint_act': {
    en: 'Began action on a complaint',
    hi: 'शिकायत पर कार्रवाई शुरू की',
  },
  'audit.complaint_close': { en: 'Closed a complaint', hi: 'शिकायत बंद की' },
  'audit.complaint_transfer': {
    en: 'Passed a complaint to another district',
    hi: 'शिकायत दूसरे ज़िले को सौंपी',
  },
  'audit.application_submitted': {
    en: 'Submitted an application',
    hi: 'आवेदन जमा किया',
  },
  'audit.application_review': {
    en: 'Began reviewing an application',
    hi: 'आवेदन की जाँच शुरू की',
  },
  'audit.application_approve': {
    en: 'Approved an application',
    hi: 'आवेदन स्वीकृत किया',
  },
  'audit.application_reject': {
    en: 'Rejected an application',
    hi: 'आवेदन अस्वीकृत किया',
  },
} as const satisfies Phrases;
