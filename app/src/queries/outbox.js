import { useContext, useMemo, useSyncExternalStore } from 'react';
import { isWork } from '../services/outbox/kinds';
import { listWith, previewsOf, recordWith } from '../services/outbox/previews';
import { useWhileInFront } from './screenInFront';
import { WorkspaceContext } from './session';

export const useOutbox = () => useContext(WorkspaceContext).outbox;

export function useUnsent() {
  const outbox = useOutbox();
  const entries = useSyncExternalStore(outbox.subscribe, outbox.list);
  return useMemo(() => entries.filter(isWork), [entries]);
}

export function useEntry(key) {
  const outbox = useOutbox();
  return useSyncExternalStore(outbox.subscribe, () => outbox.find(key));
}

/** A number, so that typing in a form redraws nothing that only counts. */
export function useUnsentCount(matches) {
  const outbox = useOutbox();
  return useSyncExternalStore(outbox.subscribe, () => outbox.list().filter(isWork).filter(matches).length);
}

// Compared as text, so that a list is drawn again only when its own previews change.
export function usePreviews(type) {
  const outbox = useOutbox();
  const text = useSyncExternalStore(useWhileInFront(outbox.subscribe), () => JSON.stringify(previewsOf(outbox.list(), type)));
  return useMemo(() => JSON.parse(text), [text]);
}

/**
 * Lays unsent work over a read of one record or a list. It shows at once, no refetch can hide it, and it never enters the cache. Pass
 * `caseId` for a list of one case, which then gains that case's new records.
 */
export function useWithUnsent(type, query, caseId) {
  const previews = usePreviews(type);
  const { data: confirmed } = query;
  const data = useMemo(
    () => confirmed && (Array.isArray(confirmed) ? listWith(previews, confirmed, caseId) : recordWith(previews, confirmed)),
    [previews, confirmed, caseId]
  );
  return { ...query, data };
}
