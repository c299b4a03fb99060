import {hash} from 'node:crypto';
import {setTimeout as pause} from 'node:timers/promises';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {z} from 'zod';
import {CoreError, type JournalEntry} from '../adapter';
import type {CoreReply, CoreRequest} from '../transport';
import {EarlyDecision, errorCodes, refusalError, type Fineract} from './api';
import {
  readHeldCommand,
  rivalIsHeld,
  searchHeldCommands,
  type CommandMark,
} from './heldCommands';

const BUSY_PAUSES_MS = [250, 750, 2000];
/** A crash inside Fineract leaves a key busy for good. */
const STUCK_AFTER_MS = 10 * MINUTE_MS;
const MAX_ROUNDS = 25;

const heldSchema = z.object({
  commandId: z.int(),
  rollbackTransaction: z.literal(true),
});

interface Write<Result> extends CommandMark {
  /** Writes of one name share a key, so Fineract performs at most one of them. */
  name: string;
  find(): Promise<Result | undefined>;
  request(): Promise<Pick<CoreRequest, 'path' | 'query' | 'json'>>;
  /** True when the next `request()` will have mended what Fineract refused. */
  amend?(refusal: CoreReply): boolean;
}

/** Derived, so that a server restored from a backup meets its own later writes. */
const keyOf = (name: string, {spentKeys}: JournalEntry) =>
  `${hash('sha256', name).slice(0, 32)}-${spentKeys}`;

const isBusy = ({status}: CoreReply) => status === 425 || status === 409;

const isReplay = ({headers, status}: CoreReply) =>
  headers.get('x-served-from-cache') === 'true' && status !== 425;

/** Whether the command itself ran and failed, which uses its key up. */
const isDefiniteRefusal = (reply: CoreReply) =>
  [400, 403, 404].includes(reply.status) &&
  errorCodes(reply).some(code => code !== 'error.msg.not.authorized');

/**
 * Looks first, and writes only what is missing. A key is given up only once
 * Fineract shows it to be spent, so a request that is still on its way can
 * never add to a later one.
 */
export async function writeOnce<Result>(
  fineract: Fineract,
  write: Write<Result>,
): Promise<Result> {
  const {journal, clock} = fineract;
  const pauses = [...BUSY_PAUSES_MS];
  let refusal: CoreReply | undefined;
  let acceptedKey: string | undefined;

  const spendKey = (entry: JournalEntry) =>
    journal.save(write.name, entry, {spentKeys: entry.spentKeys + 1});

  const noteHeld = (entry: JournalEntry, heldAs: number) =>
    journal.save(write.name, entry, {...entry, heldAs});

  async function followHeld(entry: JournalEntry) {
    const command = await readHeldCommand(fineract, entry, write);
    if (command.waiting) {
      throw command.ours
        ? new EarlyDecision('referred', 'awaitingChecker')
        : rivalIsHeld(entry.heldAs);
    }
    await spendKey(entry);
    if (command.ours && command.turnedDown) {
      throw new EarlyDecision('declined', 'rejected');
    }
  }

  async function waitWhileBusy(entry: JournalEntry, reply: CoreReply) {
    const held = await searchHeldCommands(fineract, write);
    if (held) {
      return noteHeld(entry, held.id);
    }
    const busySince = entry.busySince ?? clock.now();
    if (clock.now() - busySince >= STUCK_AFTER_MS) {
      return spendKey(entry);
    }
    await journal.save(write.name, entry, {...entry, busySince});
    if (pauses.length === 0) {
      throw refusalError(reply);
    }
    await pause(pauses.shift());
  }

  async function send(entry: JournalEntry) {
    const key = keyOf(write.name, entry);
    const reply = await fineract.send({
      method: 'POST',
      headers: {'idempotency-key': key},
      ...(await write.request()),
    });
    const held = heldSchema.safeParse(reply.json).data;
    if (reply.ok && held) {
      await noteHeld(entry, held.commandId);
    } else if (isReplay(reply) || (reply.ok && key === acceptedKey)) {
      await spendKey(entry);
    } else if (isBusy(reply)) {
      await waitWhileBusy(entry, reply);
    } else if (isDefiniteRefusal(reply)) {
      await spendKey(entry);
      // It may be a duplicate of what we want, so look once more first.
      refusal = reply;
    } else if (reply.ok) {
      acceptedKey = key;
    } else {
      throw refusalError(reply);
    }
  }

  for (let round = 0; round < MAX_ROUNDS; round++) {
    // Opened before looking, so the look sees whatever an earlier key made.
    const entry = await journal.open(write.name);
    const found = await write.find();
    if (found) {
      await journal.close(write.name, entry);
      return found;
    }
    if (refusal && !write.amend?.(refusal)) {
      throw refusalError(refusal);
    }
    refusal = undefined;
    await (entry.heldAs ? followHeld(entry) : send(entry));
  }
  throw new CoreError(
    'core_misconfigured',
    `Fineract does not show the ${write.entity} that it accepted`,
  );
}
