import {
  BACKUP_RETENTION_DAYS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
} from '@sitelog/protocol';

import type { DeletionTexts } from './en';

export const ar: DeletionTexts = {
  locale: 'ar',
  title: 'حذف حسابك',
  scope: 'سيُحذف حسابك مع كل مشاريعه وقيوده وتسجيلاته وصوره وتقاريره.',
  irreversible: 'لا يمكن التراجع عن ذلك، فاحفظ أولًا التقارير التي تحتاج إليها.',
  emailLabel: 'البريد الإلكتروني الذي تدخل به',
  sendCode: 'إرسال الرمز',
  subscriptionTitle: 'اشتراك Pro يستمر',
  subscriptionMessage: 'حذف الحساب لا يوقف الدفعات. ألغِ الاشتراك من App Store أو Google Play.',
  retention: `تُزال تسجيلاتك وصورك وتقاريرك من خوادمنا خلال دقائق، ومن نسخنا الاحتياطية خلال ${BACKUP_RETENTION_DAYS} يومًا.`,
  codeTitle: 'أدخل الرمز',
  sentTo: `أرسلنا رمزًا إلى هذا العنوان. الرمز صالح لمدة ${SIGN_IN_CODE_LIFETIME_MIN} دقائق.`,
  codeLabel: 'الرمز الوارد في الرسالة',
  confirm: 'حذف الحساب والبيانات',
  newCode: 'طلب رمز جديد',
  deletedTitle: 'تم حذف حسابك',
  phones: 'يُسجَّل خروج هواتفك وتُمسح نسخها عند اتصال SiteLog في المرة القادمة.',
  noAccountTitle: 'لا شيء لحذفه',
  noAccount: 'لا يوجد حساب في SiteLog بهذا العنوان.',
  otherEmail: 'تجربة بريد إلكتروني آخر',
  errors: {
    emailInvalid: 'أدخل عنوانًا مثل name@company.com.',
    codeIncomplete: `أدخل الرمز المكوّن من ${SIGN_IN_CODE_LENGTH} أرقام الوارد في الرسالة.`,
    codeInvalid: 'الرمز خاطئ أو منتهي الصلاحية. راجع أحدث رسالة أو اطلب رمزًا جديدًا.',
    rateLimited: 'محاولات كثيرة. انتظر قليلًا ثم حاول مجددًا.',
    unknown: 'حدث خطأ من جهتنا. حاول مجددًا بعد بضع دقائق.',
  },
};
