import {
  readApplication,
  readApplications,
  readProducts,
  readUsers,
  readVisit,
  readVisits,
} from '@vereda/domain/integrations/readApi';
import {Refusal} from '@vereda/domain/wire/errors';
import type {Api} from '../../platform/http/Api';
import type {Services} from '../../platform/subject';
import {
  selectApplications,
  selectProducts,
  selectStaff,
  selectVisits,
} from '../facts';
import {pageOf} from './paging';

const notFound = () => new Refusal('not_found');

export function readRoutes(api: Api, services: Services) {
  api.keyRoute(readApplications, ({query}) => {
    const {status, agentId, productId, changedSince = '-infinity'} = query;
    return pageOf(
      selectApplications(services, query)
        .where(eb => eb.and({status, agentId, productId}))
        .where('updatedAt', '>=', changedSince),
      query,
    );
  });

  api.keyRoute(readApplication, ({params}) =>
    selectApplications(services)
      .where('id', '=', params.id)
      .executeTakeFirstOrThrow(notFound),
  );

  api.keyRoute(readVisits, ({query}) => {
    const {status, agentId, productId} = query;
    return pageOf(
      selectVisits(services, query).where(eb =>
        eb.and({status, agentId, productId}),
      ),
      query,
    );
  });

  api.keyRoute(readVisit, ({params}) =>
    selectVisits(services)
      .where('id', '=', params.id)
      .executeTakeFirstOrThrow(notFound),
  );

  api.keyRoute(readUsers, ({query}) => pageOf(selectStaff(services), query));

  api.keyRoute(readProducts, async ({query}) => {
    const {items, next} = await pageOf(selectProducts(services), query);
    return {items: items.map(({record}) => record), next};
  });
}
