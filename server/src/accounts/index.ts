import type {Subject} from '../platform/subject';
import {authRoutes} from './authRoutes';
import {mailResetCode} from './newPassword';
import {rosterRoutes} from './rosterRoutes';
import {loadTeams, loadUsers} from './store';
import {migrations} from './tables';
import {pruneTries} from './throttle';
import {eraseUser} from './users';

declare module '../platform/transaction' {
  interface Jobs {
    pruneTries: {};
  }
}

export const accounts: Subject = {
  migrations,
  entities: {
    user: {load: loadUsers},
    team: {load: loadTeams},
  },
  routes(api, services) {
    authRoutes(api, services);
    rosterRoutes(api, services);
  },
  jobs: {mailResetCode, pruneTries},
  schedules: {pruneTries: '40 * * * *'},
  eraseUser,
};
