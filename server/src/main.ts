import {Refusal} from '@vereda/domain/wire/errors';
import type {Command} from './commands/command';
import {createAdmin} from './commands/createAdmin';
import {endSignIns} from './commands/endSignIns';
import {finishRestore, printReceipts} from './commands/restore';
import {rotateKey} from './commands/rotateKey';
import {serve} from './commands/serve';
import {resolveHost} from './integrations/webhooks/addressGuard';
import {createWebhookPoster} from './integrations/webhooks/post';
import {createLog} from './platform/log';
import {createSmtpMailer} from './platform/mailer';
import {readSettings, SetupError} from './platform/settings';
import type {Ports} from './platform/subject';
import {createPlanner} from './routing/solver/planner';

const COMMANDS = new Map<string, Command>([
  ['serve', serve],
  ['create-admin', createAdmin],
  ['rotate-key', rotateKey],
  ['end-sign-ins', endSignIns],
  ['list-receipts', printReceipts],
  ['finish-restore', finishRestore],
]);

const HELP = [
  'The commands are:',
  ...[...COMMANDS].map(
    ([name, {usage = '', summary}]) =>
      `  ${name} ${usage}`.trimEnd() + `\n      ${summary}`,
  ),
].join('\n');

async function main([name = 'serve', ...args]: string[]) {
  const command = COMMANDS.get(name);
  // A stray argument, such as --dry-run, must not let a command go ahead.
  if (!command || (!command.usage && args.length > 0)) {
    throw new SetupError(HELP);
  }
  const settings = readSettings(process.env);
  const ports: Ports = {
    clock: Date,
    log: createLog(settings.logLevel),
    mailer: createSmtpMailer(settings),
    fetch,
    planRoute: createPlanner(),
    resolveHost,
    postWebhook: createWebhookPoster(),
  };
  await command.run(settings, ports, args);
}

/** One line for what the operator can mend, and the whole stack for anything else. */
function explain(error: NodeJS.ErrnoException) {
  if (error instanceof SetupError || error instanceof Refusal) {
    return error.message;
  }
  return error.code ? `${error.code}: ${error.message}` : error;
}

main(process.argv.slice(2)).catch(error => {
  console.error(explain(error));
  process.exit(1);
});
