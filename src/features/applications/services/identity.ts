import {entryOf, fieldsOf, type FormLayout} from '@vereda/domain/forms/fields';
import type {Applicant} from '@vereda/domain/records/applicant';
import type {Answers} from '@vereda/domain/records/application';
import type {FieldMeaning} from '@vereda/domain/records/formTemplate';
import {idNumberKey} from '@vereda/domain/text/idNumber';

const DETAIL_OF: Partial<
  Record<FieldMeaning, 'fullName' | 'idNumber' | 'phone'>
> = {name: 'fullName', idNumber: 'idNumber', phone: 'phone'};

/**
 * Where the form describes the applicant otherwise than their record does, spelling
 * aside. The core's client is made from the record, so the two have to agree.
 */
export const identityChanges = (
  template: FormLayout,
  answers: Answers,
  applicant: Applicant,
) =>
  fieldsOf(template).flatMap(field => {
    const detail = field.meaning && DETAIL_OF[field.meaning];
    const answer = entryOf(answers, field.key);
    return detail &&
      typeof answer === 'string' &&
      idNumberKey(answer) !== idNumberKey(applicant[detail])
      ? [{field, detail, before: applicant[detail], after: answer}]
      : [];
  });
