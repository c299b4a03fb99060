import type {notes as english} from '../en/notes';
import type {Translation} from '../translation';

export const notes: Translation<typeof english> = {
  title: 'Notas',
  count_one: '{{count}} nota',
  count_other: '{{count}} notas',
  empty: 'Aún no hay notas.',
  add: 'Agregar una nota',
  label: 'Nota',
  save: 'Guardar nota',
  saved: 'Nota guardada',
  required: 'Primero escribe la nota.',
  seenByAgent: 'El asesor también la verá. No se puede cambiar después.',
  seenBySupervisor:
    'Tu supervisor también la verá. No se puede cambiar después.',
  unsent: 'Pendiente de envío',
  formerColleague: 'Antiguo colega',
};
