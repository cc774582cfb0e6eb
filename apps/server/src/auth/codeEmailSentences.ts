import type { Language } from '@sitelog/protocol';

export type CodePurpose = 'signIn' | 'deleteAccount';

export interface Sentences {
  /** `{{code}}` stands for the code. */
  subject: string;
  heading: string;
  instruction: string;
  /** `{{minutes}}` stands for the code's lifetime. */
  expiry: string;
  footer: string;
}

type Translation = Record<CodePurpose, Sentences>;

export const SENTENCES: { en: Translation } & Partial<Record<Language, Translation>> = {
  en: {
    signIn: {
      subject: '{{code}} is your SiteLog sign-in code',
      heading: 'Your sign-in code',
      instruction: 'Enter this code in the SiteLog app to sign in.',
      expiry: 'It works once and expires in {{minutes}} minutes. Never share it with anyone.',
      footer:
        'If you didn’t ask for a code, you can ignore this email. Nobody can sign in without it.',
    },
    deleteAccount: {
      subject: '{{code}} is your code to delete your SiteLog account',
      heading: 'Confirm deleting your account',
      instruction: 'Enter this code on the deletion page to delete your account and all its data.',
      expiry: 'It works once and expires in {{minutes}} minutes. Never share it with anyone.',
      footer: 'If you didn’t ask for this, you can ignore this email. Nothing will be deleted.',
    },
  },
  de: {
    signIn: {
      subject: '{{code}} ist Ihr SiteLog-Anmeldecode',
      heading: 'Ihr Anmeldecode',
      instruction: 'Geben Sie diesen Code in der SiteLog-App ein, um sich anzumelden.',
      expiry: 'Er gilt einmal und läuft in {{minutes}} Minuten ab. Geben Sie ihn nie weiter.',
      footer:
        'Wenn Sie keinen Code angefordert haben, ignorieren Sie diese E-Mail. Ohne ihn kann sich niemand anmelden.',
    },
    deleteAccount: {
      subject: '{{code}} ist Ihr Code zum Löschen Ihres SiteLog-Kontos',
      heading: 'Löschen des Kontos bestätigen',
      instruction:
        'Geben Sie diesen Code auf der Löschseite ein, um Ihr Konto und alle Daten zu löschen.',
      expiry: 'Er gilt einmal und läuft in {{minutes}} Minuten ab. Geben Sie ihn nie weiter.',
      footer:
        'Wenn Sie das nicht angefordert haben, ignorieren Sie diese E-Mail. Es wird nichts gelöscht.',
    },
  },
  es: {
    signIn: {
      subject: '{{code}} es tu código de acceso a SiteLog',
      heading: 'Tu código de acceso',
      instruction: 'Escribe este código en la app SiteLog para iniciar sesión.',
      expiry: 'Sirve una vez y caduca en {{minutes}} minutos. No lo compartas con nadie.',
      footer: 'Si no pediste un código, ignora este correo. Nadie puede entrar sin él.',
    },
    deleteAccount: {
      subject: '{{code}} es tu código para eliminar tu cuenta de SiteLog',
      heading: 'Confirma la eliminación de tu cuenta',
      instruction:
        'Escribe este código en la página de eliminación para eliminar tu cuenta y todos sus datos.',
      expiry: 'Sirve una vez y caduca en {{minutes}} minutos. No lo compartas con nadie.',
      footer: 'Si no lo pediste, ignora este correo. No se eliminará nada.',
    },
  },
  fr: {
    signIn: {
      subject: '{{code}} est votre code de connexion SiteLog',
      heading: 'Votre code de connexion',
      instruction: 'Saisissez ce code dans l’app SiteLog pour vous connecter.',
      expiry:
        'Il ne sert qu’une fois et expire dans {{minutes}} minutes. Ne le communiquez à personne.',
      footer:
        'Si vous n’avez pas demandé de code, ignorez cet e-mail. Personne ne peut se connecter sans lui.',
    },
    deleteAccount: {
      subject: '{{code}} est votre code pour supprimer votre compte SiteLog',
      heading: 'Confirmez la suppression de votre compte',
      instruction:
        'Saisissez ce code sur la page de suppression pour supprimer votre compte et toutes ses données.',
      expiry:
        'Il ne sert qu’une fois et expire dans {{minutes}} minutes. Ne le communiquez à personne.',
      footer: 'Si vous n’avez rien demandé, ignorez cet e-mail. Rien ne sera supprimé.',
    },
  },
  pl: {
    signIn: {
      subject: '{{code}} to Twój kod logowania do SiteLog',
      heading: 'Twój kod logowania',
      instruction: 'Wpisz ten kod w aplikacji SiteLog, aby się zalogować.',
      expiry: 'Działa raz i wygasa za {{minutes}} minut. Nikomu go nie podawaj.',
      footer: 'Jeśli to nie Twoja prośba, zignoruj tę wiadomość. Bez kodu nikt się nie zaloguje.',
    },
    deleteAccount: {
      subject: '{{code}} to Twój kod do usunięcia konta SiteLog',
      heading: 'Potwierdź usunięcie konta',
      instruction: 'Wpisz ten kod na stronie usuwania, aby usunąć konto i wszystkie jego dane.',
      expiry: 'Działa raz i wygasa za {{minutes}} minut. Nikomu go nie podawaj.',
      footer: 'Jeśli to nie Twoja prośba, zignoruj tę wiadomość. Nic nie zostanie usunięte.',
    },
  },
  ar: {
    signIn: {
      subject: '{{code}} هو رمز دخولك إلى SiteLog',
      heading: 'رمز الدخول',
      instruction: 'أدخل هذا الرمز في تطبيق SiteLog لتسجيل الدخول.',
      expiry: 'يعمل مرة واحدة وتنتهي صلاحيته بعد {{minutes}} دقائق. لا تشاركه مع أحد.',
      footer: 'إن لم تطلب رمزًا فتجاهل هذه الرسالة. لا يمكن لأحد الدخول بدونه.',
    },
    deleteAccount: {
      subject: '{{code}} هو رمز حذف حسابك في SiteLog',
      heading: 'تأكيد حذف حسابك',
      instruction: 'أدخل هذا الرمز في صفحة الحذف لحذف حسابك وكل بياناته.',
      expiry: 'يعمل مرة واحدة وتنتهي صلاحيته بعد {{minutes}} دقائق. لا تشاركه مع أحد.',
      footer: 'إن لم تطلب ذلك فتجاهل هذه الرسالة. لن يُحذف شيء.',
    },
  },
};
