import {
  BACKUP_RETENTION_DAYS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
} from '@sitelog/protocol';

import type { DeletionTexts } from './en';

export const pl: DeletionTexts = {
  locale: 'pl-PL',
  title: 'Usuń konto',
  scope:
    'Usuniemy Twoje konto wraz ze wszystkimi projektami, wpisami, nagraniami, zdjęciami i raportami.',
  irreversible: 'Nie można tego cofnąć, więc najpierw zapisz potrzebne raporty.',
  emailLabel: 'Adres e-mail używany do logowania',
  sendCode: 'Wyślij kod',
  subscriptionTitle: 'Subskrypcja Pro trwa nadal',
  subscriptionMessage:
    'Usunięcie konta nie wstrzymuje opłat. Anuluj subskrypcję w App Store lub Google Play.',
  retention: `Nagrania, zdjęcia i raporty znikają z naszych serwerów w ciągu kilku minut, a z kopii zapasowych w ciągu ${BACKUP_RETENTION_DAYS} dni.`,
  codeTitle: 'Wpisz kod',
  sentTo: `Wysłaliśmy kod na ten adres. Jest ważny ${SIGN_IN_CODE_LIFETIME_MIN} minut.`,
  codeLabel: 'Kod z wiadomości',
  confirm: 'Usuń konto i dane',
  newCode: 'Poproś o nowy kod',
  deletedTitle: 'Twoje konto zostało usunięte',
  phones: 'Twoje telefony wylogują się i usuną swoje kopie przy następnym połączeniu SiteLog.',
  noAccountTitle: 'Nie ma czego usuwać',
  noAccount: 'Nie ma konta SiteLog z tym adresem.',
  otherEmail: 'Spróbuj innego adresu',
  errors: {
    emailInvalid: 'Podaj adres w rodzaju nazwa@firma.pl.',
    codeIncomplete: `Wpisz ${SIGN_IN_CODE_LENGTH} cyfr z wiadomości.`,
    codeInvalid: 'Kod jest błędny lub wygasł. Sprawdź najnowszą wiadomość albo poproś o nowy.',
    rateLimited: 'Zbyt wiele prób. Odczekaj chwilę i spróbuj ponownie.',
    unknown: 'Wystąpił błąd po naszej stronie. Spróbuj ponownie za kilka minut.',
  },
};
