import { MEDIA_LIMITS } from '@teamcase/domain/media';
import { unlessBusyInAnotherTab } from '../../platform/tabWork';
import { connection } from '../network/connection';
import { sendFile } from './sendFile';

// Two, so that a long video does not hold up the photos behind it.
const AT_ONCE = 2;
export const PAUSES_MS = { afterAttempt: [2000, 6000], uncounted: 1000, tooFast: 10_000, otherTab: 2000 };

const CASE_FAILURES = {
  not_found: 'Its case has been deleted. The file is safe on this device.',
  case_archived: 'Its case has been archived. The file is safe on this device.',
};
const COPY_LOST = { cause: 'refused', message: 'The copy on this device is gone. Add the file again.' };

const isAboutTheSession = ({ status, code }) => status === 401 || code === 'cancelled' || code === 'membership_ended';
const isFinal = ({ status, code }) => status >= 400 && status < 500 && status !== 408 && code !== 'upload_gap';

/** What a failed try means: the `changes` to its row, if any, and how long to `pause` before the next. */
async function judge(error, upload, storedBytes) {
  if (isAboutTheSession(error)) return { pause: PAUSES_MS.uncounted };
  if (error.status === 429) return { pause: PAUSES_MS.tooFast };
  if (CASE_FAILURES[error.code]) return { changes: { failure: { cause: 'case', message: CASE_FAILURES[error.code] } } };
  if (isFinal(error)) return { changes: { failure: { cause: 'refused', message: error.message } } };
  if (!(await connection.check())) return { pause: 0 };

  // A file that keeps getting further is on a poor link, not failing.
  const attempts = storedBytes > upload.storedBytes ? 1 : upload.attempts + 1;
  const failure = attempts < MEDIA_LIMITS.attempts ? null : { cause: 'attempts', message: error.message };
  return { changes: { attempts, storedBytes, failure }, pause: PAUSES_MS.afterAttempt[attempts - 1] };
}

/** Sends a queue's files whenever the server can be reached. `onSent` hears each MediaItem. Returns a function that stops. */
export function startSending(queue, onSent) {
  const running = new Map();
  const resting = new Map();
  let stopped = false;

  /** Resolves how long to leave this upload alone afterwards. */
  async function attempt(id, signal) {
    const upload = await queue.read(id);
    // Another tab has dealt with it. Writing nothing brings this tab's list up to date.
    if (!upload || upload.failure) return queue.amend(id, {}).then(() => 0);
    const source = await queue.sourceOf(id);
    if (!source) return queue.amend(id, { failure: COPY_LOST }).then(() => 0);

    let { storedBytes } = upload;
    try {
      queue.setProgress(id, storedBytes / upload.sizeBytes);
      const onProgress = (bytes) => queue.setProgress(id, bytes / upload.sizeBytes);
      onSent(await sendFile(upload, source, { memberId: queue.memberId, signal, onProgress, onStored: (bytes) => (storedBytes = bytes) }));
      await queue.remove(id);
      return 0;
    } catch (error) {
      const { changes, pause = 0 } = await judge(error, upload, storedBytes);
      if (changes) await queue.amend(id, changes);
      return pause;
    } finally {
      queue.setProgress(id, null);
    }
  }

  function rest(id, pause) {
    const wake = () => {
      resting.delete(id);
      advance();
    };
    resting.set(id, setTimeout(wake, pause));
  }

  async function run(id) {
    const controller = new AbortController();
    running.set(id, controller);
    // The device's own storage can fail too. The file stays queued, and is tried again.
    const pause = await unlessBusyInAnotherTab(`teamcase.upload.${id}`, () => attempt(id, controller.signal)).catch(() => PAUSES_MS.tooFast);
    running.delete(id);
    if (!stopped && pause !== 0) rest(id, pause ?? PAUSES_MS.otherTab);
    advance();
  }

  function advance() {
    const uploads = queue.uploads.get();
    running.forEach((controller, id) => (stopped || !uploads.some((upload) => upload.id === id)) && controller.abort());
    if (stopped || !connection.isOnline()) return;
    const waiting = uploads.filter(({ id, failure }) => !failure && !running.has(id) && !resting.has(id));
    waiting.slice(0, AT_ONCE - running.size).forEach(({ id }) => run(id));
  }

  const stops = [queue.uploads.subscribe(advance), connection.subscribe(advance)];
  advance();

  return () => {
    stopped = true;
    stops.forEach((stop) => stop());
    resting.forEach((timer) => clearTimeout(timer));
    advance();
  };
}
