import { useContext, useDeferredValue, useMemo, useSyncExternalStore } from 'react';
import { notifyManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { itemsOf } from '@teamcase/domain/checklists';
import { openAnswerSheet } from '../services/outbox/answerSheet';
import { http } from '../services/network/http';
import { caseQuery, refreshCase } from './cases';
import { WorkspaceContext } from './session';
import { useStore } from './useStore';

const keyOf = (caseId) => ['checklist', caseId];
const pathOf = (caseId) => `/cases/${caseId}/checklist`;

/** The checklist, with those of `items` that are newer than its own. */
function withNewer(checklist, items) {
  const byId = new Map(items.map((item) => [item.id, item]));
  const newest = (item) => (byId.get(item.id)?.version > item.version ? byId.get(item.id) : item);
  return checklist && { ...checklist, sections: checklist.sections.map((section) => ({ ...section, items: section.items.map(newest) })) };
}

/** Its data is null for a case without a checklist. */
export const checklistQuery = (caseId) => ({
  queryKey: keyOf(caseId),
  async queryFn({ client, signal }) {
    const checklist = await http.get(pathOf(caseId), undefined, { signal });
    // A read that set out before an answer was saved must not take it back.
    return withNewer(checklist, itemsOf(client.getQueryData(keyOf(caseId))));
  },
  meta: { watches: ['checklist'], caseId },
});

export const useChecklist = (caseId) => useQuery(checklistQuery(caseId));

export function useChecklistActions(caseId) {
  const queryClient = useQueryClient();
  return useMemo(() => {
    const show = (checklist) => {
      queryClient.setQueryData(keyOf(caseId), (shown) => withNewer(checklist, itemsOf(shown)));
      refreshCase(queryClient, caseId);
    };
    return {
      add: (templateId) => http.post(pathOf(caseId), { templateId }).then(show),
      share: (shared) => http.patch(pathOf(caseId), { shared }).then(show),
      remove: () => http.delete(pathOf(caseId)).then(show),
    };
  }, [queryClient, caseId]);
}

// A sheet outlives its screen, so that answers on their way are finished by the one that sent them.
const sheetsOf = new WeakMap();

function findSheet({ drafts, member }, queryClient, { id: caseId, refCode }, checklistId) {
  if (!sheetsOf.has(drafts)) sheetsOf.set(drafts, new Map());
  const sheets = sheetsOf.get(drafts);
  if (!sheets.has(checklistId)) {
    const sheet = openAnswerSheet({
      drafts,
      caseId,
      memberId: member.id,
      draft: { key: `checklist/${checklistId}`, label: `Checklist answers in ${refCode}`, route: { name: 'Checklist', params: { caseId } } },
      savedItems: () => itemsOf(queryClient.getQueryData(keyOf(caseId))),
      onSaved(items) {
        queryClient.setQueryData(keyOf(caseId), (checklist) => withNewer(checklist, items));
        // For its count of unanswered items. Refetching every list at each tap would slow the next one, so live updates do that.
        queryClient.invalidateQueries({ queryKey: caseQuery(caseId).queryKey });
        // Screens hear of new data a moment later. Until then the draft must stay, or the old answer would flash up.
        return new Promise((resolve) => notifyManager.schedule(resolve));
      },
    });
    sheets.set(checklistId, sheet);
  }
  return sheets.get(checklistId);
}

/**
 * The actions of services/answerSheet as `sheet`, the `unsaved` answers by item id, and its `sending` ids and last `failure`. These follow
 * a moment late, so that a tap does not wait for a whole screen: `useItemAnswer` shows it at once.
 */
export function useAnswerSheet(caseRecord, checklistId) {
  const sheet = findSheet(useContext(WorkspaceContext), useQueryClient(), caseRecord, checklistId);
  const unsaved = useDeferredValue(useSyncExternalStore(sheet.subscribe, sheet.unsaved));
  return { sheet, unsaved, ...useDeferredValue(useStore(sheet.status)) };
}

/** My unsaved `answer` to one item, if any, and whether it is `sending`. */
export const useItemAnswer = (sheet, itemId) => ({
  answer: useSyncExternalStore(sheet.subscribe, () => sheet.unsaved()[itemId]),
  sending: useSyncExternalStore(sheet.status.subscribe, () => sheet.status.get().sending.includes(itemId)),
});
