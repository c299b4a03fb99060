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

export function startJobs(pool: pg.Pool, services: Services) {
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
