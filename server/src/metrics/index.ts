import {
  getMetrics,
  getRanking,
  previewMetric,
} from '@vereda/domain/metrics/wire';
import {ROLES} from '@vereda/domain/records/user';
import {oneByOne} from '../platform/oneByOne';
import type {Subject} from '../platform/subject';
import {
  deleteDefinition,
  loadDefinitions,
  readDefinitions,
  refusalOf,
  saveDefinition,
} from './definitions';
import {readRanking} from './ranking';
import {readReport} from './report';
import {migrations} from './tables';

export const metrics: Subject = {
  migrations,
  entities: {
    metricDefinition: {
      load: loadDefinitions,
      upsert: oneByOne(saveDefinition),
      delete: oneByOne(deleteDefinition),
    },
  },
  routes(api, services) {
    api.route(getMetrics, ROLES, async ({viewer, query}) =>
      readReport(services, viewer, query, await readDefinitions(services)),
    );
    api.route(getRanking, ['supervisor', 'admin'], input =>
      readRanking(services, input.viewer, input),
    );
    api.route(previewMetric, ['admin'], async ({viewer, body}) => {
      const refusal = refusalOf(body);
      if (refusal) {
        throw refusal;
      }
      return readReport(services, viewer, {period: 'month'}, [body]);
    });
  },
};
