import {useServerQuery} from '@core/hooks';
import {
  listDeliveries,
  listWebhooks,
} from '@vereda/domain/integrations/webhooks';
import {SECOND_MS} from '@vereda/domain/time/units';

const LIVE = {pollMs: 3 * SECOND_MS};

export const useWebhooks = () => useServerQuery(listWebhooks, {}, LIVE);

export const useDeliveries = (id: string, show: 'all' | 'undelivered') =>
  useServerQuery(listDeliveries, {params: {id}, query: {show}}, LIVE);
