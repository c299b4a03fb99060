import type {applicants as english} from '../en/applicants';
import type {Translation} from '../translation';

export const applicants: Translation<typeof english> = {
  applicant: 'Solicitante',
  erased: 'Solicitante eliminado',
  gone: 'Esta persona ya no está en este teléfono',
  goneHint: 'Se eliminaron sus datos, o su visita pasó a otro asesor.',
  idLine: 'Doc. {{idNumber}}',
  call: 'Llamar a {{name}}',
  cannotCall: 'Este dispositivo no puede hacer llamadas.',
  newApplication: 'Nueva solicitud',
  fields: {
    fullName: 'Nombre completo',
    idNumber: 'Número de documento',
    phone: 'Teléfono',
    address: 'Dirección',
  },
  problems: {
    fullName: 'Escribe el nombre como aparece en su documento.',
    idNumber: 'Escribe el número de su documento.',
    phone: 'Escribe el teléfono completo, en números.',
    address: 'Revisa la dirección.',
  },
  find: {
    title: 'Buscar solicitante',
    search: 'Nombre o documento',
    change: 'Cambiar',
    applications_one: '{{count}} solicitud',
    applications_other: 'la última de {{count}}',
    more: 'Hay más personas. Usa el buscador para verlas.',
    nobody: 'Aún no hay solicitantes',
    nobodyHint: 'Las personas que agregues estarán aquí la próxima vez.',
    noMatch: 'No se encontró a nadie en este teléfono',
    noMatchHint: 'Prueba con su documento, o agrega a la persona.',
  },
  details: {
    add: 'Nuevo solicitante',
    correct: 'Corregir datos',
    taken: '{{name}} ya tiene este documento',
    takenHint: 'Continúa con esta persona o revisa el número.',
    continueWith: 'Continuar con esta persona',
  },
  row: {
    unknownProduct: 'Solicitud',
    replaced: 'Reemplazada',
    duplicateId: 'Documento repetido',
  },
  privacy: {
    title: 'Privacidad',
    given: 'Dio su autorización',
    wording: 'Lo que autorizó: “{{consentText}}”',
    notGiven: 'Aún no ha dado su autorización',
    notGivenHint: 'Se pide al iniciar una solicitud.',
    requestDeletion: 'Pedir eliminación de datos',
  },
};
