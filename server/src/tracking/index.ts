import {sendPings} from '@vereda/domain/tracking/wire';
import {oneByOne} from '../platform/oneByOne';
import type {Subject} from '../platform/subject';
import {loadShifts} from './read';
import {eraseTrail, pruneTrails} from './remove';
import {savePings} from './savePings';
import {saveShift} from './saveShift';
import {migrations} from './tables';

declare module '../platform/transaction' {
  interface Jobs {
    pruneTrails: {};
  }
}

export const tracking: Subject = {
  migrations,
  entities: {shift: {load: loadShifts, upsert: oneByOne(saveShift)}},
  routes(api, {write}) {
    api.route(sendPings, ['agent'], ({viewer, body}) =>
      write(tx => savePings(tx, viewer, body), {byIndex: true}),
    );
  },
  jobs: {pruneTrails},
  schedules: {pruneTrails: '30 7 * * *'},
  wrappedColumns: [{table: 'trails', column: 'wrappedKey'}],
  eraseUser: eraseTrail,
};
