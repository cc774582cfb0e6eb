import {
  BACKUP_RETENTION_DAYS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
} from '@sitelog/protocol';

import type { DeletionTexts } from './en';

export const fr: DeletionTexts = {
  locale: 'fr-FR',
  title: 'Supprimer votre compte',
  scope:
    'Votre compte sera supprimé avec tous ses projets, entrées, enregistrements, photos et rapports.',
  irreversible: 'C’est irréversible. Enregistrez d’abord les rapports dont vous avez besoin.',
  emailLabel: 'L’adresse e-mail de votre compte',
  sendCode: 'Envoyer le code',
  subscriptionTitle: 'L’abonnement Pro continue',
  subscriptionMessage:
    'Supprimer le compte n’arrête pas les paiements. Résiliez l’abonnement dans l’App Store ou sur Google Play.',
  retention: `Vos enregistrements, photos et rapports sont retirés de nos serveurs en quelques minutes, et de nos sauvegardes sous ${BACKUP_RETENTION_DAYS} jours.`,
  codeTitle: 'Saisissez votre code',
  sentTo: `Nous avons envoyé un code à cette adresse. Il est valable ${SIGN_IN_CODE_LIFETIME_MIN} minutes.`,
  codeLabel: 'Code reçu par e-mail',
  confirm: 'Supprimer le compte et les données',
  newCode: 'Demander un autre code',
  deletedTitle: 'Votre compte a été supprimé',
  phones:
    'Vos téléphones se déconnecteront et effaceront leur copie à la prochaine connexion de SiteLog.',
  noAccountTitle: 'Rien à supprimer',
  noAccount: 'Aucun compte SiteLog n’utilise cette adresse.',
  otherEmail: 'Essayer une autre adresse',
  errors: {
    emailInvalid: 'Saisissez une adresse comme nom@entreprise.fr.',
    codeIncomplete: `Saisissez les ${SIGN_IN_CODE_LENGTH} chiffres reçus par e-mail.`,
    codeInvalid:
      'Ce code est incorrect ou expiré. Vérifiez le dernier e-mail ou demandez-en un autre.',
    rateLimited: 'Trop de tentatives. Attendez un peu, puis réessayez.',
    unknown: 'Une erreur s’est produite de notre côté. Réessayez dans quelques minutes.',
  },
};
