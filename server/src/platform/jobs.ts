import {setTimeout as sleep} from 'node:timers/promises';
import {
  Logger,
  parseCronItems,
  run,
  runMigrations,
  type TaskList,
} from 'graphile-worker';
import type pg from 'pg';
import {describeError, type Log} from './log';
import type {Services} from './subject';

const RESTART_AFTER_MS = 1000;

const workerOptions = (pgPool: pg.Pool, log: Log) => ({
  pgPool,
  noHandleSignals: true,
  logger: new Logger(
    () => (level, message) =>
      level === 'error' ? log.error(message) : log.debug(message),
  ),
});

export const migrateJobs = (pool: pg.Pool, log: Log) =>
  runMigrations(workerOptions(pool, log));

function startRunner(pool: pg.Pool, services: Services) {
  const {subjects} = services;
  const taskList: TaskList = {};
  for (const [name, job] of subjects.flatMap(subject =>
    Object.entries(subject.jobs ?? {}),
  )) {
    taskList[name] = payload =>
      job(services, payload as never).catch((error: unknown) => {
        // The worker stores and logs this message, so it must quote no value.
        throw new Error(JSON.stringify(describeError(error)));
      });
  }
  const schedules = subjects.flatMap(subject =>
    Object.entries(subject.schedules ?? {}),
  );
  return run({
    ...workerOptions(pool, services.log),
    concurrency: services.settings.jobConcurrency,
    taskList,
    // Stopping waits for batched results only, and the pool closes right after.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
    parsedCronItems: parseCronItems(
      schedules.map(([task, match]) => ({
        task,
        match,
        options: {maxAttempts: 3},
      })),
    ),
  });
}

/** A runner ends itself when it loses the database in mid-job, so another takes its place. */
export async function startJobs(pool: pg.Pool, services: Services) {
  let isWanted = true;
  let runner = await startRunner(pool, services);
  // It refuses when it has stopped already.
  const stopRunner = () => runner.stop().catch(() => {});

  async function keepRunning() {
    await runner.promise;
    while (isWanted) {
      services.log.warn('restarting jobs');
      await sleep(RESTART_AFTER_MS);
      try {
        runner = await startRunner(pool, services);
        await (isWanted ? runner.promise : stopRunner());
      } catch (err) {
        services.log.error({err}, 'jobs did not restart');
      }
    }
  }
  const ended = keepRunning();

  return {
    async stop() {
      isWanted = false;
      await Promise.all([stopRunner(), ended]);
    },
  };
}
