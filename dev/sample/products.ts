import type {
  EligibilityRule,
  Field,
  FieldType,
  FormTemplate,
} from '@vereda/domain/records/formTemplate';
import type {Product} from '@vereda/domain/records/product';
import {idFor} from './dice';

const field = (
  key: string,
  label: string,
  type: FieldType,
  rest?: Partial<Field>,
): Field => ({key, label, type, required: true, ...rest});

function offer(
  details: Pick<Product, 'name' | 'type' | 'coreProductCode' | 'rate'>,
  sections: Record<string, Field[]>,
  rules: EligibilityRule[] = [],
) {
  const product: Product = {id: idFor(details.name), active: true, ...details};
  const template: FormTemplate = {
    id: idFor(`${details.name} form`),
    productId: product.id,
    version: 1,
    status: 'draft',
    revision: 0,
    sections: Object.entries(sections).map(([title, fields]) => ({
      key: title.toLowerCase(),
      title,
      fields,
    })),
    rules,
  };
  return {product, template};
}

const MOBILE = {regex: '3\\d{9}', help: 'Ten digits, starting with 3.'};
const APPLICANT = [
  field('full_name', 'Full name', 'text', {meaning: 'name'}),
  field('id_number', 'ID number', 'idNumber', {
    meaning: 'idNumber',
    regex: '\\d{6,10}',
    help: 'The 6 to 10 digits on the ID card.',
  }),
  field('phone', 'Mobile phone', 'phone', {meaning: 'phone', ...MOBILE}),
  field('date_of_birth', 'Date of birth', 'date', {meaning: 'dateOfBirth'}),
];
const ID_PHOTO = field('id_photo', 'Photo of the ID card', 'photo');
const SIGNATURE = field('signature', 'Applicant’s signature', 'signature');

export const LOAN = offer(
  {
    name: 'Rural business loan',
    type: 'loan',
    coreProductCode: 'MICRO',
    rate: {method: 'declining', annualPercent: '32'},
  },
  {
    Applicant: APPLICANT,
    Livelihood: [
      field('activity', 'Main activity', 'select', {
        options: ['Farming', 'Shop', 'Livestock', 'Workshop', 'Transport'],
        figure: true,
      }),
      field('crops', 'Crops', 'multiselect', {
        options: ['Coffee', 'Cacao', 'Plantain', 'Passion fruit', 'Beans'],
        showIf: {key: 'activity', equals: 'Farming'},
      }),
      field('income', 'Monthly income', 'currency'),
      field('expenses', 'Monthly expenses', 'currency', {
        help: 'The household and the business together.',
      }),
      field('has_debts', 'Any other loans?', 'select', {
        options: ['Yes', 'No'],
      }),
      field('debt_payments', 'Monthly loan payments', 'currency', {
        showIf: {key: 'has_debts', equals: 'Yes'},
      }),
      field('surplus', 'Left each month', 'currency', {
        required: false,
        formula: 'income - expenses - debt_payments',
      }),
    ],
    Loan: [
      field('amount', 'Amount requested', 'currency', {
        meaning: 'amount',
        coreField: 'amount',
        min: 500_000,
        max: 30_000_000,
      }),
      field('term', 'Term in months', 'number', {
        meaning: 'term',
        coreField: 'termMonths',
        min: 3,
        max: 48,
      }),
      field('purpose', 'Purpose', 'select', {
        options: ['Working capital', 'Equipment', 'Repairs and building'],
        coreField: 'purpose',
        figure: true,
      }),
    ],
    Evidence: [
      field('place', 'Location of the business', 'geo', {required: false}),
      ID_PHOTO,
      field('business_photo', 'Photo of the business', 'photo', {
        required: false,
      }),
      SIGNATURE,
    ],
  },
  [
    {
      when: {key: 'surplus', less: '200000'},
      outcome: 'decline',
      reason: 'Too little is left each month to repay a loan.',
    },
    {
      when: {key: 'amount', greater: '10000000'},
      outcome: 'refer',
      reason: 'The credit committee decides loans of over 10 million pesos.',
    },
  ],
);

export const SAVINGS = offer(
  {name: 'Harvest savings', type: 'savings', coreProductCode: 'SAVE'},
  {
    Applicant: APPLICANT,
    Account: [
      field('deposit', 'Opening deposit', 'currency', {
        meaning: 'amount',
        min: 20_000,
      }),
      field('goal', 'Saving for', 'select', {
        options: ['The next planting', 'School', 'The house', 'Emergencies'],
        figure: true,
      }),
      ID_PHOTO,
      SIGNATURE,
    ],
  },
);

export const INSURANCE = offer(
  {name: 'Family life cover', type: 'insurance', coreProductCode: 'LIFE'},
  {
    Applicant: [
      ...APPLICANT,
      field('applicant_age', 'Age', 'number', {
        required: false,
        formula: 'age(date_of_birth)',
      }),
    ],
    Cover: [
      field('plan', 'Who is covered', 'select', {
        options: ['Applicant', 'Couple', 'Family'],
        figure: true,
      }),
      field('beneficiary', 'Beneficiary', 'text'),
      field('beneficiary_phone', 'Beneficiary’s phone', 'phone', MOBILE),
      SIGNATURE,
    ],
  },
  [
    {
      when: {key: 'applicant_age', greater: '69'},
      outcome: 'decline',
      reason: 'This cover can start only before the age of 70.',
    },
  ],
);
