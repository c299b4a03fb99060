import type {errors as english} from '../en/errors';
import type {Translation} from '../translation';

export const errors: Translation<typeof english> = {
  unreachable: 'Necesitas conexión. Inténtalo de nuevo cuando tengas señal.',
  timeout:
    'El servidor tardó demasiado en responder. Inténtalo donde haya mejor señal.',
  bad_reply:
    'Esta red no deja pasar a Vereda. Puede que pida iniciar sesión o recargar datos.',
  insecure_address:
    'Esta app se creó con una dirección de servidor que no es segura. Avisa a tu administrador.',
  storage_full:
    'No se guardó: el almacenamiento del teléfono está lleno. Libera espacio e inténtalo de nuevo.',
  keychain_failed:
    'El almacenamiento seguro no respondió. Reinicia el teléfono e inténtalo de nuevo.',
  newer_vault:
    'Tu trabajo se guardó con una versión más nueva de Vereda. Actualiza la app para abrirlo.',
  file_lost:
    'Una foto o firma ya no está en este teléfono. Abre la solicitud para tomarla de nuevo.',
  wrong_secret: 'No es correcto. Inténtalo de nuevo.',
  unexpected:
    'Algo salió mal. Inténtalo de nuevo y avisa a tu administrador si se repite.',
  invalid_request:
    'El servidor no pudo aceptar estos datos. Revísalos e inténtalo de nuevo.',
  https_required:
    'La conexión con el servidor no es segura. Avisa a tu administrador.',
  invalid_code: 'El código es incorrecto o ya venció.',
  unauthenticated: 'Tu sesión había terminado. Inténtalo de nuevo.',
  wrong_credentials: 'El correo o la contraseña son incorrectos.',
  forbidden: 'Tu rol o tu equipo no permiten esto.',
  wrong_password: 'La contraseña actual es incorrecta.',
  user_deactivated: 'Esta cuenta fue desactivada. Habla con tu administrador.',
  not_found: 'Esto ya no existe en el servidor.',
  already_submitted: 'Esta solicitud ya fue enviada.',
  superseded: 'Alguien hizo un cambio posterior.',
  edit_conflict: 'Otra persona cambió esto desde que lo abriste.',
  wrong_state: 'Su estado cambió, así que esto ya no es posible.',
  already_replaced: 'Otra solicitud ya tomó su lugar.',
  email_taken: 'Otra cuenta usa este correo.',
  last_admin:
    'No se puede quitar al último administrador. Agrega otro primero.',
  core_still_answers:
    'No se guardó: el core anterior puede tener una solicitud sin decidir. Reintenta las fallidas y espera su decisión, o agrega otra conexión.',
  in_use: 'Todavía está en uso, así que no se puede quitar.',
  open_visits:
    'Quedarían visitas abiertas sin supervisión. Antes, pide a un supervisor que las reasigne o las cierre.',
  too_many_webhooks:
    'Llegaste al límite de webhooks. Elimina uno para agregar otro.',
  erased: 'Los datos de esta persona fueron eliminados.',
  reassigned: 'Esta visita ahora es de otro asesor.',
  too_large: 'Es demasiado grande para enviarlo.',
  unsupported_type: 'Este archivo no es una imagen. Tómala de nuevo.',
  invalid_answers:
    'Algunas respuestas no cumplen las reglas del formulario. Cópiala a un borrador nuevo para corregirlas.',
  invalid_template: 'El formulario no se puede publicar como está.',
  attachment_damaged: 'Un archivo se dañó en el camino y se enviará de nuevo.',
  weak_password: 'Esa contraseña es muy fácil de adivinar.',
  address_not_allowed: 'El servidor no puede llamar a esta dirección.',
  missing_parent: 'El servidor aún espera a su solicitante o su formulario.',
  rate_limited:
    'Demasiados intentos. Espera unos minutos e inténtalo de nuevo.',
  internal: 'El servidor tuvo un problema. Inténtalo en un momento.',
  mail_failed:
    'No se pudo enviar el correo. Pide a quien administra el servidor que revise su configuración.',
  unavailable: 'El servidor no está disponible. Inténtalo en un momento.',
};
