import {
  listConnections,
  listFailures,
  removeConnection,
  retryFailures,
  saveConnection,
  testConnection,
} from '@vereda/domain/coreBanking/wire';
import type {Subject} from '../platform/subject';
import {eraseCases} from './cases';
import {
  deleteConnection,
  loadConnections,
  storeConnection,
  tryConnection,
} from './connections';
import {readFailures, retryAllFailed} from './failures';
import {qualify} from './qualify';
import {checkNewAddress} from './readdressing';
import {sweepCoreCases} from './sweep';
import {migrations} from './tables';

export const coreBanking: Subject = {
  migrations,
  jobs: {qualify, sweepCoreCases},
  schedules: {sweepCoreCases: '* * * * *'},
  wrappedColumns: [{table: 'coreConnections', column: 'wrappedSecret'}],
  eraseApplicants: eraseCases,
  routes(api, services) {
    const {write} = services;
    api.route(listConnections, ['admin'], async () => ({
      connections: (await loadConnections(services)).map(({id, settings}) => ({
        ...settings,
        id,
      })),
    }));
    api.route(saveConnection, ['admin'], async ({viewer, params, body}) => {
      await checkNewAddress(services, params.id, body);
      return write(tx => storeConnection(tx, viewer, params.id, body));
    });
    api.route(removeConnection, ['admin'], async ({viewer, params}) => {
      await write(tx => deleteConnection(tx, viewer, params.id));
      return {};
    });
    api.route(testConnection, ['admin'], ({params, body}) =>
      tryConnection(services, params.id, body),
    );
    api.route(listFailures, ['admin'], () => readFailures(services));
    api.route(retryFailures, ['admin'], async ({viewer}) => ({
      retried: await retryAllFailed(services, viewer),
    }));
  },
};
