import type {Entity, RecordOf} from '@vereda/domain/sync/entities';
import type {Refusal} from '@vereda/domain/wire/errors';
import type {Tables} from './database/connect';
import type {Migrations} from './database/migrate';
import type {Api} from './http/Api';
import type {Log} from './log';
import type {Mailer} from './mailer';
import type {Settings} from './settings';
import type {
  Jobs,
  OutcomeListener,
  Reader,
  Transaction,
  Write,
} from './transaction';
import type {Viewer} from './viewer';

/** The world outside the server. An entry point hands it in. */
export interface Ports {
  clock: {now(): number};
  log: Log;
  mailer: Mailer;
  fetch: typeof fetch;
}

export interface Services extends Ports, Reader {
  settings: Settings;
  write: Write;
  entities: EntityHandlers;
  /** For erasure and key rotation, which reach every subject and import none. */
  subjects: Subject[];
}

/** Says which part of a record that was taken had no effect. */
export const remark = (message: string) => ({status: 200, message});

/** Why records were not taken, or not in whole, by their ids. All others were written and published. */
export type Refusals = Map<string, Refusal | ReturnType<typeof remark>>;

export type Apply<Input> = (
  tx: Transaction,
  viewer: Viewer,
  inputs: Input[],
) => Promise<Refusals>;

interface EntityHandler<E extends Entity> {
  /** Reads records that the feed has already found to be in the viewer's scope. */
  load(reader: Reader, ids: string[], viewer: Viewer): Promise<RecordOf<E>[]>;
  /** Takes parsed records with distinct ids and corrected stamps, from a role that may send them. */
  upsert?: Apply<RecordOf<E>>;
  delete?: Apply<{id: string}>;
}

type EntityHandlers = {[E in Entity]?: EntityHandler<E>};

/** A column that the master key wraps, bound to its row's `id`. */
export type WrappedColumn = {
  [Table in keyof Tables]: {table: Table; column: keyof Tables[Table]};
}[keyof Tables];

/** What one folder of the server offers to the rest. */
export interface Subject {
  migrations?: Migrations;
  routes?(api: Api, services: Services): void;
  entities?: EntityHandlers;
  jobs?: {
    [Name in keyof Jobs]?: (
      services: Services,
      payload: Jobs[Name],
    ) => Promise<void>;
  };
  /** Crontab times, in UTC, for jobs that run by themselves. */
  schedules?: {[Name in keyof Jobs]?: string};
  onOutcomes?: OutcomeListener;
  wrappedColumns?: WrappedColumn[];
  eraseApplicants?(tx: Transaction, applicantIds: string[]): Promise<void>;
  eraseUser?(tx: Transaction, userId: string): Promise<void>;
}
