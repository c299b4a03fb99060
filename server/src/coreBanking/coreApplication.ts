import {coreValues} from '@vereda/domain/coreBanking/coreFields';
import {recommend} from '@vereda/domain/forms/eligibility';
import {entryOf, fieldsOf} from '@vereda/domain/forms/fields';
import type {Applicant} from '@vereda/domain/records/applicant';
import {idNumberKey} from '@vereda/domain/text/idNumber';
import {loadApplicants} from '../applicants/store';
import {sealedForm} from '../applications/tables';
import {imageTypeOf, readFile} from '../attachments/files';
import {readInstitution} from '../institution/settings';
import type {Reader} from '../platform/transaction';
import {loadTemplates} from '../templates/store';
import {
  CoreError,
  type ApplicationRef,
  type CoreApplication,
} from './adapters/adapter';
import type {Claim} from './claim';

const erased = () => new CoreError('core_rejected', 'The applicant was erased');

function clientOf({keyring}: Reader, applicant: Applicant) {
  const {fullName, phone, address, consentAt} = applicant;
  const idNumber = idNumberKey(applicant.idNumber);
  // Derived, not stored, so that it outlives a restored backup and needs no lock.
  const hash = keyring.fingerprint(`core client/${idNumber || applicant.id}`);
  const ref = `vereda-${hash.toString('hex', 0, 16)}`;
  return {ref, fullName, idNumber, phone, address, consentAt};
}

/** Unseals what the core gets of an application. Files are read one at a time, when sent. */
export async function openCoreApplication(
  reader: Reader,
  {application, attachments}: Claim,
): Promise<Omit<CoreApplication, keyof ApplicationRef>> {
  const {key, sealedForm: sealed} = application;
  const [[applicant], [template], {currency}] = await Promise.all([
    loadApplicants(reader, [application.applicantId]),
    loadTemplates(reader, [application.templateId]),
    readInstitution(reader),
  ]);
  if (!key || !sealed || !applicant || !template || applicant.erased) {
    throw erased();
  }
  const {answers} = sealedForm.open(key, application.id, sealed);
  const fields = fieldsOf(template);

  return {
    submittedAt: application.submittedAt ?? application.syncedAt,
    agentId: application.agentId,
    currency,
    client: clientOf(reader, applicant),
    fields: coreValues(fields, answers),
    recommendation: recommend(template, answers),
    documents: attachments.map(({id, kind}) => ({
      id,
      kind,
      label:
        fields.find(field => entryOf(answers, field.key) === id)?.label ?? '',
      async read() {
        const bytes = await readFile(reader, key, id);
        const contentType = imageTypeOf(bytes);
        if (!contentType) {
          throw erased();
        }
        return {bytes, contentType};
      },
    })),
  };
}
