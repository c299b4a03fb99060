import {EventEmitter} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {
  Logger,
  parseCronItems,
  run,
  runMigrations,
  type Runner,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import type pg from 'pg';
import {startHeartbeat} from './jobHeartbeat';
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

function startRunner(pool: pg.Pool, services: Services, events: WorkerEvents) {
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
    events,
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

/** A runner shuts itself down when it loses the database in mid-job, so another takes its place. */
export async function startJobs(pool: pg.Pool, services: Services) {
  const {log} = services;
  let isWanted = true;
  let runner: Runner | undefined;
  let runnerId = '';
  let replacing: Promise<void> | undefined;

  async function start() {
    const events: WorkerEvents = new EventEmitter();
    events.once('pool:create', ({workerPool}) => (runnerId = workerPool.id));
    const started = await startRunner(pool, services, events);
    runner = started;
    events.once('pool:gracefulShutdown', () => {
      replacing = isWanted ? replace(started) : undefined;
    });
  }

  async function replace(broken: Runner) {
    runner = undefined;
    log.warn('restarting jobs');
    await sleep(RESTART_AFTER_MS);
    // This ends its schedules. It may never settle, or refuse because it has stopped.
    broken.stop().catch(() => {});
    while (isWanted && !runner) {
      await start().catch(err => {
        log.error({err}, 'jobs did not restart');
        return sleep(RESTART_AFTER_MS);
      });
    }
  }

  await start();
  const stopHeartbeat = await startHeartbeat(pool, log, () => runnerId);
  return {
    async stop() {
      isWanted = false;
      await replacing;
      try {
        await runner?.stop();
      } finally {
        stopHeartbeat();
      }
    },
  };
}
