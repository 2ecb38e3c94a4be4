import { findingOf, formatAnswer, formatRange } from '@teamcase/domain/checklists';
import { dueShortcuts } from '@teamcase/domain/dates';
import { createTaskSchema, TASK_FIELD_LABELS as labels } from '@teamcase/domain/tasks';
import Button from '../../components/Button';
import DateField from '../../components/DateField';
import SaveButton from '../../components/SaveButton';
import SelectField from '../../components/SelectField';
import Sheet from '../../components/Sheet';
import SwitchField from '../../components/SwitchField';
import TextField from '../../components/TextField';
import { useToast } from '../../components/Toast';
import { useTaskActions } from '../../queries/taskActions';
import { useToday } from '../../utils/useToday';
import FormFeedback from '../Forms/FormFeedback';
import { useForm } from '../Forms/useForm';
import { NOBODY, useMemberOptions } from '../Forms/useMemberOptions';

const TITLE_LENGTH = 120;
const schema = createTaskSchema.pick({ title: true, notes: true, assigneeMemberId: true, dueDate: true, urgent: true });

function suggestTask(item) {
  const letters = [...`Fix: ${item.label}`];
  return {
    title: letters.length > TITLE_LENGTH ? `${letters.slice(0, TITLE_LENGTH - 1).join('')}…` : letters.join(''),
    notes: item.type === 'number' && findingOf(item) ? `Measured ${formatAnswer(item)}. Allowed: ${formatRange(item)}.` : '',
    assigneeMemberId: null,
    dueDate: null,
    urgent: false,
  };
}

/** Raises a task from an item without leaving the checklist. Closing it keeps what was typed as a draft. */
export default function FindingTaskSheet({ caseRecord, item, onClose }) {
  const toast = useToast();
  const today = useToday();
  const tasks = useTaskActions();
  const caseId = caseRecord.id;
  const form = useForm({
    schema,
    defaults: suggestTask(item),
    draft: { key: `task/finding/${item.id}`, label: `Task for “${item.label}”`, route: { name: 'Checklist', params: { caseId, taskFor: item.id } } },
    save: ({ id, values }) => tasks.create(caseId, id, { ...values, checklistItemId: item.id }),
    onSaved(task) {
      if (task) toast('Task created');
      onClose();
    },
  });
  const assignees = [NOBODY, ...useMemberOptions(form.values.assigneeMemberId)];
  const field = (name) => ({ label: labels[name], ...form.field(name) });
  const footer = (
    <>
      <FormFeedback form={form} labels={labels} />
      <SaveButton label="Create task" online={form.online} loading={form.saving} onPress={form.submit} />
      {form.restored && <Button kind="text" label="Discard draft" onPress={form.abandon} />}
    </>
  );
  return (
    <Sheet title="New task" onClose={onClose} footer={footer}>
      <TextField {...field('title')} wraps limit={TITLE_LENGTH} hint="The task links to this item and its photos." />
      <SelectField {...field('assigneeMemberId')} options={assignees} />
      <DateField {...field('dueDate')} optional shortcuts={dueShortcuts(today)} />
      <SwitchField {...field('urgent')} />
      <TextField {...field('notes')} limit={2000} optional multiline />
    </Sheet>
  );
}
