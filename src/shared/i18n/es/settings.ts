import type {settings as english} from '../en/settings';
import type {Translation} from '../translation';

export const settings: Translation<typeof english> = {
  noTeam:
    'No estás en ningún equipo, así que ningún supervisor ve tu trabajo. Pide a tu administrador que te agregue a uno.',
  language: 'Idioma',
  security: 'Seguridad',
  lockNow: 'Bloquear ahora',
  setPin: 'Crear un PIN',
  changePin: 'Cambiar o quitar el PIN',
  changePassword: 'Cambiar contraseña',
  account: 'Cuenta y datos',
  requestDeletion: 'Pedir eliminación de datos',
  about: '{{institution}} · Versión {{version}}',
  signOut: {
    sent: {
      title: '¿Cerrar sesión?',
      message:
        'Todo tu trabajo ya se envió. Se borrará de este teléfono y necesitarás conexión para volver a entrar.',
      action: 'Cerrar sesión',
    },
    unsent: {
      title: 'Tienes trabajo sin enviar',
      message:
        'Envíalo primero. Si solo vas a prestar el teléfono, usa “Bloquear ahora”: otra persona puede entrar y tu trabajo queda a salvo.',
      action: 'Descartar y cerrar sesión',
    },
    loss_one:
      'Hay un registro que solo está en este teléfono. Si cierras sesión, se perderá para siempre.',
    loss_other:
      'Hay {{count}} registros que solo están en este teléfono. Si cierras sesión, se perderán para siempre.',
    trailLoss: 'Se perderá la parte de tu recorrido que no se ha enviado.',
    endsShift:
      'Al cerrar sesión termina tu jornada y dejas de compartir tu ubicación.',
    discardTitle: '¿Descartar el trabajo sin enviar?',
    review: 'Ver lo que falta enviar',
  },
};
