import type {Section} from '../../records/formTemplate';
import type {FormContent} from '../fields';
import {applicantSection, documentsSection, type Say} from './common';

const accountSection = (say: Say): Section => ({
  key: 'account',
  title: say('Account', 'Cuenta'),
  fields: [
    {
      key: 'opening_deposit',
      label: say('Opening deposit', 'Depósito inicial'),
      type: 'currency',
      required: true,
      meaning: 'amount',
    },
    {
      key: 'source_of_funds',
      label: say('Source of funds', 'Origen de los fondos'),
      type: 'select',
      required: true,
      figure: true,
      options: [
        say('Own business', 'Negocio propio'),
        say('Farming', 'Agricultura'),
        say('Wages', 'Salario'),
        say('Remittances', 'Remesas'),
        say('Other', 'Otro'),
      ],
    },
    {
      key: 'has_beneficiary',
      label: say('Name a beneficiary?', '¿Designa un beneficiario?'),
      type: 'select',
      required: true,
      options: [say('Yes', 'Sí'), 'No'],
    },
    {
      key: 'beneficiary',
      label: say('Beneficiary’s name', 'Nombre del beneficiario'),
      type: 'text',
      required: true,
      showIf: {key: 'has_beneficiary', equals: say('Yes', 'Sí')},
    },
  ],
});

export const savingsStarter = (say: Say): FormContent => ({
  sections: [applicantSection(say), accountSection(say), documentsSection(say)],
  rules: [],
});
