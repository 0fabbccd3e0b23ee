import type { Strings } from './strings';

export const vehicles = {
  title: { en: 'Vehicles', hi: 'वाहन' },
  mine: { en: 'My vehicles', hi: 'मेरे वाहन' },
  add: { en: 'Add vehicle', hi: 'वाहन जोड़ें' },
  edit: { en: 'Edit vehicle', hi: 'वाहन का विवरण बदलें' },
  editHelp: {
    en: 'A change works at once, but shows as “RC unchecked” until an officer checks it.',
    hi: 'बदलाव तुरंत लागू होगा, पर अधिकारी की जाँच तक “RC की जाँच बाकी” दिखेगा।',
  },
  empty: { en: 'No vehicles yet – add one', hi: 'अभी कोई वाहन नहीं – एक जोड़ें' },
  search: { en: 'Any part of the plate', hi: 'नंबर का कोई भी हिस्सा' },
  plate: { en: 'Registration number', hi: 'पंजीकरण संख्या' },
  class: { en: 'Vehicle class', hi: 'वाहन की श्रेणी' },
  capacity: { en: 'Capacity', hi: 'भार क्षमता' },
  capacityHint: {
    en: 'The load alone: the RC’s gross weight less its unladen weight.',
    hi: 'केवल माल का भार: RC के सकल भार में से खाली भार घटाकर।',
  },
  tare: { en: 'Unladen weight', hi: 'खाली भार' },
  rc: { en: 'Vehicle RC', hi: 'वाहन की RC' },
  noRc: {
    en: 'No photo of the RC was added.',
    hi: 'RC की कोई फ़ोटो नहीं जोड़ी गई।',
  },
  owner: { en: 'Owner', hi: 'मालिक' },
  classes: {
    tractor_trolley: { en: 'Tractor trolley', hi: 'ट्रैक्टर ट्रॉली' },
    light_truck: { en: 'Light truck', hi: 'छोटा ट्रक' },
    truck: { en: 'Truck', hi: 'ट्रक' },
    tipper: { en: 'Tipper', hi: 'टिपर' },
    trailer: { en: 'Trailer', hi: 'ट्रेलर' },
  },
  states: {
    checked: { en: 'RC checked', hi: 'RC जाँची गई' },
    unchecked: { en: 'RC unchecked', hi: 'RC की जाँच बाकी' },
    blocked: { en: 'Blocked', hi: 'रोक लगी है' },
  },
  uncheckedHelp: {
    en: 'It can carry permits now. Verdicts say “RC unchecked” until an officer compares it with the RC.',
    hi: 'इस पर परमिट जारी हो सकते हैं। अधिकारी के RC से मिलान करने तक सत्यापन में “RC की जाँच बाकी” दिखेगा।',
  },
  check: { en: 'Mark RC checked', hi: 'RC की जाँच दर्ज करें' },
  checkHelp: {
    en: 'Confirm that the class, capacity and unladen weight match the RC. Gates then use that unladen weight.',
    hi: 'पुष्टि करें कि श्रेणी, भार क्षमता और खाली भार RC से मिलते हैं। इसके बाद गेटों पर यही खाली भार माना जाएगा।',
  },
  block: { en: 'Block', hi: 'रोक लगाएँ' },
  blockHelp: {
    en: 'No new permit can be issued on it. Its owner sees your reason.',
    hi: 'इस पर नया परमिट जारी नहीं होगा। मालिक को आपका लिखा कारण दिखेगा।',
  },
  unblock: { en: 'Unblock', hi: 'रोक हटाएँ' },
  unblockHelp: {
    en: 'Permits can be issued on it again.',
    hi: 'इस पर फिर से परमिट जारी हो सकेंगे।',
  },
  move: { en: 'Move to its true owner', hi: 'असली मालिक को सौंपें' },
  trueOwner: { en: 'True owner', hi: 'असली मालिक' },
  moveHelp: {
    en: 'The vehicle and its permits pass to the transporter you choose.',
    hi: 'वाहन और उसके परमिट आपके चुने हुए ट्रांसपोर्टर को मिल जाएँगे।',
  },
  moveConfirm: { en: 'Move to {{name}}', hi: '{{name}} को सौंपें' },
} satisfies Strings;
