import { v4 as uuid } from 'uuid';
import { tabId } from '../../platform/tabs';
import { connection } from '../network/connection';
import { invalid, parse, refusalOf } from './attempt';
import { combined, fingerprintsOf, pick, same, trimmed, withGained } from './edits';
import { openEntries } from './entries';
import { keyOf, kindOf } from './kinds';
import { startSender } from './sender';

export const NOT_KNOWN = 'The server has not answered, so this may or may not have gone through. The app keeps asking.';
const NEEDS_CONNECTION = { code: 'offline', message: 'This needs a connection.' };
// Sent from the list of unsent work, where no screen of its own would tell of a part that was refused.
const UNATTENDED = { unattended: true };
const OFFLINE_STATES = { queue: 'waiting', draft: 'draft' };

/** Drafts, and what a fault of the server held up. */
export const waitsForSendAll = ({ state, refusal }) => state === 'draft' || !!refusal?.passing;

/**
 * The one way to write. Each intent is an entry, `{ id, kind, input, state, savedAt, sent?, refusal? }`, which is on the device before it
 * is sent and leaves only when the server has it or the person discards it. A further intent under the same key amends the entry.
 *
 * Its `state` is 'draft' (waits for the person), 'sending', 'waiting' (goes by itself when the server answers) or 'refused'.
 * An outcome's `status` is 'done', 'refused' or 'unknown'; or for what never set out, 'queued', 'draft' or 'discarded'.
 */
export async function openOutbox(memberId, confirmed) {
  const entries = await openEntries(memberId);
  const waiters = new Map();
  const listeners = new Set();

  function report(entry, outcome) {
    const waiting = waiters.get(entry.id) ?? [];
    waiters.delete(entry.id);
    // A command holds no typing, so once its person has heard why it was refused there is nothing to keep.
    if (outcome.status === 'refused' && waiting.length > 0 && !kindOf(entry).offline) entries.remove(entry);
    waiting.forEach((resolve) => resolve(outcome));
    [...listeners].forEach((listener) => listener(entry, outcome));
  }

  const sender = startSender({ memberId, entries, confirmed, report });
  // Two tabs can each leave a draft of one form, which opens with this tab's, or else the later one.
  const find = (key) =>
    entries
      .get()
      .filter((entry) => keyOf(kindOf(entry), entry.input) === key)
      .sort((a, b) => (b.tabId === tabId) - (a.tabId === tabId) || b.savedAt - a.savedAt)[0];

  async function discard(entry) {
    if (!entry) return;
    const removing = entries.remove(entry);
    report(entry, { status: 'discarded' });
    await removing;
  }

  /** The entry that `input` makes or amends, or nothing if that leaves nothing to change. */
  function amended(kind, input) {
    const earlier = find(keyOf(kind, input));
    const next = trimmed(combined(earlier?.input, input), earlier?.sent);
    if (!next) return void discard(earlier);
    if (earlier && same(next, earlier.input)) return earlier;
    return { ...(earlier ?? entries.next()), kind: kind.name, input: next, sent: withGained(earlier?.sent, next), savedAt: Date.now() };
  }

  async function submit(entry, { strict = false, unattended = false } = {}) {
    const { offline } = kindOf(entry);
    if (!connection.isOnline() && entries.byId(entry.id)?.state !== 'sending') {
      // What has set out before is past being a draft: the server may hold it, and only asking again can tell.
      const state = entry.sent ? 'waiting' : OFFLINE_STATES[offline];
      if (!state) return { status: 'refused', error: NEEDS_CONNECTION };
      // A mistake must show while the person can still put it right, not hours later when there is signal.
      const { fields } = offline === 'queue' ? parse(kindOf(entry), entry.input) : {};
      if (fields) {
        const outcome = invalid(fields);
        await entries.put({ ...entry, state: 'refused', refusal: refusalOf(outcome.error, entry.input), typing: false });
        return outcome;
      }
      await entries.put({ ...entry, state, refusal: undefined, typing: false });
      return { status: entry.sent ? 'unknown' : state === 'draft' ? 'draft' : 'queued' };
    }
    const outcome = new Promise((resolve) => waiters.set(entry.id, [...(waiters.get(entry.id) ?? []), resolve]));
    entries.put({ ...entry, state: 'sending', strict, unattended, refusal: undefined, typing: false });
    sender.wake(entry);
    return outcome;
  }

  /** Resolves the outcome, and never rejects. With `strict`, any newer version is a conflict, whichever fields it changed. */
  async function send(kind, input, { strict } = {}) {
    const earlier = find(keyOf(kind, input));
    // A refused tap no longer shows, so the next one was made on the record as it stands, and owes nothing to it.
    if (earlier?.refusal && !earlier.refusal.passing && kind.preview?.(input, earlier)?.set) discard(earlier);
    const entry = amended(kind, input);
    return entry ? submit(entry, { strict }) : { status: 'done' };
  }

  return {
    list: entries.get,
    subscribe: entries.subscribe,
    find,
    send,
    discard,
    retry: async ({ id }) => (entries.byId(id) ? submit(entries.byId(id), UNATTENDED) : { status: 'discarded' }),
    close: sender.stop,

    /** Hears `(entry, outcome)` of every write, also of one that settles long after it was made. Returns stop. */
    onOutcome(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** For a dialog that waits: resolves the result, or rejects with a message that is true. */
    async run(kind, input, options) {
      const { status, result, error } = await send(kind, input, options);
      if (status === 'refused') throw Object.assign(new Error(error.message), pick(error, ['code', 'fields', 'current']));
      if (status === 'draft') throw new Error('This needs a connection, and is kept as a draft.');
      if (status === 'unknown' || (status === 'queued' && !kind.offline)) throw Object.assign(new Error(NOT_KNOWN), { code: 'unknown' });
      return result;
    },

    /** Stores what is being typed, as a draft. */
    keep(kind, input) {
      const entry = amended(kind, input);
      if (!entry) return;
      entries.put({ ...entry, state: 'draft', refusal: undefined, typing: true });
      report(entry, { status: 'draft' });
    },

    /** Sends what was typed in a slot, and frees the slot for the next. */
    sendFromSlot: (entry) => submit({ ...entry, input: { ...entry.input, slot: undefined }, savedAt: Date.now() }),

    /** Makes this the draft that its form opens with. */
    bringForward(entry) {
      if (find(keyOf(kindOf(entry), entry.input)) !== entry) entries.put({ ...entry, savedAt: Date.now() });
    },

    /** The person has left the form that was typing under `key`. */
    leave(key) {
      if (find(key)?.typing) entries.put({ ...find(key), typing: false });
    },

    /** Resolves the outcomes. */
    async sendAll() {
      const due = entries.get().filter(waitsForSendAll);
      const sendThose = (goesLast) => {
        const some = due.filter((entry) => !!kindOf(entry).goesLast === goesLast).flatMap(({ id }) => entries.byId(id) ?? []);
        return Promise.all(some.filter(waitsForSendAll).map((entry) => submit(entry, UNATTENDED)));
      };
      return [...(await sendThose(false)), ...(await sendThose(true))];
    },

    /** Settles a conflict by sending `values` over the newer record. By default they are all that the person had changed. */
    reapply(entry, values = pick(entry.input.values, Object.keys(entry.refusal.theirs)), { strict } = {}) {
      const { version, theirs } = entry.refusal;
      const input = { ...entry.input, version, values, base: fingerprintsOf(theirs, Object.keys(values)), before: entry.input.before && theirs };
      return submit({ ...entry, input, sent: undefined }, { strict });
    },

    /** Puts another write in the place of one that cannot go where it was meant to. It keeps the time of writing. */
    async replace(entry, kind, input) {
      if (!entries.byId(entry.id)) return { status: 'discarded' };
      const sending = submit({ ...amended(kind, { ...input, id: uuid(), slot: undefined }), savedAt: entry.savedAt });
      discard(entry);
      return sending;
    },
  };
}
