import {tab, type NewPage} from '../preview/drive';
import {LOAN} from '../sample/products';
import {openFramed} from './studio';

export async function shootAgent(newPage: NewPage) {
  const {app, press, shoot, close} = await openFramed(newPage, 'agent');
  const today = await shoot('Start route');

  await tab(app, 'Route').click();
  await press('Optimize');
  const route = await shoot(/shorter/);

  await tab(app, 'Appointments').click();
  const appointments = await shoot('Confirmed');

  await tab(app, 'Applications').click();
  await press(new RegExp(`${LOAN.product.name}.*Approved`));
  const decision = await shoot('Timeline');
  await press('Back');

  await press(new RegExp(`${LOAN.product.name}.*Draft`));
  await app.getByText('Livelihood').click();
  const form = await shoot('Main activity');

  await close();
  return {today, route, appointments, decision, form};
}

export async function shootSupervisor(newPage: NewPage) {
  const {app, shoot, close} = await openFramed(newPage, 'supervisor');
  const liveMap = await shoot('Stale');
  await tab(app, 'Queue').click();
  const queue = await shoot('Approved');
  await tab(app, 'Metrics').click();
  const metrics = await shoot(/Conversion/);
  await tab(app, 'Team').click();
  const team = await shoot(/Needs attention/i);
  await close();
  return {liveMap, queue, metrics, team};
}

export async function shootAdministrator(newPage: NewPage) {
  const tablet = await openFramed(newPage, 'admin', 'Tablet');
  await tablet.press(new RegExp(`^${LOAN.product.name}`));
  await tablet.press('New version');
  const builder = await tablet.shoot('Add section');
  await tablet.close();

  const phone = await openFramed(newPage, 'admin');
  await tab(phone.app, 'People').click();
  const people = await phone.shoot('Garzón North');
  await phone.close();
  return {builder, people};
}
