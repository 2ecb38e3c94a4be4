import { blankForm } from '@teamcase/domain/recordFields';
import { useState } from 'react';
import { mdiTrashCanOutline } from '@mdi/js';
import { isArchived } from '@teamcase/domain/cases';
import { dueShortcuts } from '@teamcase/domain/dates';
import { can } from '@teamcase/domain/permissions';
import { TASK_FIELDS, TASK_STATUS_LABELS } from '@teamcase/domain/tasks';
import Button from '../../components/Button';
import ChoiceField from '../../components/ChoiceField';
import ConfirmDialog from '../../components/ConfirmDialog';
import DateField from '../../components/DateField';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import SelectField from '../../components/SelectField';
import { ErrorState, LoadingState, QueryState } from '../../components/States';
import SwitchField from '../../components/SwitchField';
import TextField from '../../components/TextField';
import { useCase } from '../../queries/cases';
import { useMemberName } from '../../queries/members';
import { useOutbox } from '../../queries/outbox';
import { useMember } from '../../queries/session';
import { useCaseTasks } from '../../queries/tasks';
import { createTask, deleteTask, updateTask } from '../../services/outbox/kinds/tasks';
import { formatDateTime } from '../../utils/format';
import { useGoBack } from '../../utils/useGoBack';
import { useToday } from '../../utils/useToday';
import { whyNot } from '../../utils/whyNot';
import FormScreen from '../Forms/FormScreen';
import { useDraftAddress } from '../Forms/useDraftAddress';
import { useForm } from '../Forms/useForm';
import { NOBODY, useMemberOptions } from '../Forms/useMemberOptions';
import InternalSwitch from '../Sharing/InternalSwitch';
import { KEPT_IN_TRASH, useOfferUndo } from '../Trash/useRestore';

const defaults = blankForm(TASK_FIELDS);
const statusOptions = Object.entries(TASK_STATUS_LABELS).map(([value, label]) => ({ value, label }));

export default function TaskEditorScreen({ navigation, route }) {
  const { caseId, taskId, draftId } = route.params;
  const caseQuery = useCase(caseId);
  const tasksQuery = useCaseTasks(caseId);
  const goBack = useGoBack();

  // If someone deletes the task, the form stays, with what was typed in it.
  const current = tasksQuery.data?.find(({ id }) => id === taskId);
  const [task, setTask] = useState(current);
  if (current && current !== task) setTask(current);

  if (caseQuery.data && (task || !taskId)) {
    const toCase = () => navigation.popTo('CaseDetail', { caseId, tab: 'tasks' }, { merge: true });
    return <TaskForm caseRecord={caseQuery.data} task={task} draftId={draftId} deleted={!!task && !current} onBack={goBack} onDone={toCase} />;
  }
  return (
    <Screen title="Task" onBack={goBack}>
      <QueryState query={caseQuery.data ? tasksQuery : caseQuery}>
        {tasksQuery.isFetching ? <LoadingState /> : <ErrorState error={{ status: 404 }} />}
      </QueryState>
    </Screen>
  );
}

function TaskForm({ caseRecord, task, draftId, deleted, onBack, onDone }) {
  const member = useMember();
  const today = useToday();
  const outbox = useOutbox();
  const nameOf = useMemberName();
  const offerUndo = useOfferUndo();
  const [deleting, setDeleting] = useState(false);
  const { id: caseId, refCode } = caseRecord;
  const about = { caseId, refCode, subject: task?.title };
  const refusal = deleted ? 'This task has been deleted.' : whyNot(member, task ? 'editTask' : 'editCase', caseRecord, task);
  const readOnly = !!refusal;
  const [firstAssigneeId] = useState(task?.assigneeMemberId);
  const wasTakenOver = readOnly && !deleted && firstAssigneeId === member.id && task.assigneeMemberId !== member.id;
  const news =
    wasTakenOver &&
    (task.assigneeMemberId ? `This task has been reassigned to ${nameOf(task.assigneeMemberId)}.` : 'This task is no longer assigned to you.');
  const form = useForm({
    write: task ? updateTask : createTask,
    input: about,
    draftId,
    readOnly,
    defaults,
    record: task,
    onSaved: onDone,
  });
  useDraftAddress(form);
  const assignees = [NOBODY, ...useMemberOptions(form.values.assigneeMemberId)];

  const field = (name) => ({ label: TASK_FIELDS[name].label, limit: TASK_FIELDS[name].limit, disabled: readOnly, ...form.field(name) });

  async function remove() {
    await outbox.run(deleteTask, { ...about, id: task.id });
    form.abandon();
    offerUndo('Task deleted', { ...about, type: 'task', id: task.id });
  }

  return (
    <FormScreen
      form={form}
      title={task ? 'Edit task' : 'New task'}
      subtitle={`${refCode} ${caseRecord.title}`}
      archived={isArchived(caseRecord)}
      onBack={onBack}
      noteOn={can(member, 'addToCase', caseRecord) && { caseId, refCode, taskId: deleted ? undefined : task?.id }}
      notice={readOnly && <Notice>{news || `You cannot make changes here. ${refusal}`}</Notice>}>
      <TextField {...field('title')} wraps autoFocus={!task} placeholder="What needs doing?" enterKeyHint="done" />
      <TextField {...field('notes')} optional multiline placeholder="How to do it, and what to bring" style={{ minHeight: 76 }} />
      <SelectField {...field('assigneeMemberId')} options={assignees} />
      <DateField {...field('dueDate')} optional shortcuts={dueShortcuts(today)} />
      <ChoiceField {...field('status')} options={statusOptions} hint={task?.completedAt && `Completed ${formatDateTime(task.completedAt)}`} />
      <SwitchField {...field('urgent')} hint="Flags the task in every list." />
      <InternalSwitch {...field('internal')} caseRecord={caseRecord} record={task} />
      {task && !deleted && can(member, 'deleteTask', caseRecord, task) && (
        <Button kind="dangerText" compact icon={mdiTrashCanOutline} label="Delete task" onPress={() => setDeleting(true)} />
      )}
      {deleting && (
        <ConfirmDialog
          danger
          title="Delete this task?"
          message={`“${task.title}” will be deleted for everyone. ${KEPT_IN_TRASH}`}
          confirmLabel="Delete task"
          onConfirm={remove}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormScreen>
  );
}
