// One try at what a row of the upload queue asks of the server, and what its failure means.
import { MEDIA_LIMITS } from '@teamcase/domain/media';
import { mayRetry } from '../../utils/mayRetry';
import { connection } from '../network/connection';
import { http } from '../network/http';
import { sendFile } from './sendFile';

export const PAUSES_MS = { afterAttempt: [2000, 6000], uncounted: 1000, tooFast: 10_000, otherTab: 2000 };
// After this long without news, a percentage would claim a progress that may have ended.
const QUIET_MS = 5000;

const CASE_FAILURES = {
  not_found: 'Its case has been deleted. The file is safe on this device.',
  case_archived: 'Its case has been archived. The file is safe on this device.',
};
const COPY_LOST = { cause: 'refused', message: 'The copy on this device is gone. Add the file again.' };
const DELETED = { cause: 'refused', message: 'The file arrived, and someone has deleted it since.' };
const CONFLICT = { cause: 'conflict', message: 'The file has arrived, but someone else changed it before your changes did.' };

const same = (a, b) => JSON.stringify(a ?? null) === JSON.stringify(b ?? null);
const valuesOf = (record, names) => Object.fromEntries(names.map((name) => [name, record[name] ?? null]));
const isAboutTheSession = ({ status, code }) => status === 401 || code === 'cancelled' || code === 'membership_ended';
// Both say that the server holds something else than was thought, which the next try starts from.
const isFinal = (error) => !mayRetry(error) && error.code !== 'upload_gap' && !error.current;

/** What a failed try means: the `changes` to its row, if any, and how long to `pause` before the next. */
async function judge(error, upload, storedBytes) {
  if (isAboutTheSession(error)) return { pause: PAUSES_MS.uncounted };
  if (error.status === 429) return { pause: PAUSES_MS.tooFast };
  if (upload.arrived && error.status === 404) return { changes: { failure: DELETED } };
  if (error.code === 'id_in_use') return { changes: { arrived: true, failure: DELETED } };
  if (CASE_FAILURES[error.code]) return { changes: { failure: { cause: 'case', message: CASE_FAILURES[error.code] } } };
  if (isFinal(error)) return { changes: { failure: { cause: 'refused', message: error.message } } };
  if (!(await connection.check())) return { pause: 0 };

  // A file that keeps getting further is on a poor link, not failing.
  const attempts = storedBytes > upload.storedBytes ? 1 : upload.attempts + 1;
  const failure = attempts < MEDIA_LIMITS.attempts ? null : { cause: 'attempts', message: error.message };
  return { changes: { attempts, storedBytes, failure }, pause: PAUSES_MS.afterAttempt[attempts - 1] };
}

/**
 * Edits go with the announcement of the file, so only later ones are left to send. `replaceable` lists every set of edits that this device
 * may have stored: any other value is a colleague's. Resolves the `item`, and the colleague's `newer` values if there are any.
 */
async function sendEdits({ edits = {}, replaceable = [] }, item, options) {
  const names = Object.keys(edits).filter((name) => !same(edits[name], item[name]));
  const contested = names.filter((name) => item[name] && !replaceable.some((values) => same(values[name], item[name])));
  if (contested.length > 0) return { item, newer: valuesOf(item, contested) };
  if (names.length === 0) return { item };
  return { item: await http.patch(`/media/${item.id}`, { ...valuesOf(edits, names), previous: valuesOf(item, names) }, options) };
}

function reportProgress(queue, { id, sizeBytes }) {
  let timer;
  function stall() {
    queue.setProgress(id, 'stalled');
    connection.check();
  }
  return {
    moved(bytes) {
      clearTimeout(timer);
      timer = setTimeout(stall, QUIET_MS);
      queue.setProgress(id, bytes / sizeBytes);
    },
    end() {
      clearTimeout(timer);
      queue.setProgress(id, null);
    },
  };
}

/** Resolves how long to leave the upload alone afterwards. `onSent` hears the MediaItem. */
export async function sendUpload(queue, upload, { signal, onSent }) {
  const { id, edits, replaceable = [] } = upload;
  const source = upload.arrived ? null : await queue.sourceOf(upload);
  if (!source && !upload.arrived) return queue.amend(id, { failure: COPY_LOST }).then(() => 0);
  const hasNewEdits = edits && !replaceable.some((values) => same(values, edits));
  if (upload.untried || hasNewEdits) {
    // Noted first, since the reply may never come.
    const noted = await queue.amend(id, { untried: false, replaceable: hasNewEdits ? [...replaceable, edits] : replaceable });
    if (!noted || noted.cancelled) return 0;
  }

  const options = { memberId: queue.memberId, signal };
  const progress = reportProgress(queue, upload);
  let { storedBytes } = upload;
  try {
    progress.moved(storedBytes);
    const transfer = { ...options, onProgress: progress.moved, onStored: (bytes) => (storedBytes = bytes) };
    const arrived = await (upload.arrived ? http.get(`/media/${upload.mediaId}`, undefined, options) : sendFile(upload, source, transfer));
    const { item, newer } = await sendEdits(upload, arrived, options);
    onSent(item);
    if (newer) await queue.amend(id, { arrived: true, failure: { ...CONFLICT, newer } });
    else await queue.remove(id, (row) => row.cancelled || !same(row.edits, edits));
    return 0;
  } catch (error) {
    const { changes, pause = 0 } = await judge(error, upload, storedBytes);
    if (changes) await queue.amend(id, changes);
    return pause;
  } finally {
    progress.end();
  }
}

/** Removes whatever the server has of a cancelled upload. Resolves as `sendUpload` does. */
export async function withdrawUpload(queue, { id, mediaId, caseId }, { signal, onWithdrawn }) {
  try {
    await http.delete(`/media/${mediaId}`, undefined, { memberId: queue.memberId, signal });
    onWithdrawn({ id: mediaId, caseId });
  } catch (error) {
    if (isAboutTheSession(error) || mayRetry(error)) return (await connection.check()) ? PAUSES_MS.tooFast : 0;
    if (error.status !== 404) {
      const message = `It had arrived before you cancelled it, and stays in the case. ${error.message}`;
      return queue.amend(id, { cancelled: false, arrived: true, failure: { cause: 'refused', message } }).then(() => 0);
    }
  }
  await queue.remove(id);
  return 0;
}
