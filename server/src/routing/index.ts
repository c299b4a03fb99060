import {optimizeRoute} from '@vereda/domain/routes/wire';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {Refusal} from '@vereda/domain/wire/errors';
import {Api} from '../platform/http/Api';
import type {Subject} from '../platform/subject';
import {optimize} from './optimize';
import type {createPlanner} from './solver/planner';

declare module '../platform/subject' {
  interface Ports {
    planRoute: ReturnType<typeof createPlanner>;
  }
}

/** For each agent. Plans wait in one line, which nobody may fill alone. */
const PLANS_PER_MINUTE = 30;

export const routing: Subject = {
  routes({fastify}, services) {
    fastify.register(async scope => {
      const count = scope.createRateLimit({
        max: PLANS_PER_MINUTE,
        timeWindow: MINUTE_MS,
      });
      scope.addHook('preHandler', async request => {
        const limit = await count(request);
        if (!limit.isAllowed && limit.isExceeded) {
          throw new Refusal('rate_limited');
        }
      });
      new Api(scope).route(optimizeRoute, ['agent'], ({viewer, body}) =>
        optimize(services, viewer.id, body),
      );
    });
  },
};
