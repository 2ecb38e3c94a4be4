import useLatestCallback from 'use-latest-callback';
import { describeValue } from '@teamcase/domain/activity';
import { can } from '@teamcase/domain/permissions';
import { TASK_FIELD_LABELS } from '@teamcase/domain/tasks';
import { useToast } from '../../components/Toast';
import { useMemberName } from '../../queries/members';
import { useOutbox } from '../../queries/outbox';
import { useMember } from '../../queries/session';
import { connection } from '../../services/network/connection';
import { differing, editOf, pick } from '../../services/outbox/edits';
import { planTask, setTaskStatus } from '../../services/outbox/kinds/tasks';

/**
 * `change(task, values, verb)` sets a task's status, or its assignee and date: it shows at once, offers Undo, and says so if it was not
 * saved. `caseRecord` may be left out for tasks that bring their `case`.
 */
export function useChangeTask(caseRecord) {
  const outbox = useOutbox();
  const toast = useToast();
  const member = useMember();
  const nameOf = useMemberName();

  return useLatestCallback((task, values, verb) => {
    if (differing(values, task).length === 0) return;
    const { title: subject, case: itsCase = caseRecord } = task;
    const write = values.status ? setTaskStatus : planTask;
    const inWords = (name, value) => `Its ${TASK_FIELD_LABELS[name].toLowerCase()} is ${describeValue(name, value, nameOf)}.`;

    async function tell(sending) {
      const { status, error } = await sending;
      if (status === 'unknown') toast(`No answer yet about “${subject}”. The app keeps asking.`);
      if (status !== 'refused') return;
      if (!error.current) return toast(`“${subject}” was not changed. ${error.message}`);
      const reapply = () => {
        const entry = outbox.list().find(({ kind, input, refusal }) => kind === write.name && input.id === task.id && refusal?.theirs);
        if (entry) tell(outbox.reapply(entry));
      };
      const theirs = Object.keys(values).map((name) => inWords(name, error.current[name]));
      toast(`“${subject}” was just changed by someone else. ${theirs.join(' ')}`, { label: 'Reapply', onPress: reapply });
    }
    const send = (from, to) => tell(outbox.send(write, { ...editOf(from, to), subject, refCode: itsCase.refCode }));

    send(task, values);
    const changed = { ...task, ...values };
    const undo = { label: 'Undo', onPress: () => send(changed, pick(task, Object.keys(values))) };
    // Whoever hands their own task on may have no right to take it back.
    if (connection.isOnline()) toast(`${verb}: ${subject}`, can(member, 'editTask', itsCase, changed) ? undo : undefined);
    else if (outbox.list().some(({ input }) => input.id === task.id)) toast('Kept as a draft. Changing a task needs a connection.', undo);
  });
}
