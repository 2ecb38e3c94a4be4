import { useState } from 'react';
import { dueShortcuts } from '@teamcase/domain/dates';
import { TASK_FIELDS } from '@teamcase/domain/tasks';
import Chip from '../../components/Chip';
import ConfirmDialog from '../../components/ConfirmDialog';
import DateField from '../../components/DateField';
import { Inline } from '../../components/Layout';
import { useToday } from '../../utils/useToday';

export const dueDateError = (date) => TASK_FIELDS.dueDate.schema.safeParse(date).error?.issues[0].message;

/** A shortcut chooses at once. Any other day is confirmed, since a typed date passes through others on its way. */
export default function DueDateDialog({ value, onChoose, onClose }) {
  const [date, setDate] = useState(value);
  const shortcuts = [...dueShortcuts(useToday()), ...(value ? [{ label: 'No date', date: null }] : [])];
  const error = dueDateError(date);
  function choose(chosen) {
    onClose();
    onChoose(chosen);
  }
  return (
    <ConfirmDialog
      title="When is it due?"
      confirmLabel={value && !date ? 'Remove the date' : 'Set the date'}
      disabled={!!error || date === value}
      onConfirm={() => onChoose(date)}
      onClose={onClose}>
      <Inline wrap style={{ rowGap: 0 }}>
        {shortcuts.map((shortcut) => (
          <Chip key={shortcut.label} label={shortcut.label} selected={shortcut.date === date} onPress={() => choose(shortcut.date)} />
        ))}
      </Inline>
      <DateField label={TASK_FIELDS.dueDate.label} value={date} onChange={setDate} error={error} />
    </ConfirmDialog>
  );
}
