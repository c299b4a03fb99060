import {announceKey} from '../platform/sealing/runningKeys';
import {SetupError} from '../platform/settings';
import {isUnfinishedRestore} from '../privacy/origin';
import {startServer} from '../server';
import {withServices, type Command} from './command';

const refuseUnfinishedRestore = withServices(async services => {
  if (await isUnfinishedRestore(services)) {
    throw new SetupError(
      'This database was loaded from a dump, which brings back erased people and old sign-ins. Run finish-restore first.',
    );
  }
});

export const serve: Command = {
  summary:
    'Migrate the database, then answer requests and run jobs (the default)',
  async run(settings, ports, args) {
    const signalled = new Promise(resolve => {
      process.once('SIGINT', resolve).once('SIGTERM', resolve);
    });
    await refuseUnfinishedRestore(settings, ports, args);
    const server = await startServer(announceKey(settings), ports);
    ports.log.info({signal: await signalled}, 'stopping');
    await server.stop();
    ports.log.info('stopped');
  },
};
