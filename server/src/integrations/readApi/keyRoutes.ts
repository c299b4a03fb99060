import {
  createApiKey,
  listApiKeys,
  revokeApiKey,
} from '@vereda/domain/integrations/apiKeys';
import {Refusal} from '@vereda/domain/wire/errors';
import type {Api} from '../../platform/http/Api';
import type {Services} from '../../platform/subject';
import {makeKey, readKeys, revokeKeys} from './keys';

export function keyRoutes(api: Api, services: Services) {
  api.route(listApiKeys, ['admin'], async () => ({
    keys: await readKeys(services),
  }));

  api.route(createApiKey, ['admin'], ({viewer, params, body}) =>
    services.write(async tx => ({
      key: await makeKey(tx, {...params, ...body, createdBy: viewer.id}),
    })),
  );

  api.route(revokeApiKey, ['admin'], ({viewer, params}) =>
    services.write(async tx => {
      if (!(await readKeys(tx)).some(({id}) => id === params.id)) {
        throw new Refusal('not_found');
      }
      await revokeKeys(tx, viewer.id, params.id);
      return {};
    }),
  );
}
