import type { Phrases, Refusals } from './phrase';

export const stockRefusals = {
  exceeds_stock: {
    status: 409,
    en: 'Exceeds available stock',
    hi: 'उपलब्ध स्टॉक से अधिक है',
  },
  quantity_not_positive: {
    status: 400,
    en: 'The quantity must be more than 0',
    hi: 'मात्रा 0 से अधिक होनी चाहिए',
  },
  adjustment_is_zero: {
    status: 400,
    en: 'An adjustment cannot be 0',
    hi: 'समायोजन 0 नहीं हो सकता',
  },
  opening_not_first: {
    status: 409,
    en: 'An opening stock can only be the first entry, and {{mineral, mineral}} already has one',
    hi: 'प्रारंभिक स्टॉक केवल पहली प्रविष्टि हो सकती है, और {{mineral, mineral}} की प्रविष्टि पहले से है',
  },
  receipt_needs_permit: {
    status: 409,
    en: 'Mineral from another party must come with its permit. Only the mineral of your own approved, current lease can be added without one',
    hi: 'दूसरे पक्ष से आया खनिज उसके परमिट से ही दर्ज होगा। बिना परमिट केवल आपके अपने स्वीकृत, चालू पट्टे का खनिज जुड़ सकता है',
  },
  receipt_wrong_mineral: {
    status: 409,
    en: 'That permit is for {{mineral, mineral}}',
    hi: 'वह परमिट {{mineral, mineral}} का है',
  },
  permit_needs_receipt: {
    status: 400,
    en: 'Only a receipt can name a permit',
    hi: 'परमिट केवल प्राप्ति के साथ दिया जा सकता है',
  },
  adjust_down_only: {
    status: 403,
    en: 'You can only adjust your stock downwards. The directorate can add to it',
    hi: 'आप अपना स्टॉक केवल घटा सकते हैं। बढ़ाने का काम निदेशालय करता है',
  },
  owner_holds_no_stock: {
    status: 409,
    en: 'Only a lessee or a stockist holds stock',
    hi: 'स्टॉक केवल पट्टाधारक या भंडारणकर्ता के पास होता है',
  },
} as const satisfies Refusals;

export const stockPhrases = {
  'audit.stock_opening': {
    en: 'Declared an opening stock',
    hi: 'प्रारंभिक स्टॉक दर्ज किया',
  },
  'audit.stock_receipt': {
    en: 'Recorded a receipt of stock',
    hi: 'स्टॉक की प्राप्ति दर्ज की',
  },
  'audit.stock_adjustment': { en: 'Adjusted stock', hi: 'स्टॉक समायोजित किया' },
  'ledger.at': { en: 'Time (IST)', hi: 'समय (IST)' },
  'ledger.mineral': { en: 'Mineral', hi: 'खनिज' },
  'ledger.kind': { en: 'Movement', hi: 'प्रविष्टि' },
  'ledger.quantity': { en: 'Tonnes', hi: 'टन' },
  'ledger.balance': { en: 'Balance (tonnes)', hi: 'शेष (टन)' },
  'ledger.permit': { en: 'Permit', hi: 'परमिट' },
  'ledger.reason': { en: 'Reason', hi: 'कारण' },
  'ledger.opening': { en: 'Opening stock', hi: 'प्रारंभिक स्टॉक' },
  'ledger.receipt': { en: 'Receipt', hi: 'प्राप्ति' },
  'ledger.dispatch': { en: 'Dispatch', hi: 'निकासी' },
  'ledger.adjustment': { en: 'Adjustment', hi: 'समायोजन' },
} as const satisfies Phrases;
