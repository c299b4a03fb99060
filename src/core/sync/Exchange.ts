import {parentsFirst} from '@vereda/domain/sync/entities';
import {CLOCK_TOLERANCE_MS, correctStamps} from '@vereda/domain/sync/stamps';
import {SECOND_MS} from '@vereda/domain/time/units';
import {
  MAX_PAGE_SIZE,
  pullChanges,
  pushItems,
  type Page,
  type SyncResult,
} from '@vereda/domain/wire/sync';
import {TIMEOUT_MS} from '../api/Api';
import {codeOf, Fault} from '../Fault';
import type {QueuedEntry} from '../records/Records';
import type {SyncContext} from './context';
import {costsAnAttempt, isDue} from './delivery';
import type {Download} from './Download';
import {backOff, retryForbidden, settle} from './settle';

const LARGEST_BATCH = 250;
const SMALLEST_SHARE = 1 / LARGEST_BATCH;
const SLOW_CALL_MS = 5 * SECOND_MS;

/** One round trip: sends what is due, and reads what changed. */
export class Exchange {
  /** How much of a full batch and page to try. It shrinks to fit a slow link. */
  private share = 1;
  private hurried = new Set<string>();

  constructor(
    private readonly context: SyncContext,
    private readonly download: Download,
  ) {}

  skipBackoff() {
    this.hurried = new Set(
      this.context.records.queue().map(({item}) => item.id),
    );
  }

  /** Gives whether there is more to send or read. */
  async run(hasSignal: boolean) {
    const sent = this.due()
      .sort(parentsFirst)
      .slice(0, Math.ceil(LARGEST_BATCH * this.share));
    const {clock} = this.context.device;
    const startedAt = clock.now();
    const wasSlow = () => clock.now() - startedAt > SLOW_CALL_MS;
    const {results, page} = await this.call(sent).catch(error => {
      const code = codeOf(error);
      if (wasSlow() || code === 'too_large' || code === 'bad_reply') {
        this.share = Math.max(this.share / 8, SMALLEST_SHARE);
      }
      if (hasSignal && costsAnAttempt(code)) {
        this.hurried.clear();
        this.context.records.batch(() =>
          sent.forEach(({item}) => backOff(this.context, item, code)),
        );
      }
      throw error;
    });
    this.share = Math.min(this.share * (wasSlow() ? 1 : 2), 1);

    const resultOf = new Map(results.map(result => [result.id, result]));
    this.context.records.batch(() => {
      for (const {item} of sent) {
        this.hurried.delete(item.id);
        settle(this.context, item, resultOf.get(item.id));
      }
      // A reply can wait for hours while the app is out of view, and then tells the wrong time.
      if (Math.abs(clock.now() - startedAt) <= TIMEOUT_MS) {
        this.correctClock(page);
      }
      retryForbidden(this.context, page);
      this.download.apply(page);
    });
    if (page.reset) {
      this.skipBackoff();
    }
    return page.more || this.due().length > 0;
  }

  receiveFirst(page: Page) {
    this.correctClock(page);
    this.download.apply(page);
  }

  private due() {
    const now = this.context.clock.now();
    return this.context.records
      .queue()
      .filter(({item}) =>
        isDue(this.hurried.has(item.id) ? {...item, nextAt: 0} : item, now),
      );
  }

  private async call(
    entries: QueuedEntry[],
  ): Promise<{results: SyncResult[]; page: Page}> {
    const {api, clock} = this.context;
    const query = {
      since: this.download.cursor ?? '',
      limit: Math.ceil(MAX_PAGE_SIZE * this.share),
    };
    if (entries.length === 0) {
      return {results: [], page: await api.call(pullChanges, {query})};
    }
    const items = entries.map(({item: {id, entity, entityId, op}, record}) => ({
      id,
      entity,
      entityId,
      op,
      data: record,
    }));
    const {results, ...page} = await api.call(pushItems, {
      body: {...query, items, sentAt: clock.stamp()},
    });
    if (!page.changes) {
      throw new Fault('bad_reply');
    }
    return {results, page: page as Page};
  }

  /** Work still in the queue was stamped by the same wrong clock, so it moves too. */
  private correctClock({serverTime}: Page) {
    const {records, clock} = this.context;
    const serverMs = Date.parse(serverTime);
    const clocks = {serverMs, phoneMs: clock.now()};
    clock.setTo(serverMs);
    if (Math.abs(serverMs - clocks.phoneMs) > CLOCK_TOLERANCE_MS) {
      for (const entry of records.queue()) {
        records.put({
          ...entry,
          record: entry.record && correctStamps(entry.record, clocks),
        });
      }
    }
  }
}
