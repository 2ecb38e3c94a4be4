import { useCallback, useMemo } from 'react';
import { itemsOf, readAnswer } from '@teamcase/domain/checklists';
import { remarkKey, useAnswerSheet } from '../../queries/answers';
import { useUploads } from '../../queries/uploads';

/** Whether an unsaved answer waits for the person to correct it or to settle its conflict. */
export const isTroubled = (answer) => Boolean(answer?.refusal);

/** The item as it will stand once my unsaved answer, remark and queued photos have arrived. */
export function withMine(item, answer, remark, queuedPhotos) {
  if (!answer && !remark && !queuedPhotos) return item;
  const value = answer ? (readAnswer(item, answer.input.values.value).value ?? null) : item.value;
  return { ...item, value, remark: remark ? remark.input.values.remark.trim() : item.remark, photoCount: item.photoCount + (queuedPhotos ?? 0) };
}

function itemsWithMine(checklist, unsaved, queuedPhotos) {
  const mine = (key) => (unsaved[key]?.refusal?.code === 'signed_off' ? undefined : unsaved[key]);
  return new Map(itemsOf(checklist).map((item) => [item.id, withMine(item, mine(item.id), mine(remarkKey(item.id)), queuedPhotos[item.id])]));
}

/**
 * `useAnswerSheet`, the checklist's `items` by id as this person sees them, and the number of `queuedPhotos` of each. `items` follows a
 * tap a moment later, so whatever keeps a copy must take it from `latestItems()`.
 */
export function useAnswers(caseRecord, checklist) {
  const answers = useAnswerSheet(caseRecord);
  const uploads = useUploads();
  const { sheet, unsaved } = answers;
  const queuedPhotos = useMemo(() => {
    const queued = {};
    for (const { checklistItemId: id, kind, arrived } of uploads) if (id && kind === 'image' && !arrived) queued[id] = (queued[id] ?? 0) + 1;
    return queued;
  }, [uploads]);
  const items = useMemo(() => itemsWithMine(checklist, unsaved, queuedPhotos), [checklist, unsaved, queuedPhotos]);
  const latestItems = useCallback(() => itemsWithMine(checklist, sheet.unsaved(), queuedPhotos), [checklist, sheet, queuedPhotos]);
  return { ...answers, items, latestItems, queuedPhotos };
}
