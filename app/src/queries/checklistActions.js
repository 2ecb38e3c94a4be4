import { useContext, useDeferredValue, useSyncExternalStore } from 'react';
import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { itemsOf } from '@teamcase/domain/checklists';
import { openAnswerSheet } from '../services/outbox/answerSheet';
import { confirmedReads } from '../services/sync/confirmed';
import { http } from '../services/network/http';
import { keys } from '../services/sync/keys';
import { useConfirmed } from './confirmed';
import { WorkspaceContext } from './session';
import { useStore } from './useStore';

export function useChecklistActions(caseId) {
  const { put } = useConfirmed();
  const path = `/cases/${caseId}/checklist`;
  const show = (checklist) => put.checklist({ caseId, checklist });
  return {
    add: (templateId) => http.post(path, { templateId }).then(show),
    share: (shared) => http.patch(path, { shared }).then(show),
    remove: () => http.delete(path).then(show),
  };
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
      savedItems: () => itemsOf(queryClient.getQueryData(keys.checklist(caseId))),
      onSaved(items) {
        confirmedReads(queryClient, member.id).put.answers({ caseId, items });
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
