import type pg from 'pg';
import {toStatement} from './statements';

export type Run = (
  text: string,
  values?: readonly unknown[],
) => Promise<pg.QueryResult>;

/**
 * A transaction whose statements run in the order given, without each waiting for
 * the last one's answer. The first failure is the answer to all that follow it, the
 * commit included, so a statement that nobody awaits cannot fail unnoticed.
 */
export async function pipelineTransaction<Result>(
  pool: pg.Pool,
  begin: string,
  work: (run: Run) => Promise<Result>,
) {
  const client = await pool.connect();
  const socket = client.connection.stream;
  let failure: unknown;
  let isBroken = false;

  const run: Run = (text, values) =>
    new Promise((resolve, reject) => {
      if (failure) {
        throw failure;
      }
      // Statements given together leave in one packet.
      socket.cork();
      process.nextTick(() => socket.uncork());
      client.query(toStatement(text, values), (error, result) => {
        failure ??= error;
        return failure ? reject(failure) : resolve(result);
      });
    });

  try {
    await run(begin);
    const result = await work(run);
    await run('commit');
    return result;
  } catch (error) {
    failure ??= error;
    await client.query('rollback').catch(() => (isBroken = true));
    throw error;
  } finally {
    failure ??= new Error('The transaction has ended.');
    client.release(isBroken);
  }
}
