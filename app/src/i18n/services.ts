import type { Strings } from './strings';

export const services = {
  title: { en: 'E-services', hi: 'ई-सेवाएँ' },
  apply: { en: 'Apply or report', hi: 'आवेदन या शिकायत करें' },
  track: { en: 'Track', hi: 'स्थिति देखें' },
  applications: { en: 'Applications', hi: 'आवेदन' },
  complaints: { en: 'Complaints', hi: 'शिकायतें' },
  openApplications: { en: 'Open applications', hi: 'लंबित आवेदन' },
  openComplaints: { en: 'Open complaints', hi: 'लंबित शिकायतें' },
  fileComplaint: { en: 'File a complaint', hi: 'शिकायत करें' },
  application: { en: 'Application', hi: 'आवेदन' },
  complaint: { en: 'Complaint', hi: 'शिकायत' },
  names: {
    complaint: { en: 'Report illegal mining', hi: 'अवैध खनन की शिकायत' },
    desilting: { en: 'Desilting permission', hi: 'गाद हटाने की अनुमति' },
    licence_renewal: { en: 'Licence renewal', hi: 'लाइसेंस नवीनीकरण' },
    lease_area_query: { en: 'Lease-area query', hi: 'पट्टा क्षेत्र की जानकारी' },
  },
  about: {
    complaint: {
      en: 'Only officers see who sent it',
      hi: 'भेजने वाले का नाम केवल अधिकारी देखते हैं',
    },
    desilting: {
      en: 'To clear sand or silt from your field',
      hi: 'अपने खेत से बालू या गाद हटाने के लिए',
    },
    licence_renewal: {
      en: 'To extend a lease or a stockyard licence',
      hi: 'पट्टे या भंडारण लाइसेंस की अवधि बढ़ाने के लिए',
    },
    lease_area_query: {
      en: 'Ask whether a place is leased, and to whom',
      hi: 'पूछें कि किसी जगह का पट्टा है या नहीं, और किसके नाम',
    },
  },
  states: {
    submitted: { en: 'Submitted', hi: 'जमा हुआ' },
    under_review: { en: 'Under review', hi: 'जाँच जारी' },
    approved: { en: 'Approved', hi: 'स्वीकृत' },
    rejected: { en: 'Rejected', hi: 'अस्वीकृत' },
    open: { en: 'Open', hi: 'दर्ज हुई' },
    under_action: { en: 'Under action', hi: 'कार्रवाई जारी' },
    closed: { en: 'Closed', hi: 'बंद' },
  },
  fields: {
    text: { en: 'What did you see?', hi: 'आपने क्या देखा?' },
    location: { en: 'Place', hi: 'जगह' },
    photos: { en: 'Photos', hi: 'फ़ोटो' },
    attachments: { en: 'Attachments', hi: 'संलग्नक' },
    village: { en: 'Village', hi: 'गाँव' },
    plotNo: { en: 'Plot (gata) number', hi: 'गाटा संख्या' },
    qtyTonnes: { en: 'Estimated quantity', hi: 'अनुमानित मात्रा' },
    fromDay: { en: 'First day', hi: 'पहला दिन' },
    toDay: { en: 'Last day', hi: 'आख़िरी दिन' },
    vehicles: { en: 'Vehicles', hi: 'वाहन' },
    siteId: { en: 'Lease or stockyard', hi: 'पट्टा या भंडारण स्थल' },
    formerValidTo: { en: 'End date when applied', hi: 'आवेदन के समय अंतिम तारीख़' },
    validTo: { en: 'New end date', hi: 'नई अंतिम तारीख़' },
    details: { en: 'Details', hi: 'विवरण' },
    leaseNo: { en: 'Lease number', hi: 'पट्टा संख्या' },
    question: { en: 'Question', hi: 'सवाल' },
  },
  hints: {
    district: {
      en: 'Its officers get the complaint. Change it if the place is in another district.',
      hi: 'शिकायत इसी ज़िले के अधिकारियों को जाएगी। जगह दूसरे ज़िले में हो तो बदल दें।',
    },
    toDay: { en: 'At most {{days}} days in all', hi: 'कुल अधिकतम {{days}} दिन' },
    vehicles: {
      en: 'Their number plates, with commas between',
      hi: 'गाड़ी नंबर, बीच में अल्पविराम (,) लगाकर',
    },
    ends: { en: 'Ends {{day}}', hi: '{{day}} तक वैध' },
  },
  tooLong: {
    en: 'Use at most {{max}} characters',
    hi: 'अधिकतम {{max}} अक्षर लिखें',
  },
  tooMany: { en: 'Give at most {{max}}', hi: 'अधिकतम {{max}} ही दें' },
  invalid: { en: 'This is not in the expected form', hi: 'यह सही रूप में नहीं है' },
  submit: { en: 'Submit application', hi: 'आवेदन जमा करें' },
  send: { en: 'Send complaint', hi: 'शिकायत भेजें' },
  new: {
    applications: { en: 'New', hi: 'नया आवेदन' },
    complaints: { en: 'New', hi: 'नई शिकायत' },
  },
  sender: { en: 'Sent by', hi: 'भेजने वाले' },
  remarks: { en: 'Remarks', hi: 'टिप्पणी' },
  note: { en: 'Note', hi: 'टिप्पणी' },
  senderReads: {
    en: 'The sender will read what you write here.',
    hi: 'आप यहाँ जो लिखेंगे, उसे भेजने वाले पढ़ सकेंगे।',
  },
  actions: {
    review: { en: 'Start review', hi: 'जाँच शुरू करें' },
    approve: { en: 'Approve', hi: 'स्वीकृत करें' },
    reject: { en: 'Reject', hi: 'अस्वीकृत करें' },
    act: { en: 'Take action', hi: 'कार्रवाई शुरू करें' },
    close: { en: 'Close complaint', hi: 'शिकायत बंद करें' },
    transfer: { en: 'Pass on', hi: 'आगे सौंपें' },
  },
  transferred: {
    en: 'Passed on to {{district}}',
    hi: '{{district}} को सौंप दी',
  },
  empty: {
    applications: {
      en: 'No applications yet – make one',
      hi: 'अभी कोई आवेदन नहीं – नया आवेदन करें',
    },
    complaints: {
      en: 'No complaints yet – report what you saw',
      hi: 'अभी कोई शिकायत नहीं – जो देखा, वह बताएँ',
    },
    officer: {
      en: 'Nothing yet – what people send will appear here',
      hi: 'अभी कुछ नहीं – लोग जो भेजेंगे, वह यहाँ दिखेगा',
    },
  },
} satisfies Strings;
