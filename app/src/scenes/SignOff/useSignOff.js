import { useMemo } from 'react';
import { checklistStatement, stillHolds, tasksStatement } from '@teamcase/domain/signatures';
import { useChecklist } from '../../queries/checklists';
import { useSignatures } from '../../queries/signatures';
import { useCaseTasks } from '../../queries/tasks';
import { useAnswers } from '../Checklists/useAnswers';
import { useCaseEntries } from '../Media/useCaseEntries';

/** Whether it counts, or will once this device has sent its work. */
export const stands = ({ standing }) => ['valid', 'arriving'].includes(standing);

function standingOf({ state, unsent, statement }, present) {
  if (unsent === 'refused') return 'refused';
  return state === 'unmatched' && present && stillHolds(statement, present) ? 'arriving' : state;
}

/**
 * A case's sign-off as this person sees it, with their unsent work: the `statement` that a signer would be shown, once all of it is on
 * the device, and the `signatures`. The `standing` of each is its state, 'arriving' or 'refused', and `present` is what to compare it with.
 */
export function useSignOff(caseRecord) {
  const checklistQuery = useChecklist(caseRecord.id);
  const tasksQuery = useCaseTasks(caseRecord.id);
  const signaturesQuery = useSignatures(caseRecord.id);
  const media = useCaseEntries(caseRecord.id);
  const { data: checklist } = checklistQuery;
  const answers = useAnswers(caseRecord, checklist);
  const hasMedia = !!media.query.data;

  const ofChecklist = useMemo(() => {
    const files = [...media.items, ...media.unsent.filter(({ failure }) => failure?.cause !== 'refused')];
    return checklist && hasMedia ? checklistStatement(checklist, [...answers.items.values()], files) : undefined;
  }, [checklist, hasMedia, answers.items, media.items, media.unsent]);
  // A customer reads this list.
  const ofTasks = useMemo(() => tasksQuery.data && tasksStatement(tasksQuery.data.filter(({ internal }) => !internal)), [tasksQuery.data]);

  const signatures = useMemo(
    () =>
      (signaturesQuery.data ?? []).map((signature) => {
        const present = signature.statement.checklist ? ofChecklist : ofTasks;
        return { ...signature, present, standing: standingOf(signature, present) };
      }),
    [signaturesQuery.data, ofChecklist, ofTasks]
  );

  return {
    answers,
    signatures,
    statement: checklist === null ? ofTasks : ofChecklist,
    awaited: [checklistQuery, checklist ? media.query : tasksQuery].find(({ data }) => data === undefined),
    isChecklistSigned: signatures.some((signature) => stands(signature) && !!signature.statement.checklist),
  };
}
