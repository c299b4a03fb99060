import type {Section} from '../../records/formTemplate';
import type {FormContent} from '../fields';
import {applicantSection, documentsSection, type Say} from './common';

const loanSection = (say: Say): Section => ({
  key: 'loan',
  title: say('Loan', 'Crédito'),
  fields: [
    {
      key: 'amount',
      label: say('Amount requested', 'Monto solicitado'),
      type: 'currency',
      required: true,
      min: 1,
      meaning: 'amount',
    },
    {
      key: 'term',
      label: say('Term in months', 'Plazo en meses'),
      type: 'number',
      required: true,
      min: 1,
      max: 60,
      meaning: 'term',
    },
    {
      key: 'purpose',
      label: say('Purpose', 'Destino'),
      type: 'select',
      required: true,
      figure: true,
      options: [
        say('Working capital', 'Capital de trabajo'),
        say('Equipment', 'Equipos'),
        say('Crops or livestock', 'Cultivos o animales'),
        say('Home improvement', 'Mejora de vivienda'),
        say('Other', 'Otro'),
      ],
    },
  ],
});

const incomeSection = (say: Say): Section => ({
  key: 'income',
  title: say('Income', 'Ingresos'),
  fields: [
    {
      key: 'monthly_income',
      label: say('Monthly income', 'Ingresos mensuales'),
      type: 'currency',
      required: true,
    },
    {
      key: 'has_other_income',
      label: say('Any other income?', '¿Tiene otros ingresos?'),
      type: 'select',
      required: true,
      options: [say('Yes', 'Sí'), 'No'],
    },
    {
      key: 'other_income',
      label: say('Other income a month', 'Otros ingresos al mes'),
      type: 'currency',
      required: true,
      showIf: {key: 'has_other_income', equals: say('Yes', 'Sí')},
    },
    {
      key: 'monthly_expenses',
      label: say('Monthly expenses', 'Gastos mensuales'),
      type: 'currency',
      required: true,
      help: say(
        'Household and business, with payments on other debts.',
        'Del hogar y del negocio, con las cuotas de otras deudas.',
      ),
    },
    {
      key: 'monthly_surplus',
      label: say('Left each month', 'Disponible al mes'),
      type: 'currency',
      required: false,
      formula: 'monthly_income + other_income - monthly_expenses',
    },
  ],
});

export const loanStarter = (say: Say): FormContent => ({
  sections: [
    applicantSection(say),
    loanSection(say),
    incomeSection(say),
    documentsSection(say, [
      {
        key: 'business_photo',
        label: say('Photo of the business', 'Foto del negocio'),
        type: 'photo',
        required: false,
      },
      {
        key: 'business_location',
        label: say('Location of the business', 'Ubicación del negocio'),
        type: 'geo',
        required: false,
      },
    ]),
  ],
  rules: [
    {
      when: {key: 'monthly_surplus', less: '0'},
      outcome: 'refer',
      reason: say(
        'Expenses are higher than income.',
        'Los gastos superan los ingresos.',
      ),
    },
  ],
});
