import type { Phrases, Refusals } from './phrase';

export const siteRefusals = {
  site_number_taken: {
    status: 409,
    en: '{{number}} is already registered',
    hi: '{{number}} पहले से पंजीकृत है',
  },
  terms_decided: {
    status: 409,
    en: 'This request has already been decided',
    hi: 'इस अनुरोध पर निर्णय हो चुका है',
  },
  not_degrees: {
    status: 400,
    en: 'These coordinates are not in degrees. Convert them from UTM or metres to latitude and longitude',
    hi: 'ये निर्देशांक डिग्री में नहीं हैं। इन्हें UTM या मीटर से अक्षांश-देशांतर में बदलें',
  },
  coordinates_swapped: {
    status: 400,
    en: 'Latitude and longitude look swapped: {{position}} is outside India, but the other way round it is inside',
    hi: 'अक्षांश और देशांतर आपस में बदले लगते हैं: {{position}} भारत से बाहर है, पर उलटने पर भारत में आता है',
  },
  outside_india: {
    status: 400,
    en: '{{position}} is outside India',
    hi: '{{position}} भारत से बाहर है',
  },
  boundary_malformed: {
    status: 400,
    en: 'The boundary holds a position that is not a pair of numbers',
    hi: 'सीमा में कोई बिंदु दो संख्याओं के रूप में नहीं है',
  },
  boundary_few_points: {
    status: 400,
    en: 'A boundary needs at least 3 points',
    hi: 'सीमा के लिए कम से कम 3 बिंदु चाहिए',
  },
  boundary_many_points: {
    status: 400,
    en: 'A boundary takes at most {{limit}} points',
    hi: 'सीमा में अधिकतम {{limit}} बिंदु हो सकते हैं',
  },
  boundary_crosses_itself: {
    status: 400,
    en: 'The boundary crosses itself near {{position}}. List the pillars in order around the lease',
    hi: 'सीमा {{position}} के पास खुद को काटती है। खंभों को पट्टे के चारों ओर क्रम से लिखें',
  },
  boundary_intricate: {
    status: 400,
    en: 'The boundary is too intricate to be a lease. Simplify it',
    hi: 'यह सीमा पट्टे के लिए बहुत जटिल है। इसे सरल करें',
  },
  boundary_too_small: {
    status: 400,
    en: 'The boundary encloses {{size}} m², and must enclose at least {{limit}} m²',
    hi: 'सीमा में {{size}} वर्ग मीटर क्षेत्र है; कम से कम {{limit}} वर्ग मीटर चाहिए',
  },
  boundary_missing: {
    status: 400,
    en: 'The file holds no polygon, closed line or set of pillars',
    hi: 'फ़ाइल में कोई बहुभुज, बंद रेखा या खंभे नहीं मिले',
  },
  boundary_unreadable: {
    status: 400,
    en: 'This is not a KML, KMZ, GeoJSON or pillar file that can be read',
    hi: 'यह पढ़ने योग्य KML, KMZ, GeoJSON या खंभों की फ़ाइल नहीं है',
  },
  boundary_syntax: {
    status: 400,
    en: 'This {{format}} is cut short, or holds something that {{format}} does not allow, such as a note above it. Export it again',
    hi: 'यह {{format}} अधूरी है, या इसमें कुछ ऐसा है जो {{format}} में मान्य नहीं, जैसे ऊपर लिखी कोई टिप्पणी। इसे फिर से एक्सपोर्ट करें',
  },
  boundary_file_large: {
    status: 413,
    en: 'The file holds far more than a boundary. Save the lease outline alone',
    hi: 'फ़ाइल में सीमा के अलावा बहुत कुछ है। केवल पट्टे की सीमा सहेजें',
  },
  pillar_unreadable: {
    status: 400,
    en: 'Line {{line}} is not a latitude and a longitude: {{text}}',
    hi: 'पंक्ति {{line}} में अक्षांश और देशांतर नहीं मिले: {{text}}',
  },
  bad_plate: {
    status: 400,
    en: 'This is not an Indian registration number, such as UP 32 AB 1234',
    hi: 'यह भारतीय वाहन नंबर नहीं है, जैसे UP 32 AB 1234',
  },
  plate_taken: {
    status: 409,
    en: '{{plate, plate}} is already registered. If it is yours, show its RC to an officer',
    hi: '{{plate, plate}} पहले से पंजीकृत है। यह आपका है तो अधिकारी को इसकी RC दिखाएँ',
  },
  not_a_transporter: {
    status: 409,
    en: 'A vehicle can be moved only to an active transporter',
    hi: 'वाहन केवल सक्रिय ट्रांसपोर्टर के नाम किया जा सकता है',
  },
  already_the_owner: {
    status: 409,
    en: 'The vehicle already belongs to this transporter',
    hi: 'वाहन पहले से इसी ट्रांसपोर्टर के नाम है',
  },
} as const satisfies Refusals;

export const sitePhrases = {
  'audit.site_added': {
    en: 'Added a lease or stockyard',
    hi: 'पट्टा या भंडारण स्थल जोड़ा',
  },
  'audit.site_changed': {
    en: "Asked to change a site's terms",
    hi: 'स्थल की शर्तें बदलने का अनुरोध किया',
  },
  'audit.site_approved': {
    en: "Approved a site's terms",
    hi: 'स्थल की शर्तें स्वीकृत कीं',
  },
  'audit.site_rejected': {
    en: "Refused a site's terms",
    hi: 'स्थल की शर्तें अस्वीकार कीं',
  },
  'audit.vehicle_added': { en: 'Added a vehicle', hi: 'वाहन जोड़ा' },
  'audit.vehicle_changed': {
    en: 'Changed a vehicle',
    hi: 'वाहन का विवरण बदला',
  },
  'audit.vehicle_checked': {
    en: "Checked a vehicle's RC",
    hi: 'वाहन की RC जाँची',
  },
  'audit.vehicle_blocked': { en: 'Blocked a vehicle', hi: 'वाहन पर रोक लगाई' },
  'audit.vehicle_unblocked': {
    en: 'Unblocked a vehicle',
    hi: 'वाहन से रोक हटाई',
  },
  'audit.vehicle_moved': {
    en: 'Moved a vehicle to its owner',
    hi: 'वाहन उसके मालिक के नाम किया',
  },
} as const satisfies Phrases;
