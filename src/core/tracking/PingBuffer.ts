import type {LocationPing} from '@vereda/domain/records/shift';
import {correctStamps} from '@vereda/domain/sync/stamps';
import {sendPings} from '@vereda/domain/tracking/wire';
import {codeOf} from '../Fault';
import type {Delivery} from '../records/entry';
import type {SyncContext} from '../sync/context';
import {afterFailure, costsAnAttempt, isDue} from '../sync/delivery';
import {oneAtATime} from '../sync/oneAtATime';

const PREFIX = 'ping/';
const LARGEST_BATCH = 250;
const SMALLEST_BATCH = 10;
const UNTRIED: Delivery = {attempts: 0};

interface BufferedPing {
  ping: LocationPing;
  /** The clock's correction when it was stamped, which a later sync may prove wrong. */
  offsetMs: number;
}

/** Pings wait in the vault and travel apart from sync, so they never hold work back. */
export class PingBuffer {
  /** Never rejects: what is not sent stays for the next call. */
  readonly send = oneAtATime(() => this.sendAll());

  private readonly names: Set<string>;
  private batchSize = LARGEST_BATCH;
  private delivery = UNTRIED;

  constructor(
    private readonly context: SyncContext,
    private readonly onCount: (waiting: number) => void,
  ) {
    this.names = new Set(context.vault.names(PREFIX).sort());
    onCount(this.names.size);
  }

  add(ping: LocationPing) {
    const {vault, clock, device} = this.context;
    const name = `${PREFIX}${ping.at}/${ping.id}`;
    const offsetMs = clock.now() - device.clock.now();
    vault.set(name, {ping, offsetMs} satisfies BufferedPing);
    this.names.add(name);
    this.onCount(this.names.size);
  }

  private async sendAll() {
    const {clock} = this.context;
    try {
      while (this.names.size > 0 && isDue(this.delivery, clock.now())) {
        // The newest go first, since the live map waits for them.
        await this.sendBatch([...this.names].slice(-this.batchSize));
        this.batchSize = Math.min(this.batchSize * 2, LARGEST_BATCH);
      }
    } catch (error) {
      const code = codeOf(error);
      if (costsAnAttempt(code)) {
        // The wait never grows, or a pin would stay stale long after an outage.
        this.delivery = afterFailure(UNTRIED, code, clock.now());
        this.batchSize = SMALLEST_BATCH;
      }
    }
  }

  private async sendBatch(names: string[]) {
    const {api, vault, clock, records, user} = this.context;
    const pings = names.flatMap(name => this.read(name) ?? []);
    const shifts = records
      .all('shift')
      .filter(({id}) => records.entry('shift', id)?.item);
    // The server would refuse for ever those of someone who is no longer an agent.
    if (user().role === 'agent') {
      await api.call(sendPings, {body: {pings, shifts, sentAt: clock.stamp()}});
    }
    for (const name of names) {
      vault.remove(name);
      this.names.delete(name);
    }
    this.onCount(this.names.size);
  }

  private read(name: string) {
    const {vault, clock, device} = this.context;
    const buffered = vault.get<BufferedPing>(name);
    return (
      buffered &&
      correctStamps(buffered.ping, {
        phoneMs: device.clock.now() + buffered.offsetMs,
        serverMs: clock.now(),
      })
    );
  }
}
