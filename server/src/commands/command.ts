import type {Settings} from '../platform/settings';
import type {Ports, Services} from '../platform/subject';
import {openServices} from '../server';

export interface Command {
  /** What follows the command's name. */
  usage?: string;
  summary: string;
  run(settings: Settings, ports: Ports, args: string[]): Promise<void>;
}

/** For a command that needs the database, and neither listens nor runs jobs. */
export const withServices =
  (
    work: (services: Services, args: string[]) => Promise<void>,
  ): Command['run'] =>
  async (settings, ports, args) => {
    const services = await openServices(settings, ports);
    try {
      await work(services, args);
    } finally {
      await services.db.destroy();
    }
  };
