import type {Subject} from '../platform/subject';
import {loadAppointments} from './read';
import {reassign} from './reassign';
import {eraseCheckInFixes, eraseVisits, withdrawFinishedVisits} from './remove';
import {saveAppointments} from './saveAppointments';
import {migrations} from './tables';

declare module '../platform/transaction' {
  interface Jobs {
    withdrawFinishedVisits: {};
  }
}

export const visits: Subject = {
  migrations,
  entities: {
    appointment: {load: loadAppointments, upsert: saveAppointments},
    reassignment: {load: async () => [], upsert: reassign},
  },
  jobs: {withdrawFinishedVisits},
  schedules: {withdrawFinishedVisits: '25 7 * * *'},
  eraseApplicants: eraseVisits,
  eraseUser: eraseCheckInFixes,
};
