import { AUDIO_LINK_LIFETIME_DAYS } from '@sitelog/protocol';

import type { PageTexts } from './en';

export const es: PageTexts = {
  locale: 'es-ES',
  untitledEntry: 'Nota de voz',
  formatRecordedAt: (date, time) => `${date}, ${time}, hora de la obra`,
  formatSource: (reportTitle) => `Del informe «${reportTitle}».`,
  formatExpiry: (date) => `Este enlace funciona hasta el ${date}.`,
  onlyClip: 'Grabación',
  formatClipName: (number, count) => `Grabación ${number} de ${count}`,
  play: 'Reproducir',
  pause: 'Pausar',
  seek: 'Posición',
  clipNotSynced: 'Esta parte sigue en el teléfono que la grabó. Inténtelo más tarde.',
  clipFailed: 'No se pudo reproducir la grabación. Compruebe la conexión y recargue la página.',
  reload: 'Reintentar',
  problems: {
    invalid: {
      heading: 'Este enlace no es correcto',
      explanation: 'Puede que le falte una parte. Ábralo de nuevo desde el informe.',
    },
    notSynced: {
      heading: 'Esta grabación aún no ha llegado',
      explanation:
        'Llegará cuando el teléfono que la grabó tenga conexión. Inténtelo más tarde o pida al remitente que abra SiteLog.',
    },
    expired: {
      heading: 'Este enlace ha caducado',
      explanation: `Los enlaces de audio duran ${AUDIO_LINK_LIFETIME_DAYS} días. Pida al remitente un informe nuevo.`,
    },
    turnedOff: {
      heading: 'Este enlace se ha desactivado',
      explanation:
        'Las grabaciones de este informe ya no se comparten. Pida uno nuevo al remitente.',
    },
    deleted: {
      heading: 'Esta grabación se ha eliminado',
      explanation: 'El remitente la quitó del diario de obra después de crear el informe.',
    },
  },
};
