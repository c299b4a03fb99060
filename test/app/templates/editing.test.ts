import fc from 'fast-check';
import {
  duplicateField,
  duplicateSection,
  moveField,
  moveSection,
  putField,
  putRule,
} from '@features/templates/services/edits';
import {
  blankField,
  readOptions,
  toDraft,
} from '@features/templates/services/fieldDraft';
import {
  namesOf,
  readFormula,
  writeFormula,
} from '@features/templates/services/formulaText';
import {newKey} from '@features/templates/services/keys';
import {readField} from '@features/templates/services/readField';
import {suggestMeaning} from '@features/templates/services/suggestMeaning';
import {createI18n} from '@shared/i18n';
import {fieldsOf} from '@vereda/domain/forms/fields';
import {compileFormula} from '@vereda/domain/forms/formula';
import {starterForm} from '@vereda/domain/forms/starterForm';
import {templateProblems} from '@vereda/domain/forms/templateProblems';
import {NUMBER_FORMATS} from '@vereda/domain/records/institution';
import {field, formOf} from '../../domain/forms/builders';

const colombia = {
  currency: 'COP',
  currencyDecimals: 2,
  numberFormat: '1.234,56',
} as const;
const loan = starterForm('loan', 'en');
const keysOf = content => fieldsOf(content).map(({key}) => key);

describe('a key', () => {
  it('comes from the label, and is never one in use', () => {
    expect(newKey('¿Años en el negocio?', [])).toBe('anos_en_el_negocio');
    expect(newKey('Amount', [{key: 'amount'}, {key: 'amount_2'}])).toBe(
      'amount_3',
    );
  });

  it('can be named in a formula, whatever the label', () => {
    const labels = fc.oneof(
      fc.string({unit: 'grapheme', maxLength: 200}),
      fc.constantFrom(
        'True',
        'this',
        '2027 sales',
        'min',
        '__proto__',
        'Доход',
      ),
    );
    fc.assert(
      fc.property(labels, label => {
        const key = newKey(label, []);
        expect(compileFormula(key).references).toEqual([{key, kind: 'number'}]);
        expect(templateProblems(formOf(field(key, 'number')))).toEqual([]);
      }),
    );
  });
});

describe('a formula as an administrator writes it', () => {
  const fields = [
    field('a', 'currency', {label: 'Ingresos (año)'}),
    field('b', 'currency', {label: 'Gastos'}),
    field('ab', 'currency', {label: 'Gastos'}),
  ];
  const read = text => readFormula(text, fields, '1.234,56');

  it.each([
    ['[ingresos (ANO)]-[Gastos (2)]', 'a - ab'],
    ['[Gastos] x 0,3 + 1.000', 'b * 0.3 + 1000'],
    ['MIN([Gastos] ÷ 1,5; 1 500 000)', 'min(b / 1.5, 1500000)'],
    ['max([Gastos], 5)', 'max(b, 5)'],
  ])('%s is stored as %s', (text, formula) =>
    expect(read(text)).toEqual({formula}),
  );

  it.each([
    ['[Ventas] + 1', 'unknownField'],
    ['Gastos + 1', 'unknownField'],
    ['round([Gastos] / 3,2)', 'unclearComma'],
    ['1.50.000', 'unclearNumber'],
    ['[Ingresos (año)][Gastos]', 'notAFormula'],
    ['[Gastos] × 30%', 'notAFormula'],
    ['', 'notAFormula'],
  ])('%j is refused as %s', (text, problem) =>
    expect(read(text)).toEqual({problem}),
  );

  it.each(NUMBER_FORMATS)('reads back unchanged in the format %s', format => {
    for (const formula of [
      'min(a * 0.125, 1500000) - ab',
      'round(b * 0.3 + 1000, 0)',
      '(a + b) / 12',
    ]) {
      expect(
        readFormula(
          writeFormula(formula, namesOf(fields), format),
          fields,
          format,
        ),
      ).toEqual({formula});
    }
  });
});

describe('pasted options', () => {
  it.each([
    'Coffee\r\n\r\n Cacao \nCoffee\n',
    'Coffee\tCacao',
    '• Coffee\n- Cacao',
    'Coffee, Cacao',
    'Coffee;Cacao',
  ])('%j are a list of two', text =>
    expect(readOptions(text)).toEqual(['Coffee', 'Cacao']),
  );

  it('keep their commas when each has a line', () => {
    expect(readOptions('Yes, in full\nNo')).toEqual(['Yes, in full', 'No']);
  });
});

describe('a meaning', () => {
  it.each([
    ['Loan amount', 'currency', 'amount'],
    ['FECHA DE NACIMIENTO', 'date', 'dateOfBirth'],
    ['Cédula', 'idNumber', 'idNumber'],
    ['Spouse’s date of birth', 'date', undefined],
    ['Term in weeks', 'number', undefined],
    ['Monto de la cuota', 'currency', undefined],
  ] as const)('suggested for %s (%s) is %s', (label, type, meaning) =>
    expect(suggestMeaning(label, type)).toBe(meaning),
  );
});

describe('a field’s sheet', () => {
  const i18n = createI18n('en');
  const texts = {
    forms: i18n.getFixedT(null, 'forms'),
    templates: i18n.getFixedT(null, 'templates'),
  };
  function save(opened, changes = {}) {
    const others = fieldsOf(loan).filter(({key}) => key !== opened.key);
    return readField(
      {...toDraft(opened, others, colombia.numberFormat), ...changes},
      opened.key,
      others,
      colombia,
      texts,
    );
  }

  it('gives back the field that it was opened with', () => {
    expect(fieldsOf(loan).map(each => save(each).field)).toEqual(
      fieldsOf(loan),
    );
  });

  it('does not split a lone option at its comma', () => {
    const consent = field('agrees', 'select', {options: ['Yes, I agree']});
    expect(save(consent).field).toEqual(consent);
  });

  it('reads limits in the institution’s format, and suggests no meaning that is taken', () => {
    expect(
      save(blankField('currency'), {label: 'Amount', min: '$ 1.500'}).field,
    ).toEqual({
      key: 'amount_2',
      label: 'Amount',
      type: 'currency',
      required: false,
      min: 1500,
    });
  });

  it.each([
    [{min: '500', max: '100'}, {max: 'The minimum is above the maximum.'}],
    [{max: '123456789012345678'}, {max: 'This number is too large.'}],
    [{label: ' '}, {label: 'Give the field a label.'}],
    [
      {calculated: true, formula: '[Left each month]'},
      {formula: expect.stringContaining('depends on itself')},
    ],
    [
      {coreField: 'amount'},
      {coreField: 'Another field fills the same core field.'},
    ],
  ])('refuses %j under the input at fault', (changes, errors) => {
    const income = fieldsOf(loan).find(({key}) => key === 'monthly_income');
    expect(save(income, changes)).toMatchObject({isValid: false, errors});
  });
});

describe('editing a form', () => {
  it('moves a field over the edge of its section', () => {
    const amount = loan.sections[1].fields[0];
    const moved = moveField(amount, -1)(loan);
    expect(moved.sections[0].fields.at(-1)).toBe(amount);
    expect(moveField(amount, 1)(moved)).toEqual(loan);
  });

  it('copies a section whose logic reads its own fields', () => {
    const copy = duplicateSection(loan.sections[2], 'Spouse')(loan).sections[3];
    const [income, hasOther, other, expenses, left] = copy.fields;
    expect(other.showIf).toEqual({key: hasOther.key, equals: 'Yes'});
    expect(left.formula).toBe(`${income.key} + ${other.key} - ${expenses.key}`);
  });

  it('keeps a field or rule whose place a colleague has removed', () => {
    const empty = {sections: [], rules: []};
    expect(
      keysOf(putField(loan.sections[0], field('mine', 'text'))(empty)),
    ).toEqual(['mine']);
    expect(putRule(loan.rules[0], loan.rules[0])(empty).rules).toEqual(
      loan.rules,
    );
  });

  it('loses no field and breaks nothing, through any moves and copies', () => {
    const step = fc.tuple(fc.nat(3), fc.nat(), fc.constantFrom(-1, 1));
    fc.assert(
      fc.property(fc.array(step, {maxLength: 12}), steps => {
        const edited = steps.reduce((content, [kind, pick, by]) => {
          const section = content.sections[pick % content.sections.length];
          const picked = fieldsOf(content)[pick % fieldsOf(content).length];
          return [
            moveField(picked, by),
            moveSection(section.key, by),
            duplicateField(picked, 'Copy'),
            duplicateSection(section, 'Copy'),
          ][kind](content);
        }, loan);
        expect(keysOf(edited)).toEqual(expect.arrayContaining(keysOf(loan)));
        expect(templateProblems(edited)).toEqual([]);
      }),
    );
  });
});
