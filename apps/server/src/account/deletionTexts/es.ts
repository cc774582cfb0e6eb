import {
  BACKUP_RETENTION_DAYS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
} from '@sitelog/protocol';

import type { DeletionTexts } from './en';

export const es: DeletionTexts = {
  locale: 'es-ES',
  title: 'Elimina tu cuenta',
  scope:
    'Se eliminará tu cuenta con todos sus proyectos, registros, grabaciones, fotos e informes.',
  irreversible: 'No se puede deshacer, así que guarda antes los informes que necesites.',
  emailLabel: 'El correo con el que inicias sesión',
  sendCode: 'Enviar código',
  subscriptionTitle: 'La suscripción Pro sigue activa',
  subscriptionMessage:
    'Eliminar la cuenta no detiene los pagos. Cancela la suscripción en el App Store o en Google Play.',
  retention: `Tus grabaciones, fotos e informes se quitan de nuestros servidores en unos minutos, y de nuestras copias de seguridad en un plazo de ${BACKUP_RETENTION_DAYS} días.`,
  codeTitle: 'Escribe tu código',
  sentTo: `Enviamos un código a esta dirección. Es válido ${SIGN_IN_CODE_LIFETIME_MIN} minutos.`,
  codeLabel: 'Código del correo',
  confirm: 'Eliminar cuenta y datos',
  newCode: 'Pedir otro código',
  deletedTitle: 'Tu cuenta se ha eliminado',
  phones:
    'Tus teléfonos cerrarán la sesión y borrarán sus copias la próxima vez que SiteLog se conecte.',
  noAccountTitle: 'No hay nada que eliminar',
  noAccount: 'No existe ninguna cuenta de SiteLog con esta dirección.',
  otherEmail: 'Probar con otro correo',
  errors: {
    emailInvalid: 'Escribe una dirección como nombre@empresa.com.',
    codeIncomplete: `Escribe los ${SIGN_IN_CODE_LENGTH} dígitos del correo.`,
    codeInvalid: 'El código es incorrecto o ha caducado. Revisa el último correo o pide uno nuevo.',
    rateLimited: 'Demasiados intentos. Espera un rato y vuelve a intentarlo.',
    unknown: 'Algo ha fallado por nuestra parte. Vuelve a intentarlo en unos minutos.',
  },
};
