import { AUDIO_LINK_LIFETIME_DAYS } from '@sitelog/protocol';

import type { PageTexts } from './en';

export const ar: PageTexts = {
  locale: 'ar-u-nu-latn',
  untitledEntry: 'ملاحظة صوتية',
  formatRecordedAt: (date, time) => `${date}، الساعة ${time} بتوقيت الموقع`,
  // The isolates keep the numbers and punctuation of a Latin title in their own order.
  formatSource: (reportTitle) => `من التقرير «\u2068${reportTitle}\u2069».`,
  formatExpiry: (date) => `يعمل هذا الرابط حتى ${date}.`,
  onlyClip: 'التسجيل',
  formatClipName: (number, count) => `التسجيل ${number} من ${count}`,
  play: 'تشغيل',
  pause: 'إيقاف مؤقت',
  seek: 'الموضع',
  clipNotSynced: 'هذا الجزء ما زال على الهاتف الذي سجّله. حاول لاحقًا.',
  clipFailed: 'تعذّر تشغيل هذا التسجيل. تحقق من اتصالك وأعد تحميل الصفحة.',
  reload: 'إعادة المحاولة',
  problems: {
    invalid: {
      heading: 'هذا الرابط غير صحيح',
      explanation: 'قد يكون جزء منه ناقصًا. افتحه مجددًا من التقرير.',
    },
    notSynced: {
      heading: 'لم يصل هذا التسجيل بعد',
      explanation: 'سيصل عند اتصال الهاتف الذي سجّله. حاول لاحقًا، أو اطلب من المرسل فتح SiteLog.',
    },
    expired: {
      heading: 'انتهت صلاحية هذا الرابط',
      explanation: `تعمل روابط الصوت لمدة ${AUDIO_LINK_LIFETIME_DAYS} يومًا. اطلب من المرسل تقريرًا جديدًا.`,
    },
    turnedOff: {
      heading: 'تم إيقاف هذا الرابط',
      explanation: 'لم تعد تسجيلات هذا التقرير متاحة. اطلب من المرسل تقريرًا جديدًا.',
    },
    deleted: {
      heading: 'حُذف هذا التسجيل',
      explanation: 'أزاله المرسل من سجل الموقع بعد إنشاء التقرير.',
    },
  },
};
