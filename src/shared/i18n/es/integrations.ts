import type {integrations as english} from '../en/integrations';
import type {Translation} from '../translation';

export const integrations: Translation<typeof english> = {
  name: 'Nombre',
  needsName: 'Escribe un nombre.',
  secret: {
    once: 'Solo se muestra esta vez',
    copy: 'Copiar o compartir',
    webhook: {
      label: 'Secreto de firma',
      advice:
        'Entrégale este secreto a quien administra el sistema receptor. Con él comprueba que cada evento viene de Vereda.',
    },
    apiKey: {
      label: 'Clave de API',
      advice:
        'Cuida esta clave como una contraseña. Si se pierde, revócala y crea otra.',
    },
  },
  webhooks: {
    title: 'Webhooks',
    add: 'Agregar webhook',
    none: 'Aún no hay webhooks',
    noneHint:
      'Un webhook le avisa a otro sistema en cuanto se decide una solicitud o termina una visita.',
  },
  health: {
    paused: 'En pausa',
    failing: '{{count}} sin entregar',
    working: 'Funcionando',
    unproven: 'Aún sin entregas',
  },
  topics: {
    decision: {
      label: 'Decisiones',
      help: 'Aprobada, rechazada o en revisión',
      id: 'ID de la solicitud',
    },
    visit: {
      label: 'Resultados de visitas',
      help: 'Completada, no asistió o cancelada',
      id: 'ID de la visita',
    },
  },
  events: {decision: 'Solicitud', visit: 'Visita', test: 'Evento de prueba'},
  form: {
    new: 'Nuevo webhook',
    edit: 'Editar webhook',
    namePlaceholder: 'Ej.: Centro de atención',
    address: 'Dirección',
    needsAddress:
      'Escribe una dirección como https://example.com/vereda. Debe usar https, sin usuario ni contraseña.',
    addressRefused:
      'El servidor no encuentra esta dirección, o está en una red privada. Revisa cómo la escribiste, o pide a quien administra el servidor que la permita.',
    topics: 'Qué enviar',
    topicsHelp: 'Los eventos no llevan datos personales de solicitantes.',
    needsTopic: 'Elige al menos una opción.',
  },
  webhook: {
    options: 'Opciones del webhook',
    gone: 'Este webhook fue eliminado',
    lastDelivered: 'Última entrega: {{when}}',
    test: 'Enviar prueba',
    pause: 'Pausar',
    resume: 'Reanudar',
    pausedHint: 'Los eventos se guardan y se envían cuando reanudes.',
    replace: 'Cambiar el secreto de firma',
    replaceTitle: '¿Cambiar el secreto de firma?',
    replaceMessage:
      'El secreto anterior sigue sirviendo por {{hours}} horas, para que el sistema receptor alcance a cambiarlo.',
    replaceConfirm: 'Cambiar',
    remove: 'Eliminar webhook',
    removeTitle: '¿Eliminar “{{name}}”?',
    removeMessage:
      'También se borra su registro, y los eventos en espera ya no se enviarán.',
    removed: 'Webhook eliminado',
  },
  log: {
    title: 'Entregas',
    all: {
      label: 'Todos',
      none: 'Aún no hay eventos',
      noneHint:
        'Envía una prueba para comprobar que el otro sistema los recibe.',
    },
    undelivered: {
      label: 'Sin entregar',
      none: 'Nada ha fallado',
      noneHint: 'Un evento que no llega se reintenta durante tres días.',
    },
    standing: {
      delivered: 'Entregado',
      pending: 'En espera',
      retrying: 'Se reintentará',
      failed: 'Falló',
    },
    latest: 'Estos son los últimos {{shown}}.',
    delivery: 'Entrega',
    tries_one: '{{count}} intento',
    tries_other: '{{count}} intentos',
    triedAt: 'Último intento',
    dueAt: 'Próximo intento',
    eventId: 'ID del evento',
    resend: 'Enviar de nuevo',
    resendAll: 'Reintentar',
    resent_one: 'Se reenviará {{count}} evento',
    resent_other: 'Se reenviarán {{count}} eventos',
  },
  failures: {
    rejected: {
      label: 'Error {{httpStatus}}',
      advice:
        'El otro sistema no aceptó el evento. Pide a quien lo administra que revise su registro y su secreto de firma.',
    },
    redirected: {
      label: 'Redirigido',
      advice:
        'Vereda no sigue redirecciones. Edita el webhook y escribe la dirección final.',
    },
    timeout: {
      label: 'No respondió a tiempo',
      advice:
        'El otro sistema debe responder primero y procesar el evento después. Avisa a quien lo administra.',
    },
    unreachable: {
      label: 'No se pudo conectar',
      advice: 'Revisa la dirección y que el otro sistema esté funcionando.',
    },
    tls: {
      label: 'Conexión no segura',
      advice:
        'No se envió nada. Pide a quien administra el otro sistema que instale un certificado válido para esta dirección.',
    },
    blocked: {
      label: 'Dirección no permitida',
      advice:
        'Lleva a una red privada. Quien administra el servidor de Vereda puede permitirla.',
    },
  },
  keys: {
    title: 'Claves de API',
    none: 'Aún no hay claves de API',
    noneHint:
      'Una clave permite que otro sistema, como un tablero, lea solicitudes y visitas.',
    new: 'Nueva clave de API',
    create: 'Crear clave',
    created: 'Clave creada',
    namePlaceholder: 'Ej.: Tablero de gerencia',
    nameHelp: 'Crea una clave para cada sistema.',
    terms: {
      reads: {
        label: 'Solo permite leer',
        help: 'Solicitudes, visitas, productos y nombres del personal',
      },
      private: {
        label: 'Protege a los solicitantes',
        help: 'Sin nombres, documentos, direcciones ni fotos',
      },
      yours: {
        label: 'Depende de tu cuenta',
        help: 'Deja de funcionar si pierdes el rol de administrador',
      },
    },
    current: 'Actuales',
    former: 'Revocadas',
    ending: 'Termina en {{ending}}',
    used: 'Usada {{when}}',
    unused: 'Sin usar',
    suspended: 'Suspendida',
    suspendedHint:
      'Quien la creó ya no es administrador. Crea una clave nueva.',
    revoke: 'Revocar',
    revokeNamed: 'Revocar {{name}}',
    revokeTitle: '¿Revocar “{{name}}”?',
    revokeMessage:
      'Todo sistema que use esta clave pierde el acceso de inmediato. No se puede deshacer.',
    revoked: 'Clave revocada',
    forDevelopers: 'Para desarrolladores',
    guide: 'Descripción de la API',
    guideHelp: 'Entrégale esta dirección a quien conecta el otro sistema.',
  },
  exports: {
    title: 'Exportaciones',
    kind: 'Qué exportar',
    kinds: {
      applications: {label: 'Solicitudes', help: 'Estado, monto y referencia'},
      visits: {label: 'Visitas', help: 'Resultado y llegada'},
      metrics: {label: 'Métricas', help: 'Por asesor, equipo o día'},
    },
    by: 'Una fila por',
    rows: {agent: 'Asesor', team: 'Equipo', day: 'Día'},
    range: 'Periodo',
    ranges: {
      lastSevenDays: 'Últimos 7 días',
      thisMonth: 'Este mes',
      lastMonth: 'El mes pasado',
      thisYear: 'Este año',
      custom: 'Otras fechas',
    },
    from: 'Primer día',
    to: 'Último día',
    problems: {
      notADay: 'Escribe una fecha real, del año 2000 en adelante.',
      backwards: 'El último día es anterior al primero.',
      tooLong: 'Una exportación abarca un año como máximo.',
    },
    checkDays: 'Corrige las fechas.',
    format: 'Formato',
    formats: {
      xlsx: {
        label: 'Excel',
        help: 'Listo para abrir, con formato en fechas y montos.',
      },
      csv: {label: 'CSV', help: 'Para cualquier cantidad de filas.'},
    },
    privacy:
      'No incluyen nombres, documentos ni direcciones de solicitantes. Cada exportación queda en el registro de auditoría.',
    download: 'Descargar',
    opened: 'Abriendo en tu navegador',
    tooLarge:
      'Son demasiadas filas para un archivo de Excel. Elige un periodo más corto, o CSV.',
    noBrowser:
      'Ningún navegador pudo abrir la descarga. Instala o activa uno e inténtalo de nuevo.',
  },
};
