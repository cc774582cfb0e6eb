import {
  BACKUP_RETENTION_DAYS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
} from '@sitelog/protocol';

import type { DeletionTexts } from './en';

export const de: DeletionTexts = {
  locale: 'de-DE',
  title: 'Konto löschen',
  scope:
    'Damit löschen Sie Ihr Konto mit allen Projekten, Einträgen, Aufnahmen, Fotos und Berichten.',
  irreversible:
    'Das lässt sich nicht rückgängig machen. Speichern Sie zuerst die Berichte, die Sie noch brauchen.',
  emailLabel: 'Die E-Mail-Adresse Ihres Kontos',
  sendCode: 'Code senden',
  subscriptionTitle: 'Ein Pro-Abo läuft weiter',
  subscriptionMessage:
    'Das Löschen des Kontos beendet die Zahlungen nicht. Kündigen Sie das Abo im App Store oder bei Google Play.',
  retention: `Ihre Aufnahmen, Fotos und Berichte werden binnen Minuten von unseren Servern und binnen ${BACKUP_RETENTION_DAYS} Tagen aus unseren Sicherungen entfernt.`,
  codeTitle: 'Code eingeben',
  sentTo: `Wir haben einen Code an diese Adresse gesendet. Er gilt ${SIGN_IN_CODE_LIFETIME_MIN} Minuten.`,
  codeLabel: 'Code aus der E-Mail',
  confirm: 'Konto und Daten löschen',
  newCode: 'Neuen Code anfordern',
  deletedTitle: 'Ihr Konto wurde gelöscht',
  phones:
    'Ihre Handys werden abgemeldet und löschen ihre Kopien, sobald SiteLog wieder online ist.',
  noAccountTitle: 'Nichts zu löschen',
  noAccount: 'Zu dieser Adresse gibt es kein SiteLog-Konto.',
  otherEmail: 'Andere E-Mail-Adresse versuchen',
  errors: {
    emailInvalid: 'Geben Sie eine Adresse wie name@firma.de ein.',
    codeIncomplete: `Geben Sie die ${SIGN_IN_CODE_LENGTH} Ziffern aus der E-Mail ein.`,
    codeInvalid:
      'Der Code ist falsch oder abgelaufen. Prüfen Sie die neueste E-Mail oder fordern Sie einen neuen an.',
    rateLimited: 'Zu viele Versuche. Warten Sie eine Weile und versuchen Sie es erneut.',
    unknown: 'Bei uns ist ein Fehler aufgetreten. Versuchen Sie es in ein paar Minuten erneut.',
  },
};
