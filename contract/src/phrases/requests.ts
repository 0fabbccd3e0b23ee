import type { Refusals } from './phrase';

export const requestRefusals = {
  signed_out: {
    status: 401,
    en: 'Please sign in again',
    hi: 'कृपया फिर से साइन इन करें',
  },
  suspended: {
    status: 403,
    en: 'Your account is suspended',
    hi: 'आपका खाता निलंबित है',
  },
  awaiting_approval: {
    status: 403,
    en: 'Awaiting approval',
    hi: 'स्वीकृति की प्रतीक्षा है',
  },
  forbidden: {
    status: 403,
    en: 'Your account cannot do this',
    hi: 'आपके खाते से यह काम नहीं हो सकता',
  },
  not_found: { status: 404, en: 'Not found', hi: 'नहीं मिला' },
  bad_request: {
    status: 400,
    en: 'The request holds a value that cannot be read',
    hi: 'अनुरोध में कोई मान पढ़ा नहीं जा सका',
  },
  bad_json: {
    status: 400,
    en: 'The body is not valid JSON',
    hi: 'भेजा गया डेटा सही JSON नहीं है',
  },
  bad_content_type: {
    status: 415,
    en: 'Send JSON as application/json, and files as multipart/form-data',
    hi: 'JSON को application/json और फ़ाइल को multipart/form-data में भेजें',
  },
  bad_cursor: {
    status: 400,
    en: 'The cursor is not from this list',
    hi: 'यह cursor इस सूची का नहीं है',
  },
  too_large: {
    status: 413,
    en: 'Too large: the limit is {{limit}} MB',
    hi: 'आकार बहुत बड़ा है: सीमा {{limit}} MB है',
  },
  too_many_requests: {
    status: 429,
    en: 'Too many requests – wait a minute and try again',
    hi: 'बहुत अधिक अनुरोध – एक मिनट बाद फिर कोशिश करें',
  },
  idempotency_key_reused: {
    status: 409,
    en: 'This Idempotency-Key was already used for a different request',
    hi: 'यह Idempotency-Key किसी दूसरे अनुरोध में इस्तेमाल हो चुकी है',
  },
  unavailable: {
    status: 503,
    en: 'The service is unavailable for a moment – try again',
    hi: 'सेवा कुछ देर के लिए उपलब्ध नहीं है – फिर कोशिश करें',
  },
  server_fault: {
    status: 500,
    en: 'Something went wrong on the server – try again',
    hi: 'सर्वर पर कुछ गड़बड़ हुई – फिर कोशिश करें',
  },
  field_required: {
    status: 400,
    en: '{{field}} is required',
    hi: '{{field}} भरना ज़रूरी है',
  },
  field_invalid: {
    status: 400,
    en: '{{field}} is not in the expected form',
    hi: '{{field}} सही रूप में नहीं है',
  },
  field_wrong_type: {
    status: 400,
    en: '{{field}} must be of type {{type}}',
    hi: '{{field}} का प्रकार {{type}} होना चाहिए',
  },
  field_unknown: {
    status: 400,
    en: '{{field}} is not a name on our list',
    hi: '{{field}} हमारी सूची में नहीं है',
  },
  field_not_a_choice: {
    status: 400,
    en: '{{field}} must be one of: {{choices}}',
    hi: '{{field}} इनमें से एक होना चाहिए: {{choices}}',
  },
  field_too_short: {
    status: 400,
    en: '{{field}} needs at least {{limit}} characters',
    hi: '{{field}} में कम से कम {{limit}} अक्षर चाहिए',
  },
  field_too_long: {
    status: 400,
    en: '{{field}} takes at most {{limit}} characters',
    hi: '{{field}} में अधिकतम {{limit}} अक्षर हो सकते हैं',
  },
  field_too_few: {
    status: 400,
    en: '{{field}} needs at least {{limit}}',
    hi: '{{field}} कम से कम {{limit}} चाहिए',
  },
  field_too_many: {
    status: 400,
    en: '{{field}} takes at most {{limit}} items',
    hi: '{{field}} अधिकतम {{limit}} हो सकते हैं',
  },
  field_too_small: {
    status: 400,
    en: '{{field}} must be at least {{limit}}',
    hi: '{{field}} कम से कम {{limit}} होना चाहिए',
  },
  field_not_above: {
    status: 400,
    en: '{{field}} must be more than {{limit}}',
    hi: '{{field}} {{limit}} से अधिक होना चाहिए',
  },
  field_too_large: {
    status: 400,
    en: '{{field}} must be at most {{limit}}',
    hi: '{{field}} अधिकतम {{limit}} हो सकता है',
  },
  field_too_precise: {
    status: 400,
    en: '{{field}} takes at most {{limit}} decimal places',
    hi: '{{field}} में दशमलव के बाद अधिकतम {{limit}} अंक हो सकते हैं',
  },
} as const satisfies Refusals;
