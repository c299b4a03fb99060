import {anAppointment, TOWN} from '../../support/records';

export const at = (time: string, day = '2027-03-10') =>
  `${day}T${time}:00.000Z`;
export const ms = (time: string) => Date.parse(at(time));

export const north = (km: number) => ({...TOWN, lat: TOWN.lat + km / 111.195});

export const visit = (time: string, km: number, changes = {}) =>
  anAppointment(
    {id: 'ana'},
    {id: 'rosa'},
    {start: at(time), ...north(km), status: 'confirmed', ...changes},
  );
