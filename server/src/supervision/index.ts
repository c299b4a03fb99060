import {
  getAgentTrail,
  listInsights,
  listLiveAgents,
  retryFailedApplication,
} from '@vereda/domain/supervision/wire';
import type {Subject} from '../platform/subject';
import {migrations} from './evidence';
import {findInsights} from './insights';
import {readAgentTrail, readLiveAgents} from './live';
import {retryForAgent} from './retry';

const SUPERVISORS = ['supervisor'] as const;

export const supervision: Subject = {
  migrations,
  routes(api, services) {
    api.route(listLiveAgents, SUPERVISORS, async ({viewer}) => ({
      agents: await readLiveAgents(services, viewer),
    }));
    api.route(getAgentTrail, SUPERVISORS, ({viewer, params, query}) =>
      readAgentTrail(services, viewer, params.id, query.day),
    );
    api.route(listInsights, SUPERVISORS, async ({viewer}) => ({
      insights: await findInsights(services, viewer),
    }));
    api.route(retryFailedApplication, SUPERVISORS, ({viewer, params}) =>
      services.write(tx => retryForAgent(tx, viewer, params.id)),
    );
  },
};
