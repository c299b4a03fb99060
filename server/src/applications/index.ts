import {oneByOne} from '../platform/oneByOne';
import type {Subject} from '../platform/subject';
import {loadApplications} from './read';
import {
  deleteDraft,
  eraseApplications,
  withdrawFinishedApplications,
} from './remove';
import {saveApplications} from './saveApplications';
import {migrations} from './tables';

declare module '../platform/transaction' {
  interface Jobs {
    withdrawFinishedApplications: {};
  }
}

export const applications: Subject = {
  migrations,
  entities: {
    application: {
      load: loadApplications,
      upsert: saveApplications,
      delete: oneByOne(deleteDraft),
    },
  },
  jobs: {withdrawFinishedApplications},
  schedules: {withdrawFinishedApplications: '20 7 * * *'},
  eraseApplicants: eraseApplications,
};
