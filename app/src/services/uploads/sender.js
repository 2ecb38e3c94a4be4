import { unlessBusyInAnotherTab } from '../../platform/tabWork';
import { connection } from '../network/connection';
import { PAUSES_MS, sendUpload, withdrawUpload } from './sendUpload';
import { shrinkPhoto } from './shrinkPhoto';

const STEPS = {
  // One at a time, since a decoded photo takes tens of megabytes. Making the rest of a batch safe comes first.
  shrink: { atOnce: 1, mayStart: (queue) => queue.storing.get() === 0, take: (queue, row) => shrinkPhoto(queue, row).then(() => 0) },
  // Two, so that a long video does not hold up the photos behind it.
  send: { atOnce: 2, mayStart: () => connection.isOnline(), take: sendUpload },
  withdraw: { atOnce: 1, mayStart: () => connection.isOnline(), take: withdrawUpload },
};

function nextStepOf(row) {
  if (row?.cancelled) return STEPS.withdraw;
  if (!row || row.failure) return null;
  return row.needsShrinking ? STEPS.shrink : STEPS.send;
}

/**
 * Takes each row of a queue through its steps, as far as the connection allows. `listeners` are `{ onSent, onWithdrawn }`, which hear
 * each MediaItem. Returns a function that stops.
 */
export function startSending(queue, listeners) {
  const running = new Map();
  const resting = new Map();
  let stopped = false;

  /** Resolves how long to leave this row alone afterwards. */
  async function attempt(id, step, signal) {
    const row = await queue.read(id);
    // Another tab has dealt with it. Writing nothing brings this tab's list up to date.
    if (nextStepOf(row) !== step) return queue.amend(id, {}).then(() => 0);
    return step.take(queue, row, { ...listeners, signal });
  }

  function rest(id, pause) {
    const wake = () => {
      resting.delete(id);
      advance();
    };
    resting.set(id, setTimeout(wake, pause));
  }

  async function run(id, step) {
    const controller = new AbortController();
    running.set(id, { step, controller });
    const trying = unlessBusyInAnotherTab(`teamcase.upload.${id}`, () => attempt(id, step, controller.signal));
    // The device's own storage can fail too. The file stays queued, and is tried again.
    const pause = await trying.catch(() => PAUSES_MS.tooFast);
    running.delete(id);
    if (!stopped && pause !== 0) rest(id, pause ?? PAUSES_MS.otherTab);
    advance();
  }

  function advance() {
    const steps = new Map(stopped ? [] : queue.all.get().map((row) => [row.id, nextStepOf(row)]));
    running.forEach(({ step, controller }, id) => steps.get(id) !== step && controller.abort());
    for (const [id, step] of steps) {
      if (!step?.mayStart(queue) || running.has(id) || resting.has(id)) continue;
      if ([...running.values()].filter((other) => other.step === step).length < step.atOnce) run(id, step);
    }
  }

  const stops = [queue.all, queue.storing, connection].map((store) => store.subscribe(advance));
  advance();

  return () => {
    stopped = true;
    stops.forEach((stop) => stop());
    resting.forEach((timer) => clearTimeout(timer));
    advance();
  };
}
