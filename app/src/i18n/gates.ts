import type { Strings } from './strings';

export const gates = {
  title: { en: 'Gates', hi: 'चेक गेट' },
  add: { en: 'Add a gate', hi: 'गेट जोड़ें' },
  empty: { en: 'No gates yet – add one', hi: 'अभी कोई गेट नहीं – एक जोड़ें' },
  noneRetired: {
    en: 'No gate has been retired',
    hi: 'कोई गेट बंद नहीं किया गया है',
  },
  showRetired: { en: 'Retired gates', hi: 'बंद किए गए गेट' },
  summary: { en: 'Gate status', hi: 'गेटों की स्थिति' },
  marks: {
    working: { en: 'Working', hi: 'चालू' },
    waiting: { en: 'New', hi: 'नया' },
    silent: { en: 'Silent', hi: 'संपर्क नहीं' },
    wrongClock: { en: 'Wrong clock', hi: 'घड़ी गलत' },
    retired: { en: 'Retired', hi: 'बंद' },
  },
  advice: {
    silent: {
      en: 'Nothing has come from this gate for hours. Check its power and connection.',
      hi: 'इस गेट से कई घंटों से कुछ नहीं आया। इसकी बिजली और कनेक्शन जाँचें।',
    },
    wrongClock: {
      en: 'Its clock is ahead, so its events are judged by when they arrive. Have it set right.',
      hi: 'इसकी घड़ी आगे है, इसलिए घटनाएँ पहुँचने के समय से जाँची जा रही हैं। घड़ी ठीक कराएँ।',
    },
  },
  lastHeard: { en: 'Last heard {{at}}', hi: 'आख़िरी संपर्क {{at}}' },
  neverHeard: { en: 'Not heard yet', hi: 'अभी संपर्क नहीं हुआ' },
  name: { en: 'Gate name', hi: 'गेट का नाम' },
  location: { en: 'Location', hi: 'स्थान' },
  locationHint: {
    en: 'Distances from a route are measured from here, so mark the gate itself.',
    hi: 'मार्ग से दूरी यहीं से नापी जाती है, इसलिए गेट की सही जगह चुनें।',
  },
  added: { en: 'Added', hi: 'कब जोड़ा' },
  rotate: { en: 'Replace the key', hi: 'कुंजी बदलें' },
  rotateHelp: {
    en: 'The old key stops working at once. The gate can send nothing until it is given the new one.',
    hi: 'पुरानी कुंजी तुरंत बंद हो जाएगी। नई कुंजी डालने तक गेट कुछ नहीं भेज सकेगा।',
  },
  retire: { en: 'Retire', hi: 'गेट बंद करें' },
  retireHelp: {
    en: 'Its key stops working for good. Its events and alerts are kept.',
    hi: 'इसकी कुंजी हमेशा के लिए बंद हो जाएगी। इसकी घटनाएँ और अलर्ट बने रहेंगे।',
  },
  key: {
    title: { en: 'Gate key', hi: 'गेट की कुंजी' },
    once: {
      en: 'This key is shown only now. Give it to whoever sets up the gate, and to nobody else.',
      hi: 'यह कुंजी केवल अभी दिखेगी। इसे सिर्फ़ गेट लगाने वाले को दें, किसी और को नहीं।',
    },
    address: { en: 'Send events to', hi: 'घटनाएँ इस पते पर भेजें' },
    copy: { en: 'Copy the key', hi: 'कुंजी कॉपी करें' },
    copied: { en: 'Key copied', hi: 'कुंजी कॉपी हो गई' },
    saved: { en: 'I have saved it', hi: 'मैंने सहेज ली है' },
  },

  needsPlate: {
    title: { en: 'Needs a plate', hi: 'नंबर भरना बाकी' },
    waiting: {
      en: 'Photos that need a plate: {{value}}',
      hi: 'फ़ोटो जिनका नंबर भरना बाकी है: {{value}}',
    },
    help: {
      en: 'A photo waits here when its plate could not be read for sure. It is judged once you type the plate.',
      hi: 'जिन फ़ोटो में नंबर पक्का नहीं पढ़ा जाता, वे यहाँ आती हैं। आपके नंबर लिखते ही इनकी जाँच होगी।',
    },
    empty: {
      en: 'No photo is waiting for a plate',
      hi: 'किसी फ़ोटो का नंबर भरना बाकी नहीं है',
    },
    guess: { en: 'AI guess: {{plate}}', hi: 'AI का अनुमान: {{plate}}' },
    dismiss: { en: 'No plate shows', hi: 'नंबर नहीं दिखता' },
    dismissHelp: {
      en: 'The photo leaves this list, and raises no alert.',
      hi: 'फ़ोटो इस सूची से हट जाएगी और इससे कोई अलर्ट नहीं बनेगा।',
    },
  },

  demo: {
    title: { en: 'Send a gate event', hi: 'गेट की घटना भेजें' },
    help: {
      en: 'For the demo: act as a gate that has just seen a truck. The real rules judge it.',
      hi: 'डेमो के लिए: ऐसे गेट की तरह सूचना भेजें जिसने अभी ट्रक देखा हो। जाँच असली नियमों से होगी।',
    },
    weight: { en: 'Net weight', hi: 'माल का वज़न' },
    send: { en: 'Send', hi: 'भेजें' },
    clear: {
      en: 'The event was stored, and raised no new alert',
      hi: 'घटना दर्ज हुई, कोई नया अलर्ट नहीं बना',
    },
  },
} satisfies Strings;
