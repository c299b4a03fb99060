import {setImmediate} from 'node:timers/promises';
import {planRoute} from './planRoute';

/**
 * Plans one route at a time. However many agents ask at once, other requests
 * wait for one slice of work, not for a slice of each plan.
 */
export function createPlanner(): typeof planRoute {
  let free: Promise<unknown> = Promise.resolve();
  return (request, settings) => {
    const route = free.then(() => planRoute(request, settings));
    free = Promise.allSettled([route]).then(() => setImmediate());
    return route;
  };
}
