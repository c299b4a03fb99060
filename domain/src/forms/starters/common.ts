import type {Field, Section} from '../../records/formTemplate';

/** Picks a text. A form is the institution's own data, so it has one language. */
export type Say = (english: string, spanish: string) => string;

export const applicantSection = (say: Say): Section => ({
  key: 'applicant',
  title: say('Applicant', 'Solicitante'),
  fields: [
    {
      key: 'full_name',
      label: say('Full name', 'Nombre completo'),
      type: 'text',
      required: true,
      meaning: 'name',
      help: say('As it appears on the ID.', 'Como aparece en el documento.'),
    },
    {
      key: 'id_number',
      label: say('ID number', 'Número de documento'),
      type: 'idNumber',
      required: true,
      meaning: 'idNumber',
    },
    {
      key: 'date_of_birth',
      label: say('Date of birth', 'Fecha de nacimiento'),
      type: 'date',
      required: true,
      meaning: 'dateOfBirth',
    },
    {
      key: 'phone',
      label: say('Phone', 'Teléfono'),
      type: 'phone',
      required: false,
      meaning: 'phone',
    },
  ],
});

export const documentsSection = (say: Say, more: Field[] = []): Section => ({
  key: 'documents',
  title: say('Documents', 'Documentos'),
  fields: [
    {
      key: 'id_photo',
      label: say('Photo of the ID', 'Foto del documento'),
      type: 'photo',
      required: true,
      help: say(
        'Lay it flat, with all four corners in view.',
        'Ponlo sobre algo plano, con las cuatro esquinas a la vista.',
      ),
    },
    ...more,
    {
      key: 'signature',
      label: say('Applicant’s signature', 'Firma del solicitante'),
      type: 'signature',
      required: true,
    },
  ],
});
