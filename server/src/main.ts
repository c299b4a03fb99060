import {createLog} from './platform/log';
import {createSmtpMailer} from './platform/mailer';
import {readSettings, SetupError, type Settings} from './platform/settings';
import type {Ports} from './platform/subject';
import {createPlanner} from './routing/solver/planner';
import {startServer} from './server';

type Command = (
  settings: Settings,
  ports: Ports,
  args: string[],
) => Promise<void>;

const serve: Command = async (settings, ports) => {
  const server = await startServer(settings, ports);
  await new Promise(resolve => {
    process.once('SIGINT', resolve).once('SIGTERM', resolve);
  });
  await server.stop();
};

const COMMANDS = new Map<string, Command>([['serve', serve]]);

async function main([name = 'serve', ...args]: string[]) {
  const command = COMMANDS.get(name);
  if (!command) {
    throw new SetupError(
      `The commands are: ${[...COMMANDS.keys()].join(', ')}.`,
    );
  }
  const settings = readSettings(process.env);
  const ports: Ports = {
    clock: Date,
    log: createLog(settings.logLevel),
    mailer: createSmtpMailer(settings),
    fetch,
    planRoute: createPlanner(),
  };
  await command(settings, ports, args);
}

main(process.argv.slice(2)).catch(error => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
