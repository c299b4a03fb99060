import type {sync as english} from '../en/sync';
import type {Translation} from '../translation';

export const sync: Translation<typeof english> = {
  title: 'Sincronización',
  lastUpdated: 'Actualizado {{ago}}.',
  badge: {
    label: 'Estado de sincronización: {{state}}',
    synced: 'Al día',
    sending: 'Enviando',
    waiting: 'En espera',
    offline: 'Sin conexión',
    attention: 'Revisar',
  },
  headline: {
    synced: 'Ya se envió todo',
    sending: 'Enviando tu trabajo',
    waiting: 'Esperando para sincronizar',
    offline: 'Sin conexión',
    attention: 'Algo requiere tu atención',
  },
  advice: {
    synced: 'El servidor tiene todo tu trabajo.',
    sending: 'Puedes seguir trabajando mientras tanto.',
    waiting:
      'Tu trabajo está a salvo en este teléfono y Vereda lo sigue intentando.',
    offline:
      'Tu trabajo está a salvo en este teléfono y se enviará en cuanto haya señal.',
    attention: 'No se ha descartado nada. Mira el motivo abajo.',
  },
  lastSync: 'Última sincronización',
  unsentPings: 'Ubicaciones por enviar',
  nextSync: 'La próxima',
  whenSignalReturns: 'cuando vuelva la señal',
  withinAMinute: 'en menos de un minuto',
  syncNow: 'Sincronizar ahora',
  onlyHere: 'Solo en este teléfono',
  entities: {
    applicant: 'Solicitante',
    application: 'Solicitud',
    appointment: 'Visita',
    reassignment: 'Reasignación',
    note: 'Nota',
    shift: 'Jornada',
    deletionRequest: 'Petición de eliminación',
    product: 'Producto',
    formTemplate: 'Formulario',
    metricDefinition: 'Métrica',
    institution: 'Institución',
    team: 'Equipo',
    user: 'Usuario',
  },
  item: {
    deletion: 'por eliminar',
    files_one: '{{count}} archivo por enviar',
    files_other: '{{count}} archivos por enviar',
    filesSent: 'Archivos enviados',
    waiting: 'En espera',
    failing: 'Error',
    refused: 'No se aceptó',
    tried_one: 'Un intento. El próximo es a las {{time}}.',
    tried_other: '{{count}} intentos. El próximo es a las {{time}}.',
    sendAgain: 'Reenviar',
    discardTitle: '¿Descartar este trabajo sin enviar?',
    discardWithDependents:
      'Se perderá para siempre, junto con el trabajo que depende de él:\n\n{{list}}',
    discardChange:
      'Tus últimos cambios se perderán para siempre y quedará la versión del servidor.',
    discardMessage: 'Solo existe en este teléfono y no se podrá recuperar.',
  },
  clockWrong:
    'El reloj de este teléfono está mal. Vereda lo compensa, pero pon la fecha y la hora en automático.',
  storageFull:
    'El almacenamiento está lleno: no se puede guardar ni descargar trabajo nuevo. Libera espacio.',
  dismiss: 'Entendido',
  notices: {
    visitReassigned:
      'Tu supervisor le pasó una o más de tus visitas a otro asesor.',
    editSuperseded: 'Un cambio más reciente reemplazó uno tuyo.',
    workErased:
      'Los datos de una persona se eliminaron a petición suya, junto con tu trabajo sin enviar sobre ella.',
    vaultDamaged:
      'Parte del almacenamiento se dañó. Todo lo enviado se descarga de nuevo; revisa tu último trabajo sin enviar.',
  },
};
