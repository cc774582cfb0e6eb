import { AUDIO_LINK_LIFETIME_DAYS } from '@sitelog/protocol';

import type { PageTexts } from './en';

export const pl: PageTexts = {
  locale: 'pl-PL',
  untitledEntry: 'Notatka głosowa',
  formatRecordedAt: (date, time) => `${date}, ${time} czasu budowy`,
  formatSource: (reportTitle) => `Z raportu „${reportTitle}”.`,
  formatExpiry: (date) => `Ten link działa do ${date}.`,
  onlyClip: 'Nagranie',
  formatClipName: (number, count) => `Nagranie ${number} z ${count}`,
  play: 'Odtwórz',
  pause: 'Wstrzymaj',
  seek: 'Pozycja',
  clipNotSynced: 'Ta część jest jeszcze w telefonie, który ją nagrał. Spróbuj później.',
  clipFailed: 'Nie udało się odtworzyć nagrania. Sprawdź połączenie i odśwież stronę.',
  reload: 'Spróbuj ponownie',
  problems: {
    invalid: {
      heading: 'Ten link jest nieprawidłowy',
      explanation: 'Może brakować jego części. Otwórz go ponownie z raportu.',
    },
    notSynced: {
      heading: 'Tego nagrania jeszcze tu nie ma',
      explanation:
        'Dotrze, gdy telefon będzie online. Spróbuj później lub poproś nadawcę o otwarcie SiteLog.',
    },
    expired: {
      heading: 'Ten link wygasł',
      explanation: `Linki do nagrań działają przez ${AUDIO_LINK_LIFETIME_DAYS} dni. Poproś nadawcę o nowy raport.`,
    },
    turnedOff: {
      heading: 'Ten link został wyłączony',
      explanation: 'Nagrania z tego raportu nie są już udostępniane. Poproś nadawcę o nowy raport.',
    },
    deleted: {
      heading: 'To nagranie zostało usunięte',
      explanation: 'Nadawca usunął je z dziennika budowy po utworzeniu raportu.',
    },
  },
};
