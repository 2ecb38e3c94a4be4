import { useCallback } from 'react';
import { TASK_STATUS_LABELS } from '@teamcase/domain/tasks';
import { useToast } from '../../components/Toast';
import { useOutbox } from '../../queries/outbox';
import { connection } from '../../services/network/connection';
import { editOf } from '../../services/outbox/edits';
import { setTaskStatus } from '../../services/outbox/kinds/tasks';
import { isSecondTap } from '../../utils/isSecondTap';

/** `tick(task, done)`: shows at once, offers Undo, and says so if it was not saved. Returns whether the tap counted. */
export function useTick(caseRefCode) {
  const outbox = useOutbox();
  const toast = useToast();

  return useCallback(
    (task, done) => {
      if (isSecondTap(task.id)) return false;
      const { title: subject, case: { refCode = caseRefCode } = {} } = task;

      async function tell(sending) {
        const { status, error } = await sending;
        if (status === 'unknown') toast(`No answer yet about “${subject}”. The app keeps asking.`);
        if (status !== 'refused') return;
        if (!error.current) return toast(`“${subject}” was not changed. ${error.message}`);
        const reapply = () => {
          const entry = outbox.list().find(({ kind, input, refusal }) => kind === setTaskStatus.name && input.id === task.id && refusal?.theirs);
          if (entry) tell(outbox.reapply(entry));
        };
        toast(`“${subject}” was just changed by someone else. Its status is ${TASK_STATUS_LABELS[error.current.status]}.`, {
          label: 'Reapply',
          onPress: reapply,
        });
      }
      const change = (from, status) => tell(outbox.send(setTaskStatus, { ...editOf({ ...task, status: from }, { status }), subject, refCode }));

      const status = done ? 'done' : 'todo';
      change(task.status, status);
      const undo = { label: 'Undo', onPress: () => change(status, task.status) };
      if (connection.isOnline()) toast(`${done ? 'Done' : 'Reopened'}: ${subject}`, undo);
      else if (outbox.list().some(({ input }) => input.id === task.id)) toast('Kept as a draft. Changing a task needs a connection.', undo);
      return true;
    },
    [outbox, toast, caseRefCode]
  );
}
