import { useMemo } from 'react';
import { useQueryClient } from '@tanstack/react-query';
import { CASE_COMPARATORS } from '@teamcase/domain/cases';
import { keptFilesOf } from '../services/media/keptFiles';
import { isMyOpenCase } from '../services/sync/caseLists';
import { keys } from '../services/sync/keys';
import { CASE_PARTS } from '../services/sync/reads';
import { savedReadsOf } from '../services/sync/savedReads';
import { useArrivals } from './savedCases';
import { useMember } from './session';
import { useStore } from './useStore';

/** `{ isKept, keep(), release() }` of one case. */
export function useKeptCase(caseId) {
  const kept = keptFilesOf(useMember().id);
  return { isKept: useStore(kept.caseIds).includes(caseId), keep: () => kept.keep(caseId), release: () => kept.release(caseId) };
}

/**
 * The cases on the device, last changed first: those `kept` with their files, each with its `progress`, and the `saved` others, each with
 * whether it `isWhole`. `notSaved` counts my open cases that are not there, and `isFull` says that there is no room for them.
 */
export function useCasesOnDevice() {
  const queryClient = useQueryClient();
  const member = useMember();
  const savedReads = savedReadsOf(queryClient);
  const keptIds = useStore(keptFilesOf(member.id).caseIds);
  const progress = useStore(keptFilesOf(member.id).progress);
  const changes = useStore(savedReads.version) + useArrivals(true);
  return useMemo(() => {
    const parts = savedReads.cases();
    const cases = [...(queryClient.getQueryData(keys.heldCases()) ?? [])].sort(CASE_COMPARATORS.updated);
    const isWhole = ({ id }) => CASE_PARTS.every((name) => parts.get(id)?.entries.some((entry) => entry.name === name));
    const others = cases.filter(({ id }) => !keptIds.includes(id));
    const mine = others.filter((record) => isMyOpenCase(member, record));
    return {
      changes,
      kept: cases.filter(({ id }) => keptIds.includes(id)).map((record) => ({ ...record, progress: progress[record.id] })),
      saved: others.filter(({ id }) => parts.has(id)).map((record) => ({ ...record, isWhole: isWhole(record) })),
      notSaved: mine.filter((record) => !isWhole(record)).length,
      isFull: mine.reduce((sum, { id }) => sum + (parts.get(id)?.size ?? 0), 0) >= savedReads.limits.ahead,
    };
  }, [queryClient, savedReads, member, keptIds, progress, changes]);
}
