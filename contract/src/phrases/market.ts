import type { Phrases, Refusals } from './phrase';

export const marketRefusals = {
  offer_unavailable: {
    status: 409,
    en: 'This offer is no longer on sale',
    hi: 'यह ऑफ़र अब बिक्री पर नहीं है',
  },
  exceeds_available: {
    status: 409,
    en: 'Only {{kg, tonnes}} is available on this offer',
    hi: 'इस ऑफ़र में केवल {{kg, tonnes}} उपलब्ध है',
  },
  price_changed: {
    status: 409,
    en: 'The price is now {{paise, rupees}} a tonne. Check the amount and order again',
    hi: 'भाव अब {{paise, rupees}} प्रति टन है। राशि देखकर फिर ऑर्डर करें',
  },
  order_too_small: {
    status: 400,
    en: 'An order must come to at least {{paise, rupees}}',
    hi: 'ऑर्डर कम से कम {{paise, rupees}} का होना चाहिए',
  },
  order_not_paid: {
    status: 409,
    en: 'This order has not been paid for',
    hi: 'इस ऑर्डर का भुगतान नहीं हुआ है',
  },
  order_paid: {
    status: 409,
    en: 'This order is already paid for',
    hi: 'इस ऑर्डर का भुगतान हो चुका है',
  },
  order_accepted: {
    status: 409,
    en: 'This order is already accepted',
    hi: 'यह ऑर्डर पहले ही स्वीकार हो चुका है',
  },
  order_not_accepted: {
    status: 409,
    en: 'The seller has not accepted this order yet',
    hi: 'विक्रेता ने अभी यह ऑर्डर स्वीकार नहीं किया है',
  },
  order_cancelled: {
    status: 409,
    en: 'This order was cancelled',
    hi: 'यह ऑर्डर रद्द हो चुका है',
  },
  order_closed: {
    status: 409,
    en: 'This order is closed',
    hi: 'यह ऑर्डर बंद हो चुका है',
  },
  order_all_dispatched: {
    status: 409,
    en: 'All of this order has been dispatched',
    hi: 'इस ऑर्डर का पूरा माल भेजा जा चुका है',
  },
  order_too_soon_to_close: {
    status: 409,
    en: 'The seller has accepted. You can close the order after {{days}} days with no dispatch',
    hi: 'विक्रेता ऑर्डर स्वीकार कर चुका है। {{days}} दिन तक माल न भेजा जाए तो आप इसे बंद कर सकते हैं',
  },
  order_not_yours: {
    status: 404,
    en: 'This is not one of your orders',
    hi: 'यह आपका ऑर्डर नहीं है',
  },
  order_needs_transporter: {
    status: 409,
    en: 'No transporter has taken this order yet',
    hi: 'अभी किसी ट्रांसपोर्टर ने यह ऑर्डर नहीं लिया है',
  },
  order_wrong_vehicle: {
    status: 409,
    en: "Choose a vehicle of this order's transporter",
    hi: 'इस ऑर्डर के ट्रांसपोर्टर का ही वाहन चुनें',
  },
  order_wrong_mineral: {
    status: 409,
    en: 'This order is for {{mineral, mineral}}',
    hi: 'यह ऑर्डर {{mineral, mineral}} का है',
  },
  order_wrong_receiver: {
    status: 409,
    en: "An order's permit goes to its buyer",
    hi: 'ऑर्डर के परमिट का प्राप्तकर्ता उसका ख़रीदार ही होता है',
  },
  exceeds_order: {
    status: 409,
    en: 'Only {{kg, tonnes}} of this order is left to dispatch',
    hi: 'इस ऑर्डर में केवल {{kg, tonnes}} भेजना बाकी है',
  },
  job_taken: {
    status: 409,
    en: 'This job is no longer open',
    hi: 'यह काम अब उपलब्ध नहीं है',
  },
  job_under_way: {
    status: 409,
    en: 'A load has been dispatched, so this job cannot be released',
    hi: 'माल भेजा जा चुका है, इसलिए यह काम छोड़ा नहीं जा सकता',
  },
  payment_failed: {
    status: 402,
    en: 'Payment not completed',
    hi: 'भुगतान पूरा नहीं हुआ',
  },
  payments_not_configured: {
    status: 409,
    en: 'No payment service is configured, so orders cannot be paid for yet',
    hi: 'कोई भुगतान सेवा जुड़ी नहीं है, इसलिए अभी ऑर्डर का भुगतान नहीं हो सकता',
  },
  payment_service_down: {
    status: 503,
    en: 'The payment service is not answering. Nothing was charged – try again',
    hi: 'भुगतान सेवा जवाब नहीं दे रही। कोई पैसा नहीं कटा – फिर कोशिश करें',
  },
  bad_signature: {
    status: 401,
    en: "This is not signed with the payment service's secret",
    hi: 'इस पर भुगतान सेवा के हस्ताक्षर नहीं हैं',
  },
} satisfies Refusals;

export const marketPhrases = {
  'audit.offer_created': { en: 'Made an offer', hi: 'ऑफ़र बनाया' },
  'audit.offer_changed': { en: 'Changed an offer', hi: 'ऑफ़र बदला' },
  'audit.order_placed': { en: 'Placed an order', hi: 'ऑर्डर दिया' },
  'audit.order_accepted': { en: 'Accepted an order', hi: 'ऑर्डर स्वीकार किया' },
  'audit.order_cancelled': {
    en: 'Cancelled or closed an order',
    hi: 'ऑर्डर रद्द या बंद किया',
  },
  'audit.order_lapsed': {
    en: 'Cancelled an order that was not accepted in time',
    hi: 'समय पर स्वीकार न हुआ ऑर्डर रद्द किया',
  },
  'audit.payment_reported': {
    en: 'Recorded the result of a payment',
    hi: 'भुगतान का परिणाम दर्ज किया',
  },
  'audit.job_taken': { en: 'Took a delivery job', hi: 'ढुलाई का काम लिया' },
  'audit.job_released': {
    en: 'Released a delivery job',
    hi: 'ढुलाई का काम छोड़ा',
  },
  'order.placed': { en: 'Ordered by {{name}}', hi: '{{name}} ने ऑर्डर दिया' },
  'order.payment_failed': {
    en: 'Payment not completed',
    hi: 'भुगतान पूरा नहीं हुआ',
  },
  'order.paid': {
    en: 'Payment of {{paise, rupees}} confirmed',
    hi: '{{paise, rupees}} के भुगतान की पुष्टि हुई',
  },
  'order.wrong_amount': {
    en: 'A payment came for the wrong amount',
    hi: 'ग़लत राशि का भुगतान आया',
  },
  'order.paid_again': { en: 'A second payment came', hi: 'दूसरी बार भुगतान आया' },
  'order.paid_late': {
    en: 'A payment came after the order was cancelled',
    hi: 'ऑर्डर रद्द होने के बाद भुगतान आया',
  },
  'order.sold_out': {
    en: 'Cancelled: the offer ran out before the payment came',
    hi: 'रद्द: भुगतान आने से पहले ऑफ़र का माल ख़त्म हो गया',
  },
  'order.accepted': {
    en: 'Accepted by {{name}}',
    hi: '{{name}} ने स्वीकार किया',
  },
  'order.lapsed': {
    en: 'Cancelled: the seller did not accept within {{hours}} hours',
    hi: 'रद्द: विक्रेता ने {{hours}} घंटे में स्वीकार नहीं किया',
  },
  'order.cancelled': { en: 'Cancelled by {{name}}', hi: '{{name}} ने रद्द किया' },
  'order.declined': {
    en: 'Declined by {{name}}',
    hi: '{{name}} ने अस्वीकार किया',
  },
  'order.closed': { en: 'Closed by {{name}}', hi: '{{name}} ने बंद किया' },
  'order.reason': { en: 'Reason: {{reason}}', hi: 'कारण: {{reason}}' },
  'order.assigned': {
    en: '{{name}} took the delivery job',
    hi: '{{name}} ने ढुलाई का काम लिया',
  },
  'order.released': {
    en: '{{name}} released the delivery job',
    hi: '{{name}} ने ढुलाई का काम छोड़ा',
  },
  'order.dispatched': {
    en: '{{kg, tonnes}} dispatched on {{number}}',
    hi: '{{number}} पर {{kg, tonnes}} माल भेजा गया',
  },
  'order.load_cancelled': {
    en: '{{number}} was cancelled',
    hi: '{{number}} रद्द हुआ',
  },
  'order.delivered': {
    en: '{{kg, tonnes}} received on {{number}}',
    hi: '{{number}} पर {{kg, tonnes}} माल मिला',
  },
  'order.refunded': {
    en: 'Refund of {{paise, rupees}} started',
    hi: '{{paise, rupees}} की वापसी शुरू हुई',
  },
} satisfies Phrases;
