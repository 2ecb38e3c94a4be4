import { v4 as uuid } from 'uuid';
import { otherOpenTabs, tabId } from '../../platform/tabs';
import { createStore } from '../common/createStore';
import { deviceStore } from '../device/deviceStore';

/** True while the device refuses to store drafts, as when it is full. */
export const draftsFailing = createStore(false);

/**
 * A membership's drafts, this tab's and the newest first: `{ id, key, label, route, values, savedAt }`.
 * Each browser tab writes only rows of its own, and sees those of other tabs once these have closed.
 */
export async function openDrafts(memberId) {
  const shelf = deviceStore(memberId, 'drafts');
  const [entries, otherTabs] = await Promise.all([shelf.entries(), otherOpenTabs()]);
  const available = entries.map(([, draft]) => draft).filter((draft) => !otherTabs.includes(draft.tabId));
  const drafts = createStore(available.sort((a, b) => (b.tabId === tabId) - (a.tabId === tabId) || b.savedAt - a.savedAt));
  const ownIds = new Set();

  const find = (key) => drafts.get().find((draft) => draft.key === key);
  const without = (draft) => drafts.get().filter((other) => other.id !== draft?.id);

  /** The draft is first in the list at once, in the place of `previous`. */
  async function save(key, content, previous = find(key)) {
    const id = ownIds.has(previous?.id) ? previous.id : uuid();
    const draft = { ...content, id, key, tabId, savedAt: Date.now() };
    ownIds.add(id);
    drafts.set([draft, ...without(previous)]);
    try {
      await shelf.set(id, draft);
      if (previous && previous.id !== id) await shelf.remove(previous.id);
      draftsFailing.set(false);
    } catch {
      draftsFailing.set(true);
    }
  }

  async function discard(draft) {
    if (!draft) return;
    drafts.set(without(draft));
    draftsFailing.set(false);
    await shelf.remove(draft.id);
  }

  // Two tabs can each leave a draft of the same form, which opens with the first in the list.
  const bringForward = (draft) => drafts.set([draft, ...without(draft)]);

  return { list: drafts.get, subscribe: drafts.subscribe, find, save, discard, bringForward };
}
