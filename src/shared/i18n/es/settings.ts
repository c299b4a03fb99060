import type {settings as english} from '../en/settings';
import type {Translation} from '../translation';

export const settings: Translation<typeof english> = {
  language: 'Idioma',
  about: '{{institution}} · Vereda {{version}}',
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Todo tu trabajo ya se envió. Se borrará de este teléfono y necesitarás conexión para volver a entrar.',
    unsentTitle: 'Tienes trabajo sin enviar',
    unsent_one:
      '{{count}} elemento solo existe en este teléfono. Al cerrar sesión se pierde para siempre.',
    unsent_other:
      '{{count}} elementos solo existen en este teléfono. Al cerrar sesión se pierden para siempre.',
    discard: 'Descartar y cerrar sesión',
    stay: 'Seguir en mi sesión',
  },
};
