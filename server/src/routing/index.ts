import type {Subject} from '../platform/subject';
import type {createPlanner} from './solver/planner';

declare module '../platform/subject' {
  interface Ports {
    planRoute: ReturnType<typeof createPlanner>;
  }
}

export const routing: Subject = {};
