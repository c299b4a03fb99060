import type {applications as english} from '../en/applications';
import type {Translation} from '../translation';

export const applications: Translation<typeof english> = {
  list: {
    empty: 'Aún no hay solicitudes',
    emptyHint: 'Toca + para iniciar una, con o sin señal.',
    delete: 'Eliminar borrador: {{name}}',
    deleteTitle: '¿Eliminar este borrador?',
    deleteMessage:
      'Se perderán las respuestas y fotos del borrador de {{name}}.',
    deleted: 'Borrador eliminado',
  },
  start: {
    title: 'Nueva solicitud',
    noForms:
      'Pide a tu administrador que publique el formulario de un producto',
    noFormsHint: 'Aparecerá aquí con la próxima sincronización.',
    checkAgain: 'Buscar de nuevo',
    product: 'Producto',
    productNeeded: 'Elige un producto.',
    applicantNeeded: 'Busca al solicitante o agrega uno nuevo.',
    earlier: 'Solicitudes anteriores',
    alreadyOpen:
      'Esta persona ya tiene una solicitud abierta para este producto. Revísala antes de iniciar otra.',
    start: 'Iniciar solicitud',
  },
  consent: {
    title: 'Autorización: léela en voz alta',
    agrees: 'El solicitante autoriza',
    needed: 'No se puede iniciar una solicitud sin su autorización.',
  },
  rate: {
    flat: '{{percent}}% anual sobre el monto inicial',
    declining: '{{percent}}% anual sobre saldo',
  },
  form: {
    saved: 'Guardado',
    editing: 'Editando',
    failed: 'Sin guardar',
    storageFull:
      'El teléfono no tiene espacio. Deja abierto el formulario y libera un poco para que se guarden tus últimas respuestas.',
    missing: 'El formulario de este borrador aún no está en el teléfono',
    missingHint:
      'Tus respuestas están a salvo. El formulario llegará con la próxima sincronización.',
  },
  identity: {
    title: '¿Corregir los datos del solicitante?',
    change:
      '{{label}}: el formulario dice {{after}}, pero su ficha dice {{before}}.',
    correct: 'Corregir y enviar',
    check: 'Revisar el formulario',
    takenHint:
      'Revisa el número. Si es correcto, inicia una solicitud nueva para esa persona.',
  },
  estimate: {
    title: 'Cuota mensual',
    mark: 'Estimada',
    term_one: 'durante {{count}} mes',
    term_other: 'durante {{count}} meses',
    last: ', la última de {{amount}}',
    interest: 'Intereses',
    total: 'Total a pagar',
    note: 'Al {{rate}}, sin comisiones. Las cifras definitivas llegan con la aprobación.',
  },
  outcome: {
    queued:
      'Está a salvo en este teléfono. Se enviará sola cuando tengas señal.',
    sending: 'Está a salvo en este teléfono y va en camino al servidor.',
    awaitingFiles_one: 'El servidor ya la tiene y espera una foto o firma.',
    awaitingFiles_other:
      'El servidor ya la tiene y espera {{count}} fotos o firmas.',
    submitted: 'El servidor ya la tiene y la está pasando al core bancario.',
    qualifying:
      'El core bancario la está evaluando. La respuesta aparecerá aquí.',
    approved:
      'El trámite sigue en la oficina. El solicitante puede consultarlo con esta referencia.',
    declined: 'No puede continuar con estas condiciones.',
    referred:
      'Necesita una revisión en la oficina. La respuesta aparecerá aquí.',
    refused: 'No aceptada',
    replaced: 'Otra solicitud reemplazó a esta.',
    unknown: 'Tiene un estado que esta versión de Vereda no conoce.',
    openSuccessor: 'Abrir esa solicitud',
    openOriginal: 'Abrir la original',
  },
  failures: {
    core_unavailable:
      'El core bancario no respondió. No se perdió nada, y reintentar nunca abre una segunda cuenta.',
    core_rejected:
      'El core bancario no aceptó estos datos. Cópiala a un borrador nuevo y corrígelos. Tu administrador puede ver qué respondió el core.',
    rejectedForSupervisor:
      'El core bancario no aceptó estos datos. El asesor puede corregirlos en una copia, y tu administrador puede ver qué respondió el core.',
    core_misconfigured:
      'La conexión con el core bancario está mal configurada. Avisa a tu administrador y reintenta cuando la corrija.',
    core_not_connected:
      'Este producto aún no está conectado a un core bancario. Avisa a tu administrador y reintenta cuando lo esté.',
    original_has_account:
      'El core ya había registrado la solicitud original, así que esta copia no se envió. Haz el seguimiento en la original.',
  },
  reasons: {
    awaitingOfficer: 'Un analista de la oficina tomará la decisión.',
    aboveCeiling: 'El monto supera el límite de aprobación automática.',
    awaitingChecker: 'Un segundo analista debe confirmarla en la oficina.',
    clientNotActive: 'La ficha del solicitante en la oficina no está activa.',
    identityConflict: 'La oficina debe verificar de quién es este documento.',
    amountOutsideLimits: 'El monto está fuera de los límites del producto.',
    termOutsideLimits: 'El plazo está fuera de los límites del producto.',
    rejected: 'Un analista de la oficina la rechazó.',
    withdrawn: 'El solicitante la retiró.',
  },
  copy: {
    action: 'Copiar a un borrador',
    continue: 'Continuar la copia',
    missingTitle_one: 'Falta una foto en este teléfono',
    missingTitle_other: 'Faltan {{count}} fotos en este teléfono',
    missingMessage:
      'Copia la solicitud cuando tengas señal para traer sus fotos, o cópiala ahora y repite las que falten.',
    anyway: 'Copiar ahora',
    overtaken:
      'Esta copia no se puede enviar: la original, u otra copia, ya siguió su curso.',
  },
  detail: {
    title: 'Solicitud',
    gone: 'Esta solicitud ya no está en este teléfono',
    goneHint:
      'Se borró, terminó hace tiempo o se eliminaron los datos del solicitante.',
    amount: 'Monto solicitado',
    term: 'Plazo',
    months_one: '{{count}} mes',
    months_other: '{{count}} meses',
    coreRef: 'Referencia del core',
    date: 'Fecha',
    reasons_one: 'Motivo',
    reasons_other: 'Motivos',
    duplicateId: 'Este documento se registró dos veces',
    duplicateIdHint:
      'Verifica que la misma persona no haya hecho otra solicitud con otro asesor.',
    version: 'Versión del formulario',
    place: 'Ubicación del asesor',
    noGps: 'Sin GPS',
  },
  files: {
    title: 'Fotos y firmas',
    show_one: 'Ver {{count}} imagen',
    show_other: 'Ver {{count}} imágenes',
    onItsWay: 'En camino',
    lost_one: 'Una imagen ya no está en este teléfono',
    lost_other: '{{count}} imágenes ya no están en este teléfono',
    lostHint_one: 'No habrá decisión hasta que la repongas.',
    lostHint_other: 'No habrá decisión hasta que las repongas.',
    retake: {photo: 'Tomarla de nuevo', signature: 'Firmar de nuevo'},
    retaken: 'Listo. Se enviará sola.',
  },
  timeline: {
    title: 'Seguimiento',
    draft: 'Borrador iniciado',
    queued: 'Finalizada en el teléfono',
    submitted: 'Recibida en el servidor',
    attachmentsReceived: 'Fotos y firmas recibidas',
    qualifying: 'Enviada al core bancario',
    clientReady: 'Ficha del cliente lista',
    accountCreated: 'Solicitud registrada',
    documentsSent: 'Documentos archivados',
    decision: 'Decisión',
    approved: 'Aprobada',
    declined: 'Rechazada',
    referred: 'Remitida a la oficina',
    error: 'Detenida por un error',
    refused: 'El servidor no la aceptó',
    retried: 'Reintento solicitado',
    replaced: 'Reemplazada por una copia',
  },
};
