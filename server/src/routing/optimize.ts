import {sql} from 'kysely';
import {inStartOrder} from '@vereda/domain/routes/schedule';
import type {RouteRequest} from '@vereda/domain/routes/wire';
import {Refusal} from '@vereda/domain/wire/errors';
import {readInstitution} from '../institution/settings';
import {anyOf} from '../platform/database/rows';
import type {Services} from '../platform/subject';
import type {Transaction} from '../platform/transaction';
import {readSpeed} from '../tracking/read';

/** An order is no edit: it leaves a visit's stamps alone, so it can overwrite nobody's. */
async function saveOrder(
  tx: Transaction,
  agentId: string,
  stops: {id: string}[],
) {
  const ids = stops.map(({id}) => id);
  const place = sql<number>`array_position(${ids}::uuid[], id)`;
  const moved = await tx.db
    .updateTable('appointments')
    .set({routeOrder: place})
    .where('id', '=', anyOf(ids))
    .where('agentId', '=', agentId)
    .where('sealedDetails', 'is not', null)
    .where('routeOrder', 'is distinct from', place)
    .returning('id')
    .execute();
  moved.forEach(({id}) => tx.feed.publish(agentId, 'appointment', id));
}

/** Plans at the agent's own speed, and keeps the order for their supervisor to see. */
export async function optimize(
  services: Services,
  agentId: string,
  request: RouteRequest,
) {
  const [speed, {scheduledFlexMin}] = await Promise.all([
    readSpeed(services, agentId),
    readInstitution(services),
  ]);
  let route;
  try {
    route = await services.planRoute(request, {
      speed,
      flexMin: scheduledFlexMin,
    });
  } catch (err) {
    services.log.error({err}, 'route planning failed');
  }
  const stops = route?.stops ?? inStartOrder(request.stops);
  await services.write(tx => saveOrder(tx, agentId, stops));
  if (!route) {
    throw new Refusal('unavailable', 'The route could not be planned.');
  }
  return {...route, speedKmh: speed};
}
