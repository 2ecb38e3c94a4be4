import { findingOf, formatAnswer, formatRange } from '@teamcase/domain/checklists';
import { dueShortcuts } from '@teamcase/domain/dates';
import { TASK_FIELD_LABELS as labels, TASK_FIELDS } from '@teamcase/domain/tasks';
import Button from '../../components/Button';
import DateField from '../../components/DateField';
import SaveButton from '../../components/SaveButton';
import SelectField from '../../components/SelectField';
import Sheet from '../../components/Sheet';
import SwitchField from '../../components/SwitchField';
import TextField from '../../components/TextField';
import { useToast } from '../../components/Toast';
import { createTask } from '../../services/outbox/kinds/tasks';
import { useToday } from '../../utils/useToday';
import FormFeedback from '../Forms/FormFeedback';
import { useForm } from '../Forms/useForm';
import { NOBODY, useMemberOptions } from '../Forms/useMemberOptions';

const TITLE_LENGTH = TASK_FIELDS.title.limit;

function suggestTask(item) {
  const letters = [...`Fix: ${item.label}`];
  const reading = item.type === 'number' && findingOf(item) && `Measured ${formatAnswer(item)}. Allowed: ${formatRange(item)}.`;
  return {
    title: letters.length > TITLE_LENGTH ? `${letters.slice(0, TITLE_LENGTH - 1).join('')}…` : letters.join(''),
    notes: [reading, item.remark].filter(Boolean).join('\n').slice(0, TASK_FIELDS.notes.limit),
    assigneeMemberId: null,
    dueDate: null,
    urgent: false,
  };
}

/** Raises a task from an item without leaving the checklist. Closing it keeps what was typed as a draft. */
export default function FindingTaskSheet({ caseRecord, item, onClose }) {
  const toast = useToast();
  const today = useToday();
  const form = useForm({
    write: createTask,
    input: { slot: item.id, caseId: caseRecord.id, refCode: caseRecord.refCode, checklistItemId: item.id, subject: item.label },
    defaults: suggestTask(item),
    onSaved(task) {
      if (task) toast('Task created');
      onClose();
    },
  });
  const assignees = [NOBODY, ...useMemberOptions(form.values.assigneeMemberId)];
  const field = (name) => ({ label: labels[name], ...form.field(name) });
  const footer = (
    <>
      <FormFeedback form={form} />
      <SaveButton label="Create task" online={form.online} loading={form.saving} onPress={form.submit} />
      {form.restored && <Button kind="text" label="Discard draft" disabled={form.saving} onPress={form.abandon} />}
    </>
  );
  return (
    <Sheet title="New task" onClose={onClose} footer={footer}>
      <TextField {...field('title')} wraps limit={TITLE_LENGTH} hint="The task links to this item and its photos." />
      <SelectField {...field('assigneeMemberId')} options={assignees} />
      <DateField {...field('dueDate')} optional shortcuts={dueShortcuts(today)} />
      <SwitchField {...field('urgent')} />
      <TextField {...field('notes')} limit={TASK_FIELDS.notes.limit} optional multiline />
    </Sheet>
  );
}
