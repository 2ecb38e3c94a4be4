import { useCallback, useContext, useMemo, useSyncExternalStore } from 'react';
import { WorkspaceContext } from './session';

/** Another tab may have left a second draft under the same key, so a form only ever replaces or clears the one that it holds. */
function holdDraft(drafts, key) {
  const opened = drafts.find(key);
  let held = opened ?? null;
  return {
    opened,
    save(content) {
      drafts.save(key, content, held);
      held = drafts.find(key);
    },
    clear() {
      drafts.discard(held);
      held = null;
    },
  };
}

/**
 * Keeps what a form holds across restarts. `draft` is what was kept when the form opened, or undefined.
 * `label` names the draft to its author, and `route` (`{ name, params }`) leads back to the form.
 */
export function useDraft(key, { label, route }) {
  const { drafts } = useContext(WorkspaceContext);
  const form = useMemo(() => holdDraft(drafts, key), [drafts, key]);
  // Callers pass a new route object on each render; `saveDraft` must not change with it.
  const routeText = JSON.stringify(route);
  const saveDraft = useCallback((values) => form.save({ label, route: JSON.parse(routeText), values }), [form, label, routeText]);
  return { draft: form.opened?.values, saveDraft, clearDraft: form.clear };
}

export function useDrafts() {
  const { drafts } = useContext(WorkspaceContext);
  return { drafts: useSyncExternalStore(drafts.subscribe, drafts.list), discardDraft: drafts.discard, bringDraftForward: drafts.bringForward };
}

/** A number, so that typing in a form redraws nothing that only counts drafts. */
export function useDraftCount(matches) {
  const { drafts } = useContext(WorkspaceContext);
  return useSyncExternalStore(drafts.subscribe, () => drafts.list().filter(matches).length);
}
