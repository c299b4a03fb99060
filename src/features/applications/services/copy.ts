import {entryOf, fieldsOf} from '@vereda/domain/forms/fields';
import {currentVersion} from '@vereda/domain/forms/versions';
import type {Answer, Application} from '@vereda/domain/records/application';
import {Refusal} from '@vereda/domain/wire/errors';
import type {Workspace} from '@core/session/workspace';
import {idToReplace, standingOf} from '@features/applicants/services/standing';
import {newDraft} from './commands';

/**
 * A draft on the product's current form, with the answers that still have a field and
 * photos of its own. `missingPhotos` counts those that could not be read just now.
 * A signature stays behind, since it stands only for the answers that were signed.
 */
export async function prepareCopy(workspace: Workspace, original: Application) {
  const {records, attachments} = workspace;
  const applicant = records.get('applicant', original.applicantId);
  const before = records.get('formTemplate', original.templateId);
  if (!applicant || !before) {
    throw new Refusal('not_found');
  }
  const template =
    currentVersion(records.all('formTemplate'), original.productId) ?? before;
  const typesBefore = new Map(
    fieldsOf(before).map(({key, type}) => [key, type]),
  );
  const draft = newDraft(workspace, applicant, template);
  const answers = new Map<string, Answer>();
  let missingPhotos = 0;

  async function copyPhoto(id: Answer) {
    const file = original.attachments.find(each => each.id === id);
    const bytes = file && (await attachments.read(file).catch(() => undefined));
    if (!file || !bytes) {
      missingPhotos += 1;
      return undefined;
    }
    const own = await attachments.add(draft.id, file.kind, bytes);
    draft.attachments.push(own);
    return own.id;
  }

  await Promise.all(
    fieldsOf(template).map(async ({key, type}) => {
      const given =
        type !== 'signature' &&
        typesBefore.get(key) === type &&
        entryOf(original.answers, key);
      const answer = given && type === 'photo' ? await copyPhoto(given) : given;
      if (answer) {
        answers.set(key, answer);
      }
    }),
  );
  const copy: Application = {
    ...draft,
    // The applicant's details may be the very thing that has been corrected.
    answers: {...Object.fromEntries(answers), ...draft.answers},
    replaces: idToReplace(records, original),
  };
  return {copy, missingPhotos};
}

/** The original may have been retried or erased while its files were read. */
export function saveCopy(
  {records}: Workspace,
  originalId: string,
  copy: Application,
) {
  const original = records.get('application', originalId);
  if (!original || !standingOf(records, original).mayCopy) {
    throw new Refusal('wrong_state');
  }
  return records.save('application', copy);
}
