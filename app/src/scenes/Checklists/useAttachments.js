import { useMemo } from 'react';
import { isOpenTask } from '@teamcase/domain/tasks';
import { useCaseTasks } from '../../queries/tasks';
import { useCaseEntries } from '../Media/useCaseEntries';

const itemIdsOf = (records) => new Set(records.map(({ checklistItemId }) => checklistItemId));

/** The ids of the items that have files, and of those that have an open task. */
export function useAttachments(caseId) {
  const { items, unsent } = useCaseEntries(caseId);
  const { data: tasks } = useCaseTasks(caseId);
  return useMemo(
    () => ({ withFiles: itemIdsOf([...items, ...unsent]), withOpenTask: itemIdsOf(tasks?.filter(isOpenTask) ?? []) }),
    [items, unsent, tasks]
  );
}
