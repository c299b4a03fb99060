import {checkAnswers} from '@vereda/domain/forms/checkAnswers';
import {readText} from '@vereda/domain/forms/typing';
import {
  applicantSchema,
  type Applicant,
} from '@vereda/domain/records/applicant';
import type {Field} from '@vereda/domain/records/formTemplate';

export const DETAIL_FIELDS = [
  {key: 'fullName', label: '', type: 'text', required: true},
  {key: 'idNumber', label: '', type: 'idNumber', required: true},
  {key: 'phone', label: '', type: 'phone', required: false},
  {key: 'address', label: '', type: 'text', required: false},
] as const satisfies Field[];

export type DetailKey = (typeof DETAIL_FIELDS)[number]['key'];
export type Details = Pick<Applicant, DetailKey>;

const LAYOUT = {sections: [{key: 'details', title: '', fields: DETAIL_FIELDS}]};

export const maxLengthOf = (key: DetailKey) =>
  applicantSchema.shape[key].maxLength ?? undefined;

/** What a search that found nobody says about the person to add. */
export function detailsFromQuery(query: string): Details {
  const isNumber = /\p{Nd}/u.test(query);
  const key = query.trim().startsWith('+')
    ? 'phone'
    : isNumber
      ? 'idNumber'
      : 'fullName';
  return {
    fullName: '',
    idNumber: '',
    phone: '',
    address: '',
    [key]: query.trim().slice(0, maxLengthOf(key)),
  };
}

/** Tidies what was typed and checks it, by the same rules as a form's fields. */
export function readDetails(typed: Details) {
  const details = detailsFromQuery('');
  for (const field of DETAIL_FIELDS) {
    const oneLine = typed[field.key].replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ');
    details[field.key] = readText(field, oneLine);
  }
  const {problems} = checkAnswers(
    LAYOUT,
    {answers: details, attachments: []},
    {today: '', currencyDecimals: 0},
  );
  return {details, faulty: new Set(problems.map(({key}) => key))};
}
