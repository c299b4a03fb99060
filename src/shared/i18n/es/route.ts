import type {route as english} from '../en/route';
import type {Translation} from '../translation';

export const route: Translation<typeof english> = {
  newVisit: 'Nueva visita',
  navigate: 'Cómo llegar',
  noMapsApp: 'Ninguna app de mapas del teléfono pudo abrir las indicaciones.',
  empty: {
    title: 'No hay visitas hoy, crea una',
    message:
      'Tu ruta se arma con las visitas programadas y confirmadas de hoy.',
  },
  allDone: {
    title: 'Terminaste las visitas de hoy',
    message: 'No queda nada en tu ruta.',
  },
  hero: {
    next: 'Próxima visita · {{time}}',
    underWay: 'Visita en curso',
    openRoute: 'Ver ruta',
    openVisit: 'Abrir visita',
  },
  disclosure: {
    title: 'Tu ubicación durante la jornada',
    message_one:
      'Vereda envía tu ubicación y el nivel de batería a tus supervisores cada 2 minutos o 100\u00a0m, aunque la app esté en segundo plano o bloqueada.\n\nSe detiene cuando tocas “Terminar día”, o a las {{cutoff}}. El recorrido se guarda {{count}} día.',
    message_other:
      'Vereda envía tu ubicación y el nivel de batería a tus supervisores cada 2 minutos o 100\u00a0m, aunque la app esté en segundo plano o bloqueada.\n\nSe detiene cuando tocas “Terminar día”, o a las {{cutoff}}. El recorrido se guarda {{count}} días.',
    agree: 'Aceptar e iniciar',
    decline: 'Ahora no',
  },
  notice: {
    title: 'Jornada en curso',
    body: 'Vereda comparte tu ubicación hasta que termines el día.',
  },
  shift: {
    start: 'Iniciar ruta',
    end: 'Terminar día',
    sharing: 'Ubicación activa',
    silent: 'Buscando GPS',
    notSharing: 'Sin ubicación',
    until: 'Jornada hasta las {{time}}',
    endTitle: '¿Terminar tu jornada?',
    endMessage: 'Tu ubicación dejará de compartirse.',
    stillOpen_one: 'Queda {{count}} visita abierta.',
    stillOpen_other: 'Quedan {{count}} visitas abiertas.',
    ended: 'Jornada terminada',
  },
  location: {
    off: 'Sin permiso de ubicación',
    allow: 'Permitir ubicación',
    cost: 'La ruta empieza en la primera parada y las llegadas quedan “sin GPS”.',
  },
  gap: {
    title: 'Se reanudó el seguimiento',
    message:
      'Tu teléfono no dio ubicación de {{from}} a {{to}}, así que falta un tramo de tu recorrido. Si pasa seguido, desactiva el ahorro de batería para Vereda.',
    dismiss: 'Entendido',
  },
  map: 'Mapa de la ruta de hoy',
  you: 'Estás aquí',
  pile: {label: '{{top}}, y {{count}} más aquí', title: 'En este punto'},
  stopLabel: 'Parada {{number}}: {{name}}',
  stops_one: '{{count}} parada',
  stops_other: '{{count}} paradas',
  order: {
    booked: 'Por hora de inicio · terminas a las {{time}}',
    optimized: 'Optimizada · terminas a las {{time}}',
    adjusted: 'Cambió tras optimizar · terminas a las {{time}}',
  },
  straightLines: 'Las distancias son en línea recta y las horas son estimadas.',
  optimize: 'Optimizar',
  outcome: {
    shorter: 'Con este orden ahorras {{distance}}.',
    punctual: 'Con este orden te retrasas lo menos posible.',
    same: 'El orden por hora de inicio ya es el mejor.',
    failed:
      'No se pudo optimizar la ruta, así que las paradas van por hora de inicio.',
  },
  offline: 'Sin conexión. Este es tu último orden guardado, en línea recta.',
  eta: 'Llegas a las {{time}}',
  booked: 'Programada a las {{time}}',
  late: 'Tarde: era a las {{time}}',
  move: {
    short: 'Mover',
    action: 'Mover a {{name}} a las {{time}}',
    title: '¿Mover esta visita a las {{time}}?',
    message: '{{name}} te espera a las {{booked}}. Avísale de la nueva hora.',
    confirm: 'Mover visita',
    done: 'Visita movida a las {{time}}',
  },
  overflow: {
    title: 'Más tarde',
    message:
      'Una ruta lleva las primeras {{limit}} paradas. Estas entran a medida que termines las demás.',
  },
};
