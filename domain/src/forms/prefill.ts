import type {Applicant} from '../records/applicant';
import type {Answers} from '../records/application';
import type {FieldMeaning} from '../records/formTemplate';
import {fieldsOf, type FormLayout} from './fields';
import {readText} from './typing';

/** The answers that the applicant's record already gives, found by meaning. */
export function prefillAnswers(
  template: FormLayout,
  applicant: Pick<Applicant, 'fullName' | 'idNumber' | 'phone'>,
): Answers {
  const known: Partial<Record<FieldMeaning, string>> = {
    name: applicant.fullName,
    idNumber: applicant.idNumber,
    phone: applicant.phone,
  };
  return Object.fromEntries(
    fieldsOf(template).flatMap(field => {
      const text = field.meaning && known[field.meaning];
      return text ? [[field.key, readText(field, text)]] : [];
    }),
  );
}
