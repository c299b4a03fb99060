import type {privacy as english} from '../en/privacy';
import type {Translation} from '../translation';

export const privacy: Translation<typeof english> = {
  unnamed: {applicant: 'Un solicitante', user: 'Un colega'},
  through: 'A través de {{name}}',
  stages: {
    unsent: 'Sin enviar',
    refused: 'No se aceptó',
    open: 'Abierta',
    done: 'Datos eliminados',
    rejected: 'Rechazada',
  },
  effects: {
    title: 'Qué hace la eliminación',
    applicant: {
      erased: 'Borra su identidad',
      erasedHint:
        'Nombre, documento, teléfono, dirección, respuestas, fotos, firmas y notas, del servidor y de cada teléfono.',
      kept: 'Conserva las cifras',
      keptHint:
        'Montos, plazos y resultados quedan para las métricas, sin nombre.',
      beyond: 'No toca el core bancario',
      beyondHint: 'Lo que guarda el core debe eliminarlo allí la institución.',
    },
    user: {
      erased: 'Borra los datos personales',
      erasedHint: 'Nombre, correo, contraseña e historial de ubicaciones.',
      kept: 'Conserva el trabajo',
      keptHint: 'Solicitudes, visitas y cifras quedan, sin nombre.',
      beyond: 'Cierra la cuenta',
      beyondHint:
        'La app se vacía al sincronizar, incluido el trabajo sin enviar. Un correo lo confirma.',
    },
  },
  ask: {
    title: 'Eliminación de datos',
    action: {
      applicant: 'Pedir la eliminación',
      user: 'Pedir eliminar mis datos',
    },
    confirm: {
      applicant: '¿Pedir que se eliminen los datos de {{name}}?',
      user: '¿Pedir que se eliminen tus datos?',
    },
    confirmHint:
      'Lo decide un administrador, y hasta entonces no se borra nada. Lo eliminado no se puede recuperar.',
    send: 'Enviar petición',
    forApplicants: 'A nombre de solicitantes',
    forApplicantsHint:
      'Cuando un solicitante lo pida, abre sus datos o una de sus solicitudes y pídelo allí.',
  },
  outcome: {
    unsent: 'Guardada en este teléfono',
    unsentHint: 'La petición se enviará apenas haya señal.',
    open: 'Pedida el {{day}}',
    openHint: 'Falta que un administrador decida.',
    rejected: 'Rechazada el {{day}}',
    done: 'Los datos fueron eliminados',
    doneHint:
      'Puedes avisarle al solicitante. Para una nueva solicitud tendrá que dar otra vez su consentimiento.',
  },
  inbox: {
    title: 'Peticiones de eliminación',
    open: 'Por decidir',
    closed: 'Cerradas',
    empty: 'No hay peticiones',
    emptyHint:
      'Aquí llegan las que se hacen en campo. Si alguien lo pide en la oficina, regístrala tú.',
  },
  new: {
    title: 'Nueva petición',
    whose: 'De quién son los datos',
    applicant: 'Solicitante',
    user: 'Colega',
    idNumber: 'Número de documento',
    idHelp: 'El número completo. Cada búsqueda queda en la auditoría.',
    idRequired: 'Escribe el número de su documento.',
    nobody:
      'El servidor no tiene a nadie con este número. Revísalo, o pide a su asesor que sincronice.',
    person: 'Persona',
    personHelp: 'La lista incluye a los colegas desactivados.',
    open: 'Abrir petición',
  },
  holdings: {
    applications_one: 'solicitud',
    applications_other: 'solicitudes',
    attachments_one: 'imagen',
    attachments_other: 'imágenes',
    visits_one: 'visita',
    visits_other: 'visitas',
    otherNames: 'También figura como {{names}}',
    otherNamesHint:
      'Se elimina a todos los que tengan este documento. Si es otra persona, pide antes a su asesor que corrija el número.',
    undecided_one: '{{count}} solicitud sin decisión',
    undecided_other: '{{count}} solicitudes sin decisión',
    undecidedHint:
      'Vereda no enviará nada más y el asesor no verá la decisión. Revisa si hay una cuenta abierta en el core.',
    coreRefs: 'En el core: {{refs}}',
    coreRefsHint_one: 'Anota antes esta referencia. También se elimina.',
    coreRefsHint_other: 'Anota antes estas referencias. También se eliminan.',
  },
  review: {
    title: 'Petición de eliminación',
    gone: 'Esta petición ya no está en este teléfono',
    lastSync: 'Última sincronización: {{when}}',
    lastSyncHint: 'Se perderá lo que haya hecho en su teléfono desde entonces.',
    openVisits_one: '{{count}} visita abierta',
    openVisits_other: '{{count}} visitas abiertas',
    openVisitsHint: 'Pide a su supervisor que reasigne sus visitas.',
    reject: 'Rechazar',
    erase: 'Eliminar datos',
    confirm: '¿Eliminar los datos de {{name}}?',
    confirmHint: {
      applicant:
        'No se puede deshacer. Verifica antes que la institución no deba conservar estos registros.',
      user: 'No se puede deshacer, y la cuenta no se podrá reactivar.',
    },
    eraseForGood: 'Eliminar para siempre',
    doneHint: {
      applicant:
        'Los teléfonos los borran al sincronizar. Te corresponde eliminar la copia del core bancario y las exportaciones.',
      user: 'Su teléfono se vacía en la próxima sincronización.',
    },
  },
  reject: {
    title: 'Rechazar esta petición',
    reason: 'Motivo',
    reasonHelp: 'Lo leerá quien hizo la petición.',
    required: 'Explica por qué hay que conservar los datos.',
    confirm: 'Rechazar petición',
  },
  facts: {
    title: 'Petición',
    status: 'Estado',
    askedBy: 'Hecha por',
    askedAt: 'Hecha el',
    closedBy: 'Cerrada por',
    closedAt: 'Cerrada el',
  },
};
