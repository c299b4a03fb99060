import type {accounts as english} from '../en/accounts';
import type {Translation} from '../translation';

export const accounts: Translation<typeof english> = {
  saveAndSignIn: 'Guardar y entrar',
  code: {
    label: 'Código',
    placeholder: '{{digits}} dígitos',
    incomplete: 'Escribe los {{digits}} dígitos que recibiste por correo.',
  },
  password: {
    label: 'Contraseña nueva',
    help: 'Mínimo {{min}} caracteres. Puedes usar una frase.',
    repeat: 'Repite la contraseña',
    short: 'Usa al menos {{min}} caracteres.',
    long: 'La contraseña es demasiado larga.',
    guessable:
      'Es muy fácil de adivinar. Evita tu nombre, palabras comunes y series como 1234.',
    differs: 'Las contraseñas no coinciden.',
  },
  invitation: {
    title: 'Acepta tu invitación',
    intro: 'Escribe el código de tu invitación y elige una contraseña.',
    hint: 'El código dura {{days}} días. Si el tuyo ya no sirve, pide a tu administrador que te envíe otro.',
  },
  forgot: {
    title: 'Olvidé mi contraseña',
    intro:
      'Te enviaremos un código para elegir una nueva. El trabajo de este teléfono se conserva.',
    action: 'Enviar código',
    haveCode: 'Ya tengo un código',
  },
  reset: {
    title: 'Revisa tu correo',
    intro:
      'Si {{email}} tiene una cuenta, el código va en camino. Vence en {{minutes}} minutos.',
    sendAgain: 'Enviar otro código',
    sentAgain: 'Usa el código del correo más reciente',
  },
  change: {
    title: 'Cambiar contraseña',
    intro:
      'Tu sesión sigue abierta aquí. Cualquier otro teléfono pedirá la nueva.',
    current: 'Contraseña actual',
    currentMissing: 'Escribe tu contraseña actual.',
    action: 'Guardar contraseña',
    done: 'Contraseña cambiada',
  },
  pin: {
    setTitle: 'Crear un PIN',
    changeTitle: 'Cambiar o quitar el PIN',
    passwordFirst: 'Primero escribe tu contraseña para confirmar que eres tú.',
    intro:
      'Un PIN de {{digits}} dígitos desbloquea Vereda solo en este teléfono, con o sin señal.',
    label: 'PIN nuevo',
    repeat: 'Repite el PIN',
    incomplete: 'Usa exactamente {{digits}} dígitos.',
    guessable: 'Es muy fácil de adivinar. Evita repeticiones y series.',
    differs: 'Los PIN no coinciden.',
    save: 'Guardar PIN',
    saved: 'PIN guardado',
    remove: 'Quitar el PIN',
    removed: 'Se quitó el PIN',
  },
};
