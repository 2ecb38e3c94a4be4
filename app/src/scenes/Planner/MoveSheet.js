import { useState } from 'react';
import { TASK_FIELDS } from '@teamcase/domain/tasks';
import Button from '../../components/Button';
import DateField from '../../components/DateField';
import SelectField from '../../components/SelectField';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { NOBODY, useMemberOptions } from '../Forms/useMemberOptions';
import { dayOfMonth, weekdayOf } from './dayText';

const { assigneeMemberId: assigneeField, dueDate: dateField } = TASK_FIELDS;

/** What dragging does, by tapping or by keyboard. */
export default function MoveSheet({ task, days, onMove, onOpen, onClose }) {
  const [assigneeMemberId, setAssignee] = useState(task.assigneeMemberId);
  const [dueDate, setDate] = useState(task.dueDate);
  const people = [NOBODY, ...useMemberOptions(assigneeMemberId)];
  const error = dateField.schema.safeParse(dueDate).error?.issues[0].message;
  const shortcuts = days.map((date) => ({ date, label: `${weekdayOf(date)} ${dayOfMonth(date)}` }));
  const closeAnd = (action) => () => {
    onClose();
    action(task, { assigneeMemberId, dueDate });
  };
  const footer = (
    <>
      <Button label="Move" disabled={!!error} onPress={closeAnd(onMove)} />
      <Button kind="text" label="Open the task" onPress={closeAnd(onOpen)} />
    </>
  );
  return (
    <Sheet title={task.title} footer={footer} onClose={onClose}>
      <Text tone="muted">{`${task.case.refCode} ${task.case.title}`}</Text>
      <SelectField label={assigneeField.label} options={people} value={assigneeMemberId} onChange={setAssignee} />
      <DateField label={dateField.label} value={dueDate} error={error} shortcuts={shortcuts} onChange={setDate} />
    </Sheet>
  );
}
