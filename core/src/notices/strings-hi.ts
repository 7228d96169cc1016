import type { TranslationOf } from '../i18n';
import type { NOTICE_STRINGS_EN } from './strings-en';

export const NOTICE_STRINGS_HI: TranslationOf<typeof NOTICE_STRINGS_EN> = {
  unknownActor: 'एक सहयात्री',
  reason: 'कारण: {{reason}}',
  kinds: {
    seat_booked: { title: 'नई बुकिंग', body: '{{name}} ने आपकी राइड बुक की है।' },
    request_received: { title: 'सीट का नया अनुरोध', body: '{{name}} को आपके जवाब का इंतज़ार है।' },
    request_withdrawn: { title: 'अनुरोध वापस लिया गया', body: '{{name}} को अब सीट नहीं चाहिए।' },
    request_missed: {
      title: 'अनुरोध का समय खत्म',
      body: '{{name}} को समय पर जवाब नहीं मिला, इसलिए सीट फिर खाली है।',
    },
    request_payment_failed: {
      title: 'अनुरोध रद्द हुआ',
      body: '{{name}} का भुगतान नहीं हो पाया, इसलिए सीट फिर खाली है।',
    },
    booking_cancelled: {
      title: 'बुकिंग रद्द हुई',
      body: '{{name}} ने बुकिंग रद्द की, इसलिए सीट फिर खाली है।',
    },
    ride_auto_cancelled: {
      title: 'राइड रद्द हुई',
      body: 'आपकी राइड शुरू नहीं हुई, इसलिए हमने उसे रद्द कर दिया।',
    },
    overdue_ride_cancelled: {
      title: 'राइड रद्द हुई',
      body: 'आपकी राइड खत्म नहीं की गई थी, इसलिए सपोर्ट ने उसे रद्द करके सवारियों के पैसे लौटा दिए।',
    },
    series_ride_skipped: { title: 'एक नियमित राइड छोड़ दी गई', body: 'उसी समय आपकी एक और यात्रा है।' },
    dispute_opened: {
      title: 'एक यात्रा पर शिकायत आई है',
      body: '{{name}} ने समस्या बताई है। सपोर्ट के फ़ैसले तक कमाई रुकी रहेगी।',
    },
    payout_sent: { title: 'कमाई भेज दी गई', body: '{{amount}} आपके बैंक खाते में भेजे जा रहे हैं।' },
    payout_account_needed: {
      title: 'अपना बैंक खाता जोड़ें',
      body: 'आपकी कमाई तैयार है। उसे भेजने के लिए खाता चाहिए।',
    },
    booking_confirmed: { title: 'आपकी सीट बुक हो गई', body: 'आपका बोर्डिंग कोड तैयार है।' },
    request_accepted: {
      title: 'अनुरोध स्वीकार हुआ',
      body: '{{name}} ने आपका अनुरोध स्वीकार किया। आपकी सीट बुक है।',
    },
    request_declined: {
      title: 'अनुरोध अस्वीकार हुआ',
      body: '{{name}} ने आपका अनुरोध अस्वीकार किया। कोई पैसा नहीं कटा।',
    },
    request_expired: {
      title: 'अनुरोध अस्वीकार हुआ',
      body: 'ड्राइवर ने समय पर जवाब नहीं दिया। कोई पैसा नहीं कटा।',
    },
    payment_failed: {
      title: 'भुगतान नहीं हो पाया',
      body: 'सीट छोड़ दी गई है। पैसा कटा हो तो पूरा वापस मिलेगा।',
    },
    ride_cancelled: {
      title: 'राइड रद्द हुई',
      body: 'यह राइड रद्द हो गई है। आपने जो दिया था, पूरा वापस मिलेगा।',
    },
    ride_started: { title: 'आपकी राइड शुरू हो गई', body: '{{name}} रास्ते में हैं।' },
    picked_up_without_code: {
      title: 'बिना कोड के पिकअप दर्ज हुआ',
      body: 'अगर आप कार में नहीं हैं, तो यात्रा खोलकर समस्या बताएँ।',
    },
    marked_no_show: {
      title: 'आपका न पहुँचना दर्ज हुआ',
      body: 'आधा किराया वापस मिलेगा। अगर आप वहीं थे, तो यात्रा खोलकर समस्या बताएँ।',
    },
    refund_issued: { title: 'रिफ़ंड भेजा गया', body: '{{amount}} आपको वापस भेजे जा रहे हैं।' },
    commute_match: { title: 'आपके रोज़ के सफ़र के लिए राइड', body: '{{name}} की राइड आपके रास्ते पर है।' },
    search_match: { title: 'आपके लिए राइड मिल गई', body: '{{name}} की राइड आपके रास्ते पर है।' },
    trip_completed: { title: 'यात्रा पूरी हुई', body: 'साथ सफ़र करने के लिए धन्यवाद। सफ़र कैसा रहा?' },
    dispute_refunded: { title: 'शिकायत पर फ़ैसला हुआ', body: 'सपोर्ट ने पूरा किराया वापस कर दिया।' },
    dispute_dismissed: {
      title: 'शिकायत पर फ़ैसला हुआ',
      body: 'सपोर्ट ने जाँच की, और किराया वैसा ही रहेगा।',
    },
    verification_approved: { title: 'दस्तावेज़ मंज़ूर हुए', body: 'अब आप क्या कर सकते हैं, यह सत्यापन में देखें।' },
    verification_rejected: { title: 'एक दस्तावेज़ फिर से भेजें', body: 'हम उसे मंज़ूर नहीं कर पाए।' },
    sos_taken: { title: 'सपोर्ट मदद कर रहा है', body: 'सपोर्ट टीम ने आपका SOS संभाल लिया है।' },
    sos_handled: {
      title: 'SOS बंद हुआ',
      body: 'सपोर्ट ने आपका SOS बंद कर दिया है। अब भी मदद चाहिए तो 112 पर कॉल करें।',
    },
    account_suspended: { title: 'खाता निलंबित', body: 'अभी आप न राइड बुक कर सकते हैं, न दे सकते हैं।' },
    account_reinstated: { title: 'खाता फिर चालू', body: 'अब आप फिर से राइड बुक कर सकते हैं और दे सकते हैं।' },
  },
};
