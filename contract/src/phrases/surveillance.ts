import type { WatchReason } from '../enums';
import { evidencePhrases, hintPhrases } from './evidence';
import type { Phrase, Phrases, Refusals } from './phrase';

export const surveillanceRefusals = {
  bad_gate_key: {
    status: 401,
    en: 'This is not the key of a gate in service',
    hi: 'यह किसी चालू गेट की कुंजी नहीं है',
  },
  gate_retired: {
    status: 409,
    en: 'This gate has been retired',
    hi: 'यह गेट बंद किया जा चुका है',
  },
  gate_elsewhere: {
    status: 403,
    en: 'You can add a gate only in your own district',
    hi: 'आप केवल अपने ज़िले में गेट जोड़ सकते हैं',
  },
  event_needs_plate: {
    status: 400,
    en: 'An event needs a vehicleRegNo with letters or digits, or a photo',
    hi: 'इवेंट में गाड़ी का नंबर (vehicleRegNo) या फ़ोटो होना ज़रूरी है',
  },
  event_bad_time: {
    status: 400,
    en: 'capturedAt must be an ISO 8601 time, such as 2027-01-31T14:05:00+05:30',
    hi: 'capturedAt ISO 8601 समय होना चाहिए, जैसे 2027-01-31T14:05:00+05:30',
  },
  event_id_taken: {
    status: 409,
    en: 'This gate already used that id, for {{plate, plate}}',
    hi: 'यह गेट इस id को {{plate, plate}} के लिए इस्तेमाल कर चुका है',
  },
  event_not_a_plate: {
    status: 400,
    en: 'Type the whole plate, such as UP 32 AB 1234',
    hi: 'पूरा नंबर लिखें, जैसे UP 32 AB 1234',
  },
  event_not_waiting: {
    status: 409,
    en: 'This photo is not waiting for a plate',
    hi: 'यह फ़ोटो नंबर की प्रतीक्षा में नहीं है',
  },
  alert_acknowledged: {
    status: 409,
    en: '{{name}} has already acknowledged this alert',
    hi: '{{name}} इस अलर्ट का संज्ञान पहले ही ले चुके हैं',
  },
  alert_escalated: {
    status: 409,
    en: '{{name}} has already escalated this alert to the directorate',
    hi: '{{name}} यह अलर्ट पहले ही निदेशालय को भेज चुके हैं',
  },
  alert_resolved: {
    status: 409,
    en: '{{name}} has already resolved this alert',
    hi: '{{name}} इस अलर्ट का निस्तारण पहले ही कर चुके हैं',
  },
  alert_for_directorate: {
    status: 403,
    en: '{{name}} escalated this alert, so only the directorate can close it',
    hi: '{{name}} ने यह अलर्ट निदेशालय को भेजा है, इसलिए इसे निदेशालय ही बंद कर सकता है',
  },
  alert_vehicle_unregistered: {
    status: 409,
    en: 'This plate is not registered, so there is no vehicle to block',
    hi: 'यह नंबर पंजीकृत नहीं है, इसलिए इस पर रोक नहीं लग सकती',
  },
} as const satisfies Refusals;

const steps = {
  'alert.raised': {
    en: 'Raised at {{name}}',
    hi: '{{name}} पर अलर्ट बना',
  },
  'alert.acknowledged': {
    en: 'Acknowledged by {{name}}',
    hi: '{{name}} ने संज्ञान लिया',
  },
  'alert.escalated': {
    en: 'Escalated to the directorate by {{name}}',
    hi: '{{name}} ने निदेशालय को भेजा',
  },
  'alert.resolved': {
    en: 'Resolved by {{name}}',
    hi: '{{name}} ने निस्तारण किया',
  },
  'alert.plate_corrected': {
    en: '{{name}} corrected the plate to {{plate, plate}}',
    hi: '{{name}} ने नंबर सुधारकर {{plate, plate}} किया',
  },
  'alert.withdrawn': {
    en: 'No longer holds, since {{name}} corrected a plate to {{plate, plate}}',
    hi: '{{name}} ने नंबर सुधारकर {{plate, plate}} किया, इसलिए अब लागू नहीं',
  },
  'alert.vehicle_blocked': {
    en: '{{name}} blocked the vehicle',
    hi: '{{name}} ने गाड़ी पर रोक लगाई',
  },
  'alert.withdrawn_note': {
    en: 'The plate was corrected, and this alert no longer holds',
    hi: 'नंबर सुधारा गया, इसलिए यह अलर्ट अब लागू नहीं है',
  },
} satisfies Phrases;

const watchReasons = {
  'watch.repeated_alerts': {
    en: '{{times}} alerts with no innocent explanation',
    hi: '{{times}} अलर्ट, जिनका कोई सामान्य कारण नहीं दिखता',
  },
  'watch.cancellations': {
    en: 'Permits cancelled often, or long after issue: {{times}}',
    hi: 'बार-बार या जारी होने के बहुत बाद रद्द किए गए परमिट: {{times}}',
  },
  'watch.long_validity': {
    en: 'Permits valid far longer than the distance needs: {{times}}',
    hi: 'दूरी की ज़रूरत से कहीं लंबी वैधता वाले परमिट: {{times}}',
  },
  'watch.quick_trips': {
    en: 'Trips that ended too soon to have been driven: {{times}}',
    hi: 'इतनी जल्दी पूरे हुए फेरे, जितने में पहुँचना संभव नहीं: {{times}}',
  },
  'watch.issued_late': {
    en: 'Permits issued after the truck must already have left: {{times}}',
    hi: 'गाड़ी निकल जाने के बाद जारी हुए परमिट: {{times}}',
  },
  'watch.short_deliveries': {
    en: 'Deliveries well short of the permit: {{times}}',
    hi: 'परमिट से काफ़ी कम माल वाली डिलीवरी: {{times}}',
  },
  'watch.opening_stock': {
    en: 'Dispatches drawn mostly from a self-declared opening stock: {{times}}',
    hi: 'मुख्यतः स्व-घोषित प्रारंभिक स्टॉक से हुई निकासी: {{times}}',
  },
} satisfies Record<`watch.${WatchReason}`, Phrase>;

const acts = {
  'audit.gate_added': { en: 'Added a gate', hi: 'गेट जोड़ा' },
  'audit.gate_key_rotated': {
    en: "Replaced a gate's key",
    hi: 'गेट की कुंजी बदली',
  },
  'audit.gate_retired': { en: 'Retired a gate', hi: 'गेट बंद किया' },
  'audit.event_plate_set': {
    en: "Set a gate event's plate",
    hi: 'गेट की घटना का नंबर दर्ज किया',
  },
  'audit.event_dismissed': {
    en: 'Dismissed a photo with no plate',
    hi: 'बिना नंबर की फ़ोटो सूची से हटाई',
  },
  'audit.alert_acknowledge': {
    en: 'Acknowledged an alert',
    hi: 'अलर्ट का संज्ञान लिया',
  },
  'audit.alert_escalate': {
    en: 'Escalated an alert',
    hi: 'अलर्ट निदेशालय को भेजा',
  },
  'audit.alert_resolve': {
    en: 'Resolved an alert',
    hi: 'अलर्ट का निस्तारण किया',
  },
  'audit.alerts_resolved': {
    en: 'Resolved several alerts',
    hi: 'कई अलर्ट का निस्तारण किया',
  },
  'audit.alert_vehicle_blocked': {
    en: 'Blocked a vehicle from an alert',
    hi: 'अलर्ट से गाड़ी पर रोक लगाई',
  },
} satisfies Phrases;

export const surveillancePhrases = {
  ...evidencePhrases,
  ...hintPhrases,
  ...steps,
  ...watchReasons,
  ...acts,
};
