import { ANSWER_LIMITS, CHECK_LABELS, readAnswer } from '@teamcase/domain/checklists';
import { connection } from '../network/connection';
import { createStore } from '../common/createStore';
import { http } from '../network/http';

const NONE = {};

/**
 * One person's answers to a checklist, from the tap to the server. Each is written to a draft first and leaves it only once the server
 * has it. Online that follows at once; otherwise it waits for `saveAll`.
 *
 * An unsaved answer is `{ typed, version, summary, unconfirmed, error?, conflict? }`. `version` is the one that the person saw, and
 * `unconfirmed` lists values that were sent without a reply, any of which the server may hold.
 */
export function openAnswerSheet({ drafts, draft: { key, ...draftOptions }, caseId, memberId, savedItems, onSaved }) {
  const status = createStore({ sending: [], failure: null });
  const waiting = new Set();
  let onTheWay = [];
  let beingTyped = null;

  const unsaved = () => drafts.find(key)?.values.answers ?? NONE;
  const itemsById = () => new Map(savedItems().map((item) => [item.id, item]));
  const publish = (failure = null) => status.set({ sending: [...onTheWay, ...waiting], failure });

  /** `changes` maps item ids to their unsaved answers, or to null for none. */
  function store(changes) {
    const answers = Object.entries({ ...unsaved(), ...changes }).filter(([, answer]) => answer);
    if (answers.length === 0) return drafts.discard(drafts.find(key));
    // The list of drafts shows `values`, so they can be read even when the case is gone.
    const values = Object.fromEntries(answers.map(([id, { summary }]) => [id, summary]));
    return drafts.save(key, { ...draftOptions, values: { answers: Object.fromEntries(answers), values } });
  }

  function write(id, typed) {
    const item = itemsById().get(id);
    const { version = item.version, unconfirmed = [] } = unsaved()[id] ?? {};
    const summary = `${item.label}: ${(item.type === 'check' ? CHECK_LABELS[typed] : typed) ?? ''}`;
    store({ [id]: { typed, version, unconfirmed, summary } });
  }

  /** Checks these answers, forgets those that change nothing, and sends the rest if there is a connection. */
  function submit(ids) {
    const items = itemsById();
    const changes = {};
    for (const id of ids) {
      const answer = unsaved()[id];
      if (!answer || answer.conflict || !items.has(id)) continue;
      const { value, error } = readAnswer(items.get(id), answer.typed);
      if (error) changes[id] = { ...answer, error };
      else if (value === items.get(id).value && answer.unconfirmed.length === 0) changes[id] = null;
      else if (connection.isOnline()) waiting.add(id);
    }
    if (Object.keys(changes).length > 0) store(changes);
    sendWaiting();
  }

  /** Takes the next request's answers from those that wait. One may have been typed over since it was submitted. */
  function takeBatch() {
    const items = itemsById();
    const batch = [];
    for (const id of [...waiting].slice(0, ANSWER_LIMITS.perRequest)) {
      waiting.delete(id);
      const answer = id !== beingTyped && items.has(id) && unsaved()[id];
      const { value, error } = answer ? readAnswer(items.get(id), answer.typed) : {};
      if (answer && !error && !answer.conflict) batch.push({ id, value, answer });
    }
    return batch;
  }

  // One request at a time, so that quick taps on an item arrive in order, each with the version that the last one made.
  async function sendWaiting() {
    while (onTheWay.length === 0 && waiting.size > 0) {
      const batch = takeBatch();
      onTheWay = batch.map(({ id }) => id);
      publish();
      try {
        if (batch.length > 0) await send(batch);
      } catch (error) {
        waiting.clear();
        onTheWay = [];
        return publish(error.unreachable ? null : error.message);
      }
      onTheWay = [];
    }
    publish();
  }

  async function send(batch) {
    const markSent = ({ id, value, answer }) => [id, { ...answer, unconfirmed: [...new Set([...answer.unconfirmed, value])] }];
    store(Object.fromEntries(batch.map(markSent)));
    const answers = batch.map(({ id, value, answer }) => ({ id, value, version: answer.version }));
    const { saved, refused } = await http.post(`/cases/${caseId}/checklist/answers`, { answers });
    await onSaved([...saved, ...refused.flatMap(({ current }) => current ?? [])]);

    const typedWhenSent = new Map(batch.map(({ id, answer }) => [id, answer.typed]));
    const changes = {};
    for (const { id, version } of saved) {
      const answer = unsaved()[id];
      changes[id] = answer && answer.typed !== typedWhenSent.get(id) ? { ...answer, version, unconfirmed: [] } : null;
    }
    for (const refusal of refused) changes[refusal.id] = unsaved()[refusal.id] && afterRefusal(unsaved()[refusal.id], refusal);
    store(changes);
  }

  function afterRefusal(answer, { id, message, current }) {
    if (!current) return { ...answer, error: message };
    // Clearing an answer leaves no name on it.
    const isMyLostReply = answer.unconfirmed.includes(current.value) && [memberId, null].includes(current.answeredBy);
    if (isMyLostReply) waiting.add(id);
    return { ...answer, version: current.version, unconfirmed: [], conflict: !isMyLostReply };
  }

  function finishTyping() {
    const id = beingTyped;
    beingTyped = null;
    if (id) submit([id]);
  }

  return {
    subscribe: drafts.subscribe,
    unsaved,
    status,
    finishTyping,

    /** Keeps text that is still being typed, without sending it. */
    type(id, typed) {
      if (beingTyped !== id) finishTyping();
      beingTyped = id;
      write(id, typed);
    },

    answer(id, typed) {
      if (beingTyped === id) beingTyped = null;
      finishTyping();
      write(id, typed);
      submit([id]);
    },

    saveAll() {
      beingTyped = null;
      submit(Object.keys(unsaved()));
    },

    discard: (id) => store({ [id]: null }),

    /** Settles a conflict in favour of my answer, over the one that the person now sees. */
    insist(id) {
      store({ [id]: { ...unsaved()[id], version: itemsById().get(id).version, conflict: false } });
      submit([id]);
    },
  };
}
