import {randomUUID} from 'node:crypto';
import {createLog} from '@vereda/server/platform/log';
import {addNote} from '@features/notes/services/addNote';
import {startLender} from '../../support/lender';
import {anApplicant, anApplication, anAppointment} from '../../support/records';
import type {TestPhone} from '../../support/TestPhone';
import {
  MARKED_PERSON,
  MARKED_PLACE,
  markedAnswers,
  markedPhoto,
  MARKS,
} from './marks';

/** A lender with a core, whose server's log a test can read. */
export async function startLoggedLender(level: string) {
  const logLines: string[] = [];
  const log = createLog(level, {write: line => logLines.push(line)});
  const lender = await startLender({ports: {log}});
  await lender.connectCore();
  return Object.assign(lender, {logLines});
}

/** Puts every mark but the core's on a phone: a person, an application, two visits and notes. */
export async function doMarkedWork({workspace}: TestPhone, form, person = {}) {
  const {records, attachments, user, clock} = workspace;
  const at = clock.stamp();
  const applicant = records.save(
    'applicant',
    anApplicant(user(), {...MARKED_PERSON, consentAt: at, ...person}),
  );
  const id = randomUUID();
  const photo = await attachments.add(id, 'photo', markedPhoto());
  const application = records.save(
    'application',
    anApplication(user(), applicant, form, {
      id,
      answers: {...markedAnswers(), card: photo.id},
      attachments: [photo],
      submitLat: MARKED_PLACE.lat,
      submitLng: MARKED_PLACE.lng,
    }),
  );
  const [visit] = [
    {
      status: 'completed',
      checkIn: {at, fix: {...MARKED_PLACE, at, accuracyM: 8}, flags: []},
    },
    {status: 'cancelled', cancelReason: MARKS.cancelReason},
  ].map(outcome =>
    records.save(
      'appointment',
      anAppointment(user(), applicant, {
        ...MARKED_PLACE,
        address: MARKS.visitAddress,
        ...outcome,
      }),
    ),
  );
  addNote(workspace, {subjectType: 'application', subjectId: id}, MARKS.note);
  addNote(
    workspace,
    {subjectType: 'appointment', subjectId: visit.id},
    MARKS.note,
  );
  return {applicant, application, photo, visit};
}

/** All that the phone's own key opens: every value and every file. */
export async function openedStorage({workspace, disk}: TestPhone) {
  const {vault, files} = workspace;
  const values = vault.names('').map(name => vault.get(name));
  const fileIds = [...(disk.folders.get(vault.id)?.keys() ?? [])];
  return Buffer.concat([
    Buffer.from(JSON.stringify(values)),
    ...(await Promise.all(fileIds.map(id => files.read(id)))),
  ]);
}
