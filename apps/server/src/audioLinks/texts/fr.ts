import { AUDIO_LINK_LIFETIME_DAYS } from '@sitelog/protocol';

import type { PageTexts } from './en';

export const fr: PageTexts = {
  locale: 'fr-FR',
  untitledEntry: 'Note vocale',
  formatRecordedAt: (date, time) => `${date} à ${time}, heure du chantier`,
  formatSource: (reportTitle) => `Extrait du rapport «\u00a0${reportTitle}\u00a0».`,
  formatExpiry: (date) => `Ce lien fonctionne jusqu’au ${date}.`,
  onlyClip: 'Enregistrement',
  formatClipName: (number, count) => `Enregistrement ${number} sur ${count}`,
  play: 'Lire',
  pause: 'Pause',
  seek: 'Position',
  clipNotSynced:
    'Cette partie est encore sur le téléphone qui l’a enregistrée. Réessayez plus tard.',
  clipFailed: 'La lecture a échoué. Vérifiez votre connexion et rechargez la page.',
  reload: 'Réessayer',
  problems: {
    invalid: {
      heading: 'Ce lien est incorrect',
      explanation: 'Il en manque peut-être une partie. Rouvrez-le depuis le rapport.',
    },
    notSynced: {
      heading: 'Cet enregistrement n’est pas encore arrivé',
      explanation:
        'Il arrivera quand le téléphone sera en ligne. Réessayez plus tard ou demandez à l’expéditeur d’ouvrir SiteLog.',
    },
    expired: {
      heading: 'Ce lien a expiré',
      explanation: `Les liens audio sont valables ${AUDIO_LINK_LIFETIME_DAYS} jours. Demandez un nouveau rapport à l’expéditeur.`,
    },
    turnedOff: {
      heading: 'Ce lien a été désactivé',
      explanation:
        'Les enregistrements de ce rapport ne sont plus partagés. Demandez-en un nouveau à l’expéditeur.',
    },
    deleted: {
      heading: 'Cet enregistrement a été supprimé',
      explanation: 'L’expéditeur l’a retiré du journal de chantier après avoir créé le rapport.',
    },
  },
};
