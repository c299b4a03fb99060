import type {Call, Reply} from '../faultyServer';
import type {Ledger} from './ledger';
import {ok, refuse, replyTo, type Route} from './protocol';

interface Command {
  id: number;
  /** Such as "CREATE_LOAN". */
  name: string;
  key: unknown;
  commandAsJson: string;
  processingResult?: 'Processed' | 'Awaiting Approval' | 'Rejected' | 'Error';
  reply?: Reply;
  perform(): object;
}

const REPLAYED = {'x-served-from-cache': 'true'};

/** Fineract's command log: idempotency keys, cached failures and maker-checker. */
export function createCommands(ledger: Ledger) {
  let log: Command[] = [];
  const mishaps = new Map<string, 'crash' | 'exception'>();

  const held = () =>
    log.filter(command => command.processingResult === 'Awaiting Approval');

  function complete(command: Command, perform = command.perform) {
    try {
      command.reply = ok(perform());
      command.processingResult = 'Processed';
    } catch (error) {
      command.reply = replyTo(error);
      command.processingResult = 'Error';
    }
    return command.reply;
  }

  function run(name: string, call: Call, perform: () => object): Reply {
    const key = call.headers['idempotency-key'];
    if (key && key.length > 50) {
      throw new Error('Data too long for column idempotency_key');
    }
    const commandAsJson = call.body.toString();
    // Neither the body nor the target is compared.
    const earlier = key && log.find(c => c.name === name && c.key === key);
    if (earlier) {
      const reply = earlier.reply ?? {status: 425, body: commandAsJson};
      return {...reply, headers: REPLAYED};
    }

    const id = ledger.nextId();
    const command: Command = {id, name, key, commandAsJson, perform};
    log.push(command);
    const mishap = mishaps.get(name);
    mishaps.delete(name);
    if (mishap === 'crash') {
      return {status: 502, body: '<h1>Bad Gateway</h1>'};
    }
    if (mishap === 'exception') {
      return complete(command, () => {
        throw new Error('NullPointerException');
      });
    }
    if (ledger.checked.has(name)) {
      command.processingResult = 'Awaiting Approval';
      return ok({commandId: id, rollbackTransaction: true});
    }
    return complete(command);
  }

  const audit = ({id, processingResult, commandAsJson}: Command) => ({
    id,
    processingResult,
    commandAsJson,
  });

  const routes: Route[] = [
    [
      /^GET \/audits$/,
      ({url: {searchParams: query}}) => {
        const from = Number(query.get('offset'));
        const pageItems = (query.get('status') === '2' ? held() : log)
          .filter(({name}) => name.endsWith(`_${query.get('entityName')}`))
          .slice(from, from + Math.min(100, Number(query.get('limit'))))
          .map(c => (query.has('includeJson') ? audit(c) : {id: c.id}));
        return ok(query.has('paged') ? {pageItems} : pageItems);
      },
    ],
    [
      /^GET \/audits\/(\d+)$/,
      (_, id) =>
        ok(
          audit(
            log.find(command => command.id === Number(id)) ??
              refuse(404, 'error.msg.command.id.invalid'),
          ),
        ),
    ],
  ];

  return {
    run,
    routes,
    /** A crash leaves the next such command's key busy; an exception is cached. */
    mishaps,
    /** What the job "Purge Processed Commands" does to old ones. */
    purge() {
      log = log.filter(command => command.processingResult !== 'Processed');
    },
    checker: {
      held,
      approveAll: () => held().forEach(command => complete(command)),
      rejectAll() {
        for (const command of held()) {
          command.processingResult = 'Rejected';
        }
      },
    },
  };
}

export type Commands = ReturnType<typeof createCommands>;
