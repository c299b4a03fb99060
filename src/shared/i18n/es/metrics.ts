import type {metrics as english} from '../en/metrics';
import type {Translation} from '../translation';

export const metrics: Translation<typeof english> = {
  builtIn: {
    conversion: 'Tasa de conversión',
    visitCompletion: 'Visitas cumplidas',
    applications: 'Solicitudes',
    amountRequested: 'Monto solicitado',
    distance: 'Distancia recorrida',
  },
  removed: 'Métrica eliminada',
  removedHint: 'Un administrador la eliminó. Regresa para ver las demás.',
  period: {
    label: 'Periodo',
    day: 'Día',
    week: 'Semana',
    month: 'Mes',
    current: {day: 'Hoy', week: 'Esta semana', month: 'Este mes'},
    earlier: 'Periodo anterior',
    later: 'Periodo siguiente',
    compared: 'vs. {{days}}',
  },
  scope: {
    label: 'Equipo o asesor',
    everyone: 'Todos',
    team: 'Todo el equipo',
    formerAgent: 'Exasesor',
  },
  units: {
    months: 'meses',
    thousand: '{{number}}\u00a0mil',
    million: '{{number}}\u00a0M',
  },
  rows: {
    applications_one: '{{number}} solicitud',
    applications_other: '{{number}} solicitudes',
    appointments_one: '{{number}} visita',
    appointments_other: '{{number}} visitas',
    pings_one: '{{number}} día en campo',
    pings_other: '{{number}} días en campo',
  },
  share: '{{part}} de {{rows}}',
  change: {
    none: 'Sin cambio',
    points: '{{number}} pts',
    before: 'Antes: {{value}}',
  },
  target: 'Meta: {{value}}',
  limit: 'Meta: máximo {{value}}',
  standing: {
    reached: 'Cumplida',
    onPace: 'A buen ritmo',
    underway: 'En curso',
    below: 'Por debajo',
    within: 'Dentro de la meta',
    over: 'Por encima del máximo',
  },
  chart: {
    byDay: 'Por día',
    unitByDay: 'Por día, en {{unit}}',
    target: 'Meta',
    dailyTarget: 'Ritmo diario',
    blank: 'No hay nada que graficar en estos días.',
  },
  awaitingFigures: 'Las cifras aparecerán tras la próxima sincronización.',
  notLoaded: 'Sin cargar',
  offline:
    'Este teléfono no tiene cifras de este periodo. Se cargarán cuando tengas señal.',
  empty: {
    title: 'Aún no hay métricas',
    admin: 'Agrega una para seguir solicitudes, visitas o distancia.',
    others: 'Pide a tu administrador que defina una.',
  },
  ranking: {
    title: 'Clasificación',
    top: 'Asesores destacados',
    metric: 'Ordenar por',
    by: {agent: 'Asesores', team: 'Equipos'},
    empty: 'No hay clasificación para este periodo',
  },
  agent: {
    mine: 'Mis cifras',
    myTip: 'Un consejo para ti',
    theirTip: 'El consejo que recibe',
    gone: 'Este asesor ya no está en tus equipos',
  },
  tips: {
    tooEarly: {
      title: 'Todo empieza con una visita',
      message:
        'Aún no hay trabajo en este periodo. Las visitas y solicitudes cuentan apenas se sincronizan.',
    },
    confirmVisits: {
      title: 'Confirma un día antes',
      message:
        'Encontraste al solicitante en {{part}} de {{whole}} visitas. Una llamada corta antes de salir te ahorra un viaje perdido.',
    },
    checkEligibility: {
      title: 'Revisa antes de enviar',
      message:
        'Aprobadas hasta ahora: {{part}} de tus {{whole}} solicitudes. Repasa las respuestas con el solicitante y asegúrate de que la cuota se ajuste a sus ingresos.',
    },
    catchUp: {
      title: 'Aprieta el paso',
      message_one:
        'En “{{name}}” estás a {{missing}} de tu meta y hoy es el último día. Termina primero tus borradores.',
      message_other:
        'En “{{name}}” estás a {{missing}} de tu meta y quedan {{count}} días. Termina tus borradores y agenda visitas cercanas entre sí.',
    },
    offTarget: {
      title: 'Una cifra por mejorar',
      message:
        '“{{name}}” está en {{value}} y la meta es {{target}}. Pregunta a tu supervisor qué les funciona a los demás.',
    },
    reached: {
      title: 'Meta cumplida',
      message:
        '“{{name}}” está en {{value}} y la meta era {{target}}. Cuéntale a tu equipo qué te funcionó.',
    },
    improved: {
      title: 'Vas mejorando',
      message:
        '“{{name}}” pasó de {{previous}} a {{value}}. Mantén lo que cambiaste.',
    },
    steady: {
      title: 'Sigue así',
      message:
        'Nada en tus cifras requiere atención. Pregunta a cada solicitante a quién más le serviría una visita.',
    },
  },
  sources: {
    applications: {
      label: 'Solicitudes',
      description: 'Por el día en que se enviaron. Los borradores no cuentan.',
    },
    appointments: {
      label: 'Visitas',
      description: 'Por el día para el que se agendaron.',
    },
    pings: {
      label: 'Reportes de ubicación',
      description:
        'Las condiciones, los promedios y las tasas se calculan por asesor y por día.',
    },
  },
  aggregates: {
    count: {label: 'Conteo', description: 'Cuántas hay.'},
    sum: {label: 'Suma', description: 'El total de un monto o número.'},
    avg: {label: 'Promedio', description: 'La media de un monto o número.'},
    rate: {
      label: 'Tasa',
      description: 'El porcentaje que cumple una condición.',
    },
  },
  columns: {
    status: 'Estado',
    productId: 'Producto',
    amount: 'Monto',
    term: 'Plazo en meses',
    checkIn: 'Llegada',
    durationMin: 'Minutos agendados',
    distanceKm: 'Kilómetros del día',
    pings: 'Reportes del día',
  },
  checkIn: {clean: 'En el lugar', flagged: 'Con alerta'},
  directions: {higher: 'Más', lower: 'Menos', neither: 'Da igual'},
  editor: {
    new: 'Nueva métrica',
    edit: 'Editar métrica',
    name: 'Nombre',
    nameExample: 'Ej.: Monto promedio',
    source: 'Fuente',
    aggregate: 'Cálculo',
    sumOf: 'Suma de',
    averageOf: 'Promedio de',
    filter: 'Incluir solo',
    numerator: 'Cuenta para la tasa',
    numeratorHelp:
      'La tasa es la parte de lo incluido que cumple esta condición.',
    target: 'Meta',
    agentTarget: 'Meta por asesor',
    agentTargetHelp: 'Para un equipo, se multiplica por sus asesores activos.',
    targetPer: 'Para cumplir cada',
    better: '¿Qué es mejor?',
    changeSourceTitle: '¿Cambiar la fuente?',
    changeSourceMessage:
      'Tus condiciones son de la fuente actual, así que se quitarán.',
    save: 'Guardar métrica',
    saved: 'Métrica guardada',
    delete: 'Eliminar métrica',
    deleteTitle: '¿Eliminar “{{name}}”?',
    deleteMessage:
      'Desaparece para todos. Las solicitudes y visitas en que se basa se conservan.',
    deleted: 'Métrica eliminada',
    tooMany:
      'Puedes tener hasta {{most}} métricas. Elimina una para agregar otra.',
    errors: {
      name: 'Ponle un nombre a la métrica.',
      field: 'Elige un monto o número.',
      numerator: 'Agrega la condición que cuenta para la tasa.',
      target: 'Escribe un número entre 0 y {{max}}.',
    },
  },
  preview: {
    title: 'Vista previa: todos, este mes',
    incomplete: 'Completa la definición para ver sus cifras.',
    offline: 'La vista previa necesita conexión. Aun así puedes guardar.',
  },
};
