import { useDeferredValue, useMemo, useSyncExternalStore } from 'react';
import { useQueryClient } from '@tanstack/react-query';
import { itemsOf } from '@teamcase/domain/checklists';
import { editOf } from '../services/outbox/edits';
import { keyOf } from '../services/outbox/kinds';
import { answerItem, remarkItem } from '../services/outbox/kinds/checklists';
import { keys } from '../services/sync/keys';
import { useEntry, useOutbox } from './outbox';

/** Where an item's remark is found among the unsaved entries. Its answer is under its id. */
export const remarkKey = (itemId) => `${itemId}/remark`;

const placeOf = ({ kind, input }) => (kind === remarkItem.name ? remarkKey(input.id) : input.id);

function answerSheet(outbox, queryClient, caseId, refCode) {
  const mine = () => outbox.list().filter(({ kind, input }) => [answerItem.name, remarkItem.name].includes(kind) && input.caseId === caseId);
  let known = { entries: [], byItem: {} };

  function inputFor(id, values) {
    const item = itemsOf(queryClient.getQueryData(keys.checklist(caseId))).find((other) => other.id === id);
    const { label, type, unit, options } = item;
    return { ...editOf(item, values), caseId, refCode, subject: label, item: { type, unit, options } };
  }

  const finishTyping = (except) => mine().forEach((entry) => entry.typing && placeOf(entry) !== except && outbox.retry(entry));

  return {
    /** My entries by item id or `remarkKey`. It is the same object until one of them changes. */
    unsaved() {
      const entries = mine();
      const isSame = entries.length === known.entries.length && entries.every((entry, index) => entry === known.entries[index]);
      if (!isSame) known = { entries, byItem: Object.fromEntries(entries.map((entry) => [placeOf(entry), entry])) };
      return known.byItem;
    },
    finishTyping: () => finishTyping(),

    /** Keeps text that is still being typed, without sending it. */
    type(id, typed) {
      finishTyping(id);
      outbox.keep(answerItem, inputFor(id, { value: typed }));
    },
    typeRemark(id, remark) {
      finishTyping(remarkKey(id));
      outbox.keep(remarkItem, inputFor(id, { remark }));
    },
    answer(id, typed) {
      finishTyping(id);
      outbox.send(answerItem, inputFor(id, { value: typed }));
    },
    saveAll: () => mine().forEach((entry) => entry.state === 'draft' && outbox.retry(entry)),
  };
}

/** The ways to answer as `sheet`, and my `unsaved` entries by item id. These follow a moment late, so that a tap does not wait for a whole screen. */
export function useAnswerSheet({ id: caseId, refCode }) {
  const outbox = useOutbox();
  const queryClient = useQueryClient();
  const sheet = useMemo(() => answerSheet(outbox, queryClient, caseId, refCode), [outbox, queryClient, caseId, refCode]);
  return { sheet, unsaved: useDeferredValue(useSyncExternalStore(outbox.subscribe, sheet.unsaved)) };
}

/** My entry for one item, at once. */
export const useItemAnswer = (id) => useEntry(keyOf(answerItem, { id }));
export const useItemRemark = (id) => useEntry(keyOf(remarkItem, { id }));
