import type { HintKind } from '../enums';
import type { Phrase, Phrases } from './phrase';

export const evidencePhrases = {
  'evidence.no_permit': {
    en: 'Passed the gate on {{at, moment}} with no permit issued to this plate.',
    hi: '{{at, moment}} को गेट से निकला, पर इस नंबर पर कोई परमिट जारी नहीं था।',
  },
  'evidence.cancelled': {
    en: 'Passed the gate on {{at, moment}}, after its last permit was cancelled on {{since, moment}}.',
    hi: '{{at, moment}} को गेट से निकला, जबकि पिछला परमिट {{since, moment}} को रद्द हो चुका था।',
  },
  'evidence.ended': {
    en: 'Passed the gate on {{at, moment}} with no permit; its last one ended on {{since, moment}}.',
    hi: '{{at, moment}} को बिना परमिट गेट से निकला; पिछला परमिट {{since, moment}} को समाप्त हो चुका था।',
  },
  'evidence.expired': {
    en: 'Passed the gate on {{at, moment}}, after its permit ran out on {{until, moment}}.',
    hi: '{{at, moment}} को गेट से निकला, जबकि परमिट की वैधता {{until, moment}} को खत्म हो चुकी थी।',
  },
  'evidence.overload': {
    en: 'Weighed {{measured}} t on a permit for {{permitted}} t; the limit is {{limit}} t.',
    hi: '{{permitted}} टन के परमिट पर {{measured}} टन भार मिला; सीमा {{limit}} टन है।',
  },
  'evidence.overload_gross': {
    en: 'Gross less tare is {{measured}} t on a permit for {{permitted}} t; the limit, allowing for the scale, is {{limit}} t.',
    hi: '{{permitted}} टन के परमिट पर खाली वज़न घटाकर {{measured}} टन भार निकला; काँटे की छूट सहित सीमा {{limit}} टन है।',
  },
  'evidence.route': {
    en: "Seen {{measured}} km from its permit's route; the limit is {{limit}} km.",
    hi: 'परमिट के मार्ग से {{measured}} किमी दूर दिखा; सीमा {{limit}} किमी है।',
  },
  'evidence.outside_lease': {
    en: 'Loaded {{measured}} m outside the nearest lease; the limit is {{limit}} m.',
    hi: 'सबसे पास के पट्टे से {{measured}} मीटर बाहर लदान हुआ; सीमा {{limit}} मीटर है।',
  },
  'evidence.outside_yard': {
    en: 'Loaded outside every lease and {{measured}} m from its stockyard; the limit is {{limit}} m.',
    hi: 'लदान सभी पट्टों से बाहर और अपने भंडार स्थल से {{measured}} मीटर दूर हुआ; सीमा {{limit}} मीटर है।',
  },
  'evidence.no_lease': {
    en: 'Loaded at a time when no lease was in force.',
    hi: 'लदान के समय कोई भी पट्टा लागू नहीं था।',
  },
  'evidence.reuse': {
    en: 'Passed this gate loaded {{measured}} times on one permit, from {{first, moment}} to {{last, moment}}; a permit covers one trip.',
    hi: 'एक ही परमिट पर {{first, moment}} से {{last, moment}} तक इस गेट से {{measured}} बार लदा हुआ निकला; परमिट एक ही फेरे के लिए है।',
  },
  'evidence.reuse_unweighed': {
    en: 'Passed this gate {{measured}} times on one permit, from {{first, moment}} to {{last, moment}}; one trip and its return make {{limit}}.',
    hi: 'एक ही परमिट पर {{first, moment}} से {{last, moment}} तक इस गेट से {{measured}} बार निकला; एक फेरे में आना-जाना मिलाकर {{limit}} बार होता है।',
  },
  'evidence.cancelled_after_use': {
    en: 'Passed the gate on {{at, moment}}, and its issuer then cancelled the permit on {{cancelled, moment}}.',
    hi: '{{at, moment}} को गेट से निकला, और उसके बाद जारीकर्ता ने {{cancelled, moment}} को परमिट रद्द कर दिया।',
  },
  'evidence.cloned': {
    en: 'The same plate was seen {{km}} km away within {{minutes}} min, which is {{measured}} km/h; the limit is {{limit}} km/h.',
    hi: 'यही नंबर {{minutes}} मिनट के भीतर {{km}} किमी दूर भी दिखा, यानी {{measured}} किमी/घंटा; सीमा {{limit}} किमी/घंटा है।',
  },
} satisfies Phrases;

export const hintPhrases = {
  'hint.near_plate': {
    en: 'This plate is unregistered, and one character from {{plate, plate}}, which had a live permit.',
    hi: 'यह नंबर पंजीकृत नहीं है और {{plate, plate}} से केवल एक अक्षर अलग है, जिसका परमिट चालू था।',
  },
  'hint.photo_differs': {
    en: 'The photo reads as {{plate, plate}}.',
    hi: 'फ़ोटो में नंबर {{plate, plate}} पढ़ा गया है।',
  },
  'hint.empty_return': {
    en: 'It was not weighed, and its permit ended on {{since, moment}}, so this may be the empty return.',
    hi: 'वज़न नहीं हुआ और परमिट {{since, moment}} को समाप्त हुआ था, इसलिए यह खाली वापसी हो सकती है।',
  },
  'hint.desilting': {
    en: 'An approved desilting permission names this plate for that day.',
    hi: 'उस दिन के लिए गाद हटाने की स्वीकृत अनुमति में यह नंबर दर्ज है।',
  },
} satisfies Record<`hint.${HintKind}`, Phrase>;
