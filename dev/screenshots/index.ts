import {mkdirSync} from 'node:fs';
import {join} from 'node:path';
import {dayOf} from '@vereda/domain/time/calendar';
import type {Backend} from '../backend';
import {withBrowser, type NewPage} from '../preview/drive';
import {buildPreview} from '../preview/host';
import {runSample, seedHistory} from '../sample';
import {localTime} from '../sample/round';
import {TOWN} from '../town';
import {withBackend} from '../withBackend';
import {compose} from './compose';
import {shootAdministrator, shootAgent, shootSupervisor} from './scenes';

const FOLDER = join(__dirname, '../../docs/screenshots');
const MID_MORNING = '10:05';

async function takePictures(newPage: NewPage) {
  const {today, form, decision, route, appointments} =
    await shootAgent(newPage);
  const {liveMap, queue, team, metrics} = await shootSupervisor(newPage);
  const {builder, people} = await shootAdministrator(newPage);
  const pictures = {
    overview: [today, form, decision, route, liveMap],
    agents: [today, appointments, form, decision],
    supervisors: [liveMap, queue, metrics, team],
    administrators: [builder, people],
  };

  mkdirSync(FOLDER, {recursive: true});
  for (const [name, screens] of Object.entries(pictures)) {
    const {size} = await compose(
      newPage,
      screens,
      join(FOLDER, `${name}.webp`),
    );
    console.log(`${name}.webp: ${Math.round(size / 1000)} kB`);
  }
}

async function photographSample(backend: Backend) {
  const today = dayOf(Date.now(), TOWN.timeZone);
  await seedHistory(backend);
  backend.controls.clockOffsetMs = localTime(today, MID_MORNING) - Date.now();
  const stopSample = await runSample(backend);
  await withBrowser(backend, takePictures).finally(stopSample);
}

buildPreview()
  .then(() => withBackend(photographSample))
  .catch((error: unknown) => {
    console.error(error);
    process.exit(1);
  });
