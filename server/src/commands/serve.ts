import {announceKey} from '../platform/sealing/runningKeys';
import {startServer} from '../server';
import type {Command} from './command';

export const serve: Command = {
  summary:
    'Migrate the database, then answer requests and run jobs (the default)',
  async run(settings, ports) {
    const signalled = new Promise(resolve => {
      process.once('SIGINT', resolve).once('SIGTERM', resolve);
    });
    const server = await startServer(announceKey(settings), ports);
    ports.log.info({signal: await signalled}, 'stopping');
    await server.stop();
    ports.log.info('stopped');
  },
};
