import { AUDIO_LINK_LIFETIME_DAYS } from '@sitelog/protocol';

import type { PageTexts } from './en';

export const de: PageTexts = {
  locale: 'de-DE',
  untitledEntry: 'Sprachnotiz',
  formatRecordedAt: (date, time) => `${date} um ${time} Ortszeit`,
  formatSource: (reportTitle) => `Aus dem Bericht „${reportTitle}“.`,
  formatExpiry: (date) => `Dieser Link gilt bis ${date}.`,
  onlyClip: 'Aufnahme',
  formatClipName: (number, count) => `Aufnahme ${number} von ${count}`,
  play: 'Abspielen',
  pause: 'Pause',
  seek: 'Position',
  clipNotSynced:
    'Dieser Teil ist noch auf dem Handy, das ihn aufgenommen hat. Versuchen Sie es später.',
  clipFailed:
    'Die Aufnahme ließ sich nicht abspielen. Prüfen Sie die Verbindung und laden Sie die Seite neu.',
  reload: 'Erneut versuchen',
  problems: {
    invalid: {
      heading: 'Dieser Link stimmt nicht',
      explanation: 'Vielleicht fehlt ein Teil. Öffnen Sie ihn erneut aus dem Bericht.',
    },
    notSynced: {
      heading: 'Die Aufnahme ist noch nicht da',
      explanation:
        'Sie kommt, sobald das Handy online ist. Versuchen Sie es später oder bitten Sie den Absender, SiteLog zu öffnen.',
    },
    expired: {
      heading: 'Dieser Link ist abgelaufen',
      explanation: `Audiolinks gelten ${AUDIO_LINK_LIFETIME_DAYS} Tage. Bitten Sie den Absender um einen neuen Bericht.`,
    },
    turnedOff: {
      heading: 'Dieser Link wurde gesperrt',
      explanation:
        'Die Aufnahmen dieses Berichts werden nicht mehr geteilt. Bitten Sie den Absender um einen neuen.',
    },
    deleted: {
      heading: 'Diese Aufnahme wurde gelöscht',
      explanation: 'Der Absender hat sie nach dem Bericht aus dem Bautagebuch entfernt.',
    },
  },
};
