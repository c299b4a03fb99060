import type {Subject} from '../platform/subject';
import {exportRoutes} from './exports/routes';
import {keyRoutes} from './readApi/keyRoutes';
import {readRoutes} from './readApi/routes';
import {migrations} from './tables';
import {pruneDeliveries, queueOutcomes} from './webhooks/deliveries';
import {webhookRoutes} from './webhooks/routes';
import {sendDeliveries, sweepDeliveries} from './webhooks/send';

export const integrations: Subject = {
  migrations,
  routes(api, services) {
    webhookRoutes(api, services);
    keyRoutes(api, services);
    readRoutes(api, services);
    exportRoutes(api, services);
  },
  onOutcomes: queueOutcomes,
  jobs: {sendDeliveries, sweepDeliveries, pruneDeliveries},
  schedules: {sweepDeliveries: '* * * * *', pruneDeliveries: '50 7 * * *'},
  wrappedColumns: [{table: 'webhooks', column: 'wrappedTarget'}],
};
