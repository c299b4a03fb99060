import type {session as english} from '../en/session';
import type {Translation} from '../translation';

export const session: Translation<typeof english> = {
  tagline: 'Crédito que llega al final del camino.',
  email: 'Correo',
  password: 'Contraseña',
  pin: 'PIN',
  signIn: 'Iniciar sesión',
  emailInvalid: 'Escribe tu correo de trabajo, como ana@example.org.',
  missing: {
    password: 'Escribe tu contraseña.',
    pin: 'Escribe tu PIN.',
  },
  wrong: {
    password: 'La contraseña es incorrecta.',
    pin: 'El PIN es incorrecto.',
  },
  forgotPassword: 'Olvidé mi contraseña',
  haveInvitation: 'Tengo un código de invitación',
  signedOut: {
    deactivated:
      'Tu cuenta fue desactivada y sus datos se borraron de este teléfono. Si es un error, avísale a tu administrador.',
    keyLost:
      'Este teléfono ya no puede abrir tu trabajo guardado, algo que puede pasar tras restablecerlo o restaurarlo. Inicia sesión para descargar todo lo que se había enviado.',
  },
  unlock: {
    title: 'Vereda está bloqueada',
    action: 'Desbloquear',
    use: {
      password: 'Usar contraseña',
      pin: 'Usar PIN',
    },
    someoneElse: 'Entrar con otra cuenta',
    expired:
      'Tu sesión terminó. Inicia sesión de nuevo con conexión. Tu trabajo sin enviar está a salvo.',
    tooManyTries:
      'Tras tantos intentos fallidos, necesitas conexión para iniciar sesión. Tu trabajo sin enviar está a salvo.',
    wait: 'Demasiados intentos fallidos. Inténtalo de nuevo en {{time}}.',
  },
  download: {
    title: 'Preparando el trabajo sin conexión',
    progress_one: '{{count}} registro descargado',
    progress_other: '{{count}} registros descargados',
  },
  broken: {
    title: 'No se pudo mostrar esta pantalla',
    message:
      'Tu trabajo guardado está a salvo y Vereda lo sigue enviando. Si vuelve a pasar, avísale a tu administrador.',
  },
  failed: {
    title: 'No se pudo abrir tu trabajo guardado',
    reset: 'Empezar de nuevo en este teléfono',
    resetTitle: '¿Empezar de nuevo en este teléfono?',
    resetMessage:
      'El trabajo que nunca se envió se perderá para siempre. Lo demás se descarga de nuevo al iniciar sesión.',
    resetConfirm: 'Borrar y empezar de nuevo',
  },
};
