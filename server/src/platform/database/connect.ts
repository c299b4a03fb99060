import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
} from 'kysely';
import pg from 'pg';
import type {Log} from '../log';
import type {Run} from './pipeline';
import {toStatement} from './statements';

/** Each subject adds its own tables to this interface. */
export interface Tables {}

export type Database = Kysely<Tables>;

const {DATE, INT8, TIMESTAMPTZ} = pg.types.builtins;

function columnTypes() {
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);
  const types = new pg.TypeOverrides();
  types.setTypeParser(TIMESTAMPTZ, text => parseTimestamp(text).toISOString());
  types.setTypeParser(DATE, text => text);
  types.setTypeParser(INT8, Number);
  return types;
}

export function createPool(connectionString: string, size: number, log: Log) {
  const pool = new pg.Pool({
    connectionString,
    max: size,
    connectionTimeoutMillis: 15_000,
    types: columnTypes(),
    pipeline: true,
    // Compiling a query takes longer than running any of ours.
    onConnect: client => client.query('set jit = off'),
  });
  // Without these listeners, a restart of PostgreSQL would end the process.
  const onLost = (err: Error) => log.warn({err}, 'database connection lost');
  pool.on('error', onLost);
  pool.on('connect', client => client.on('error', onLost));
  return pool;
}

const plugins = [new CamelCasePlugin({maintainNestedObjectKeys: true})];

/** Kysely's own type of pool also has cursors, which nothing here uses. */
const databaseOver = (pool: {
  connect(): Promise<{query: Run; release(isBroken?: boolean): void}>;
  end?(): Promise<void>;
}): Database =>
  new Kysely({
    dialect: new PostgresDialect({pool: pool as unknown as PostgresPool}),
    plugins,
  });

export const connect = (pool: pg.Pool) =>
  databaseOver({
    async connect() {
      const client = await pool.connect();
      return {
        query: (text, values) => client.query(toStatement(text, values)),
        release: client.release,
      };
    },
    end: () => pool.end(),
  });

export const connectWithin = (transaction: Run) =>
  databaseOver({connect: async () => ({query: transaction, release() {}})});
