// A file in jobs/ lists jobs of two kinds:
// - `{ name, run(data), concurrency?, options? }` runs for each `enqueue(name, data)`, survives restarts and is retried.
// - `{ name, everySeconds, run({ signal }) }` runs at start and then regularly, in every server process, so it must be safe to run twice
//   at once. `signal` aborts when the server is stopping.
import { declareQueue, startWorkers } from '../db/jobQueue.js';
import { loadFolder } from '../support/loadFolder.js';
import { logFault } from '../support/log.js';

const TICK_MS = 1000;

const loadJobs = async (periodic) => (await loadFolder('jobs')).filter((job) => Boolean(job.everySeconds) === periodic);

export async function declareQueues() {
  for (const job of await loadJobs(false)) await declareQueue(job);
}

/** Resolves to a function that stops the periodic jobs and waits for those that are running. */
export async function startJobs() {
  for (const job of await loadJobs(false)) await startWorkers(job);

  const schedule = (await loadJobs(true)).map((job) => ({ ...job, lastStart: -Infinity, running: null }));
  const stopping = new AbortController();
  const ticker = setInterval(() => {
    // The distance either way, so that a clock that is set back does not stall a job.
    for (const job of schedule.filter(
      ({ running, lastStart, everySeconds }) => !running && Math.abs(Date.now() - lastStart) >= everySeconds * 1000
    )) {
      job.lastStart = Date.now();
      job.running = job
        .run({ signal: stopping.signal })
        .catch((error) => logFault(`job ${job.name}`, error))
        .finally(() => (job.running = null));
    }
  }, TICK_MS);

  return () => {
    clearInterval(ticker);
    stopping.abort();
    return Promise.all(schedule.map(({ running }) => running));
  };
}
