import { useState } from 'react';
import { dueShortcuts } from '@teamcase/domain/dates';
import { TASK_FIELD_LABELS } from '@teamcase/domain/tasks';
import ConfirmDialog from '../../components/ConfirmDialog';
import DateField from '../../components/DateField';
import SelectField from '../../components/SelectField';
import SwitchField from '../../components/SwitchField';
import { formatCount } from '../../utils/format';
import { useToday } from '../../utils/useToday';
import { NOBODY, useMemberOptions } from '../Forms/useMemberOptions';
import { dueDateError } from './DueDateDialog';

const UNCHANGED = { value: 'unchanged', label: 'No change' };

/** Asks for a person, a date or both. `onChoose` gets only what is to change. */
export default function BulkPlanDialog({ tasks, onChoose, onClose }) {
  const today = useToday();
  const people = [UNCHANGED, NOBODY, ...useMemberOptions()];
  const [assigneeMemberId, setAssignee] = useState(UNCHANGED.value);
  const [dueDate, setDueDate] = useState(null);
  const [removesDates, setRemovesDates] = useState(false);
  const values = { ...(assigneeMemberId !== UNCHANGED.value && { assigneeMemberId }), ...((dueDate || removesDates) && { dueDate }) };
  const error = dueDateError(dueDate);
  const title = `Change ${formatCount(tasks.length, 'task')}`;
  return (
    <ConfirmDialog
      title={title}
      confirmLabel={title}
      disabled={!!error || Object.keys(values).length === 0}
      onConfirm={() => onChoose(values)}
      onClose={onClose}>
      <SelectField label={TASK_FIELD_LABELS.assigneeMemberId} options={people} value={assigneeMemberId} onChange={setAssignee} />
      <DateField
        optional
        label={TASK_FIELD_LABELS.dueDate}
        value={dueDate}
        onChange={setDueDate}
        error={error}
        disabled={removesDates}
        shortcuts={dueShortcuts(today)}
      />
      {!dueDate && tasks.some((task) => task.dueDate) && <SwitchField label="Remove the due dates" value={removesDates} onChange={setRemovesDates} />}
    </ConfirmDialog>
  );
}
