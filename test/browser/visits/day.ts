import {DAY_MS} from '@vereda/domain/time/units';
import type {Lender} from '../../support/lender';
import {anApplicant, anAppointment, TOWN} from '../../support/records';
import {expect, type Phone} from '../support';

const DAY = new Date(Date.now() + DAY_MS).toISOString().slice(0, 10);

export const at = (time: string) => `${DAY}T${time}:00.000Z`;

/** Sets the server's clock, which new phones follow, so that no test meets midnight. */
export function beginAt(lender: Lender, time: string) {
  lender.controls.clockOffsetMs = Date.parse(at(time)) - Date.now();
}

export const kmNorth = (km: number) => ({
  ...TOWN,
  lat: TOWN.lat + km / 111.19508,
});

export async function book(
  {agent}: Lender,
  fullName: string,
  time: string,
  changes = {},
) {
  const applicant = await agent.save(
    'applicant',
    anApplicant(agent, {fullName}),
  );
  return agent.save(
    'appointment',
    anAppointment(agent, applicant, {
      start: at(time),
      address: applicant.address,
      ...changes,
    }),
  );
}

export const BY_START = [
  'Alba Rojas',
  'Berta Cano',
  'Ciro Lemus',
  'Dora Parra',
  'Efraín Mota',
];
export const BY_ROAD = [1, 3, 4, 2, 0].map(place => BY_START[place]);

/** Five visits on one road, booked back and forth: 7.5 km by start time, 2.5 km at best. */
export const bookZigzag = (lender: Lender) =>
  Promise.all(
    [2.5, 0.5, 2, 1, 1.5].map((km, place) =>
      book(
        lender,
        BY_START[place],
        ['10:00', '10:20', '10:40', '11:00', '11:20'][place],
        {
          ...kmNorth(km),
          durationMin: 10,
        },
      ),
    ),
  );

export const stopRows = (phone: Phone) =>
  phone.page.getByRole('button', {name: /ETA \d+:\d\d/});

export const seeStops = (phone: Phone, names: string[]) =>
  expect(stopRows(phone)).toHaveText(names.map(name => new RegExp(name)));

export async function openVisit(phone: Phone, name: string) {
  await phone.openTab('Appointments');
  await phone.text(name).last().click();
}

export async function startRoute(phone: Phone) {
  await phone.press('Start route');
  await phone.press('Agree and start');
}

export const onServer = ({supervisor}: Lender, {id}: {id: string}) =>
  expect.poll(() => supervisor.find('appointment', id));
