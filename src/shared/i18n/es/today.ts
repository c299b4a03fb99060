import type {today as english} from '../en/today';
import type {Translation} from '../translation';

export const today: Translation<typeof english> = {
  greeting: {
    morning: 'Buenos días, {{name}}',
    afternoon: 'Buenas tardes, {{name}}',
    evening: 'Buenas noches, {{name}}',
  },
  visits: 'Visitas de hoy',
  pending: 'Pendientes de envío',
  approved: 'Aprobadas esta semana',
  newApplication: 'Nueva solicitud',
  troubled: 'Requieren tu atención',
  drafts: 'Borradores por terminar',
  decisions: 'Decisiones recientes',
  calm: 'Sin borradores ni decisiones recientes',
  calmHint: 'Aparecerán aquí a medida que tomes solicitudes.',
  figures: 'Mis cifras',
  figuresHint: 'Cómo vas frente a tus metas',
};
