import {setImmediate as nextTurn} from 'node:timers/promises';
import {awaitsDecision} from '@vereda/domain/applications/status';
import {SECOND_MS} from '@vereda/domain/time/units';
import {createLog} from '@vereda/server/platform/log';
import {codeOf} from '@core/Fault';
import {eventually} from '../support/eventually';
import {startLender, type Lender} from '../support/lender';
import {AMOUNT_FIELD} from '../support/records';
import {FAULTS, stormyLink} from './faults';
import {expectPromisesKept, expectSavesShown} from './promises';
import {isRetryable, retry, WORK} from './work';
import {World} from './World';

const STEPS = 180;

// A seed fixes every choice, though not how real requests interleave.
const [FIRST_SEED, LAST_SEED = FIRST_SEED] = (
  process.env.SIMULATION_SEEDS ?? '1-12'
)
  .split('-')
  .map(Number);
const SEEDS = Array.from(
  {length: LAST_SEED - FIRST_SEED + 1},
  (_, index) => FIRST_SEED + index,
);

let lender: Lender;
let template;
beforeAll(async () => {
  // Erasure receipts are logged at any level, and would bury the errors.
  const log = createLog('error', {
    write: line => line.includes('"receipts"') || process.stderr.write(line),
  });
  lender = await startLender({ports: {log}});
  await lender.connectCore();
  const photos = ['front', 'back'].map(key => ({
    key,
    label: key,
    type: 'photo',
  }));
  template = await lender.publishForm({fields: [AMOUNT_FIELD, ...photos]});
});
afterAll(() => lender.stop());

const isUp = phone => phone.isRunning && phone.workspace;
const isExpired = phone => phone.workspace.credentials.needsOnlineSignIn;

async function step(world: World) {
  const person = world.pick([...world.holders, ...world.agents]);
  const {phone, user} = person;
  if (!isUp(phone)) {
    return phone.launch();
  }
  const doesWork = person !== world.spare;
  if (doesWork) {
    expectSavesShown(world, person);
  }
  const act = isExpired(phone)
    ? () => phone.signIn(user)
    : world.pickWeighted(doesWork && world.below(2) ? WORK[user.role] : FAULTS);
  try {
    await act(world, person);
  } catch (error) {
    if (!['storage_full', 'unreachable'].includes(codeOf(error))) {
      throw error;
    }
  }
  await (world.below(2) ? phone.settle() : nextTurn());
}

async function heal(world: World) {
  world.isStormy = false;
  for (const {phone} of world.holders) {
    Object.assign(phone, {isDiskFull: false, beforeWrite: () => {}});
    await (isUp(phone) ? phone.settle() : phone.launch());
    await phone.setSignal(true);
  }
  await eventually(async () => {
    await Promise.all(world.held.splice(0).map(release => release()));
    let isQuiet = true;
    for (const person of world.holders) {
      const {phone, user} = person;
      await phone.wait(SECOND_MS);
      await phone.syncNow();
      if (isExpired(phone)) {
        await phone.signIn(user);
      }
      const applications = phone.records.all('application');
      const failed = world.agents.includes(person)
        ? applications.filter(held => isRetryable(held, phone))
        : [];
      failed.forEach(application => retry(world, person, application));
      isQuiet &&=
        phone.unsent.every(({delivery}) => delivery.isRefused) &&
        !applications.some(({status}) => awaitsDecision(status));
    }
    return isQuiet;
  });
  // A cold start, so that the promises are about what is stored.
  await Promise.all(world.holders.map(({phone}) => phone.launch()));
}

it.each(SEEDS)(
  'loses, repeats and leaks nothing through the storm of seed %i',
  async seed => {
    const world = await World.create(lender, template, seed);
    world.people.forEach(({phone}) => (phone.link = stormyLink(world)));
    for (let count = 0; count < STEPS; count++) {
      await step(world);
    }
    await heal(world);
    await expectPromisesKept(world);
    lender.core.documents.length = 0;
  },
);
