import {retryFailedApplication} from '@vereda/domain/supervision/wire';
import type {Subject} from '../platform/subject';
import {retryForAgent} from './retry';

const SUPERVISORS = ['supervisor'] as const;

export const supervision: Subject = {
  routes(api, services) {
    api.route(retryFailedApplication, SUPERVISORS, ({viewer, params}) =>
      services.write(tx => retryForAgent(tx, viewer, params.id)),
    );
  },
};
