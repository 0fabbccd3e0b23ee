import type { Phrases, Refusals } from './phrase';

export const permitRefusals = {
  source_not_usable: {
    status: 409,
    en: 'Choose one of your own approved leases or stockyards',
    hi: 'अपना कोई स्वीकृत पट्टा या भंडारण स्थल चुनें',
  },
  source_wrong_kind: {
    status: 409,
    en: 'An eMM11 comes from a lease, and an eFormC or ISTP from a stockyard',
    hi: 'eMM11 पट्टे से, और eFormC या ISTP भंडारण स्थल से जारी होता है',
  },
  source_ended: {
    status: 409,
    en: '{{number}} ran out on {{day, day}}. Apply to renew it',
    hi: '{{number}} की अवधि {{day, day}} को समाप्त हो गई। नवीनीकरण के लिए आवेदन करें',
  },
  source_wrong_mineral: {
    status: 409,
    en: 'This lease is for {{mineral, mineral}} only',
    hi: 'यह पट्टा केवल {{mineral, mineral}} के लिए है',
  },
  validity_out_of_range: {
    status: 400,
    en: 'The validity must be from {{min}} to {{max}} hours',
    hi: 'वैधता {{min}} से {{max}} घंटे के बीच होनी चाहिए',
  },
  other_state_needs_istp: {
    status: 400,
    en: "Only an ISTP names another state or that state's pass",
    hi: 'दूसरा राज्य या उसका पास केवल ISTP में दिया जा सकता है',
  },
  vehicle_ambiguous: {
    status: 400,
    en: 'vehicleId and vehicleRegNo name different vehicles',
    hi: 'vehicleId और vehicleRegNo अलग-अलग वाहनों के हैं',
  },
  vehicle_not_registered: {
    status: 409,
    en: 'This vehicle is not registered. Its owner must register it first',
    hi: 'यह वाहन पंजीकृत नहीं है। पहले इसके मालिक को इसे पंजीकृत करना होगा',
  },
  carrier_not_active: {
    status: 409,
    en: "This vehicle's owner is not an active transporter",
    hi: 'इस वाहन का मालिक सक्रिय ट्रांसपोर्टर नहीं है',
  },
  vehicle_blocked: {
    status: 409,
    en: 'An officer has blocked this vehicle',
    hi: 'इस वाहन पर अधिकारी ने रोक लगाई है',
  },
  exceeds_capacity: {
    status: 409,
    en: "Exceeds the vehicle's capacity of {{kg, tonnes}}",
    hi: 'वाहन की क्षमता {{kg, tonnes}} से अधिक है',
  },
  exceeds_cap: {
    status: 409,
    en: "Exceeds the lease's annual cap: {{kg, tonnes}} left this year",
    hi: 'पट्टे की वार्षिक सीमा से अधिक है: इस वर्ष {{kg, tonnes}} बाकी है',
  },
  vehicle_busy: {
    status: 409,
    en: 'This vehicle already has a live permit, until {{until, moment}}',
    hi: 'इस वाहन पर {{until, moment}} तक एक परमिट पहले से चालू है',
  },
  trip_too_recent: {
    status: 409,
    en: 'This vehicle cannot have finished its last trip before {{from, moment}}',
    hi: 'इस वाहन की पिछली यात्रा {{from, moment}} से पहले पूरी नहीं हो सकती',
  },
  receiver_not_allowed: {
    status: 409,
    en: 'The receiver must be an active lessee, stockist or department other than you',
    hi: 'प्राप्तकर्ता आपके अलावा कोई सक्रिय पट्टाधारक, भंडारणकर्ता या विभाग होना चाहिए',
  },
  only_issuer_cancels: {
    status: 403,
    en: 'Only the issuer can cancel a permit',
    hi: 'परमिट केवल जारीकर्ता रद्द कर सकता है',
  },
  only_receiver_confirms: {
    status: 403,
    en: 'Only the named receiver can confirm a delivery',
    hi: 'डिलीवरी की पुष्टि केवल नामित प्राप्तकर्ता कर सकता है',
  },
  only_carrier_unloads: {
    status: 403,
    en: "Only the vehicle's owner can mark this trip unloaded, or the issuer when no receiver is named",
    hi: 'गाड़ी खाली होना केवल वाहन मालिक दर्ज कर सकता है, या प्राप्तकर्ता न होने पर जारीकर्ता',
  },
  only_source_officer_voids: {
    status: 403,
    en: "Only an officer of the source's district or the directorate can void a permit",
    hi: 'परमिट केवल स्रोत जिले या निदेशालय का अधिकारी निरस्त कर सकता है',
  },
  permit_cancelled: {
    status: 409,
    en: 'This permit is already cancelled',
    hi: 'यह परमिट पहले ही रद्द हो चुका है',
  },
  permit_delivered: {
    status: 409,
    en: 'This permit is already delivered',
    hi: 'इस परमिट की डिलीवरी पहले ही हो चुकी है',
  },
  permit_unloaded: {
    status: 409,
    en: 'This trip is already marked unloaded',
    hi: 'यह गाड़ी पहले ही खाली दर्ज हो चुकी है',
  },
  permit_expired: {
    status: 409,
    en: 'This permit has expired',
    hi: 'इस परमिट की वैधता समाप्त हो चुकी है',
  },
  permit_scanned: {
    status: 409,
    en: 'This permit has been scanned, so it cannot be cancelled. An officer can void it',
    hi: 'यह परमिट स्कैन हो चुका है, इसलिए रद्द नहीं हो सकता। अधिकारी इसे निरस्त कर सकता है',
  },
  exceeds_permit: {
    status: 409,
    en: 'The permit is for {{kg, tonnes}}; no more can be received on it',
    hi: 'परमिट {{kg, tonnes}} का है; इससे अधिक प्राप्ति दर्ज नहीं हो सकती',
  },
  verify_needs_one: {
    status: 400,
    en: 'Give a QR, a permit number or a plate: just one of them',
    hi: 'QR, परमिट संख्या या वाहन नंबर में से कोई एक ही दें',
  },
  verify_plate_officers_only: {
    status: 403,
    en: 'Only officers can verify by plate',
    hi: 'वाहन नंबर से जाँच केवल अधिकारी कर सकते हैं',
  },
} as const satisfies Refusals;

export const permitPhrases = {
  'audit.permit_issued': { en: 'Issued a permit', hi: 'परमिट जारी किया' },
  'audit.permit_cancelled': { en: 'Cancelled a permit', hi: 'परमिट रद्द किया' },
  'audit.permit_delivered': {
    en: 'Confirmed a delivery',
    hi: 'डिलीवरी की पुष्टि की',
  },
  'audit.permit_unloaded': {
    en: 'Marked a trip unloaded',
    hi: 'गाड़ी खाली दर्ज की',
  },
  'audit.permit_voided': { en: 'Voided a permit', hi: 'परमिट निरस्त किया' },

  'trip.issued': { en: 'Issued by {{name}}', hi: '{{name}} ने जारी किया' },
  'trip.gate': {
    en: 'Passed {{gate}}, {{district, district}}',
    hi: '{{gate}}, {{district, district}} से गुज़रा',
  },
  'trip.checked': {
    en: 'Checked by an officer of {{district, district}}',
    hi: '{{district, district}} के अधिकारी ने जाँचा',
  },
  'trip.checked_by_directorate': {
    en: 'Checked by a directorate officer',
    hi: 'निदेशालय के अधिकारी ने जाँचा',
  },
  'trip.reused': {
    en: 'A gate saw this permit on a second trip',
    hi: 'एक गेट पर यह परमिट दूसरी यात्रा में दिखा',
  },
  'trip.unloaded': {
    en: 'Marked unloaded by {{name}}, {{as, phrase}}',
    hi: '{{name}} ({{as, phrase}}) ने गाड़ी खाली दर्ज की',
  },
  'trip.delivered': {
    en: '{{name}} confirmed {{kg, tonnes}} received',
    hi: '{{name}} ने {{kg, tonnes}} मिलने की पुष्टि की',
  },
  'trip.delivered_late': {
    en: '{{name}} confirmed {{kg, tonnes}} received, late: after the permit expired',
    hi: '{{name}} ने {{kg, tonnes}} मिलने की पुष्टि देर से, वैधता समाप्त होने के बाद की',
  },
  'trip.cancelled': {
    en: 'Cancelled by its issuer',
    hi: 'जारीकर्ता ने रद्द किया',
  },
  'trip.voided': {
    en: 'Voided by an officer: {{reason}}',
    hi: 'अधिकारी ने निरस्त किया: {{reason}}',
  },
  'trip.expired': { en: 'Validity ran out', hi: 'वैधता समाप्त हुई' },
  'unloader.carrier': { en: "the vehicle's owner", hi: 'वाहन मालिक' },
  'unloader.issuer': { en: 'the issuer', hi: 'जारीकर्ता' },
  'unloader.next_issuer': { en: 'the next issuer', hi: 'अगला जारीकर्ता' },

  'verdict.not_genuine': {
    en: 'This QR is not genuine: it was not signed by this system',
    hi: 'यह QR असली नहीं है: इसे इस प्रणाली ने जारी नहीं किया',
  },
  'verdict.not_found': {
    en: 'No such permit was found',
    hi: 'ऐसा कोई परमिट नहीं मिला',
  },
  'verdict.no_permit_on_plate': {
    en: 'No permit has been issued on {{plate, plate}}',
    hi: '{{plate, plate}} पर कोई परमिट जारी नहीं हुआ है',
  },
  'verdict.valid': {
    en: 'Valid until {{until, moment}}',
    hi: '{{until, moment}} तक वैध',
  },
  'verdict.dated': {
    en: '{{what}} ({{at, moment}})',
    hi: '{{what}} ({{at, moment}})',
  },
  'warning.rc_unchecked': {
    en: 'RC unchecked: no officer has checked this vehicle’s details',
    hi: 'RC की जाँच बाकी: इस वाहन का विवरण किसी अधिकारी ने नहीं जाँचा',
  },
  'warning.vehicle_blocked': {
    en: 'This vehicle is blocked',
    hi: 'इस वाहन पर रोक है',
  },
  'warning.issuer_suspended': {
    en: 'The issuer is suspended',
    hi: 'जारीकर्ता निलंबित है',
  },
} as const satisfies Phrases;
