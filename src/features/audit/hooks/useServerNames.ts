import {useServerQuery} from '@core/hooks';
import {useConnections} from '@features/institution';
import {listApiKeys} from '@vereda/domain/integrations/apiKeys';
import {listWebhooks} from '@vereda/domain/integrations/webhooks';

/** The names, by id, of what only the server holds. */
export function useServerNames() {
  const {connections = []} = useConnections();
  const webhooks = useServerQuery(listWebhooks, {}).data?.webhooks ?? [];
  const keys = useServerQuery(listApiKeys, {}).data?.keys ?? [];
  return new Map(
    [...connections, ...webhooks, ...keys].map(({id, name}) => [id, name]),
  );
}
