import { useCallback, useContext, useMemo, useSyncExternalStore } from 'react';
import { WorkspaceContext } from './session';

/**
 * Keeps what a form holds across restarts. `draft` is what was kept when the form opened, or undefined.
 * `label` names the draft to its author, and `route` (`{ name, params }`) leads back to the form.
 */
export function useDraft(key, { label, route }) {
  const { drafts } = useContext(WorkspaceContext);
  const draft = useMemo(() => drafts.find(key)?.values, [drafts, key]);
  // Callers pass a new route object on each render; `saveDraft` must not change with it.
  const routeText = JSON.stringify(route);
  const saveDraft = useCallback((values) => drafts.save(key, { label, route: JSON.parse(routeText), values }), [drafts, key, label, routeText]);
  const clearDraft = useCallback(() => drafts.discard(drafts.find(key)), [drafts, key]);
  return { draft, saveDraft, clearDraft };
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
