import {randomUUID} from 'node:crypto';
import {mkdir, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {ENTITY_NAMES} from '@vereda/domain/sync/entities';
import {dump} from '../support/backup';
import {capture} from '../support/fieldWork';
import {startLender} from '../support/lender';
import {aJpeg, AMOUNT_FIELD, anAppointment, TOWN} from '../support/records';
import {TestPhone} from '../support/TestPhone';
import {diskToJson} from './disk';

/** Records a database and a phone in the middle of a working day, as this release stores them. */
async function record(version: string) {
  const folder = join(__dirname, version);
  await mkdir(folder);
  const lender = await startLender();
  await lender.connectCore();
  const template = await lender.publishForm({
    fields: [AMOUNT_FIELD, {key: 'id', label: 'ID card', type: 'photo'}],
  });
  const phone = await TestPhone.signedIn(lender, lender.agent);
  const {records, tracker, clock} = phone.workspace;
  const photo = aJpeg(60);
  const places = [TOWN, {...TOWN, lat: 2.2}];
  async function pingFrom(place) {
    await phone.settle();
    phone.events.emit('fix', {...place, accuracyM: 10, at: clock.stamp()});
    await phone.settle();
  }

  const decided = await capture(phone, template, {}, {id: photo});
  const visit = records.save(
    'appointment',
    anAppointment(lender.agent, {id: decided.applicantId}),
  );
  records.save('note', {
    id: randomUUID(),
    subjectType: 'appointment',
    subjectId: visit.id,
    text: 'Call first',
    createdAt: clock.stamp(),
  });
  await tracker.startShift({title: 'On shift', body: 'Sharing your location'});
  await pingFrom(places[0]);
  await lender.untilStatus(decided, 'approved');
  await phone.syncNow();
  const allRecords = () =>
    Object.fromEntries(
      ENTITY_NAMES.map(entity => [entity, records.all(entity)]),
    );
  const onServer = allRecords();

  await phone.setSignal(false);
  await capture(phone, template, {status: 'draft'});
  const unsent = await capture(phone, template, {}, {id: photo});
  await pingFrom(places[1]);

  const {email, password} = lender.agent;
  const contents = {
    at: clock.stamp(),
    masterKey: lender.settings.masterKey.toString('base64'),
    agent: {email, password},
    photo: photo.toString('base64'),
    photoIds: [decided, unsent].map(({attachments}) => attachments[0].id),
    places,
    onServer,
    onPhone: allRecords(),
  };
  // The job queue makes its own schema, and older psql does not know pg_dump's \restrict.
  const sql = await dump(
    lender.databaseUrl,
    '--exclude-schema=graphile_worker',
  );
  await writeFile(
    join(folder, 'database.sql'),
    sql.replace(/^(--.*|\\(un)?restrict .*|)\n/gm, ''),
  );
  await writeFile(
    join(folder, 'phone.json'),
    JSON.stringify(diskToJson(phone.disk), null, 2),
  );
  await writeFile(
    join(folder, 'contents.json'),
    JSON.stringify(contents, null, 2),
  );
  await lender.stop();
}

void record(process.argv[2]);
