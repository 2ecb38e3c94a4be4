import { useState } from 'react';
import { mdiAccountArrowRightOutline, mdiCalendarArrowRight, mdiCheck } from '@mdi/js';
import { v4 as uuid } from 'uuid';
import { dueShortcuts } from '@teamcase/domain/dates';
import { plainDate } from '@teamcase/domain/fields';
import { MAX_TASKS_PER_BULK_CHANGE, TASK_FIELD_LABELS } from '@teamcase/domain/tasks';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import DateField from '../../components/DateField';
import { Inline } from '../../components/Layout';
import Menu from '../../components/Menu';
import Spinner from '../../components/Spinner';
import Text from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useOnline } from '../../queries/connection';
import { useOutbox } from '../../queries/outbox';
import { changeTasks } from '../../services/outbox/kinds/tasks';
import { formatCount } from '../../utils/format';
import { useToday } from '../../utils/useToday';
import { NOBODY, useMemberOptions } from '../Forms/useMemberOptions';

const dueDateSchema = plainDate(TASK_FIELD_LABELS.dueDate).nullable();

/** `onChanged` gets how many tasks were changed, and the refused ones with their titles. */
export default function BulkActions({ tasks, onClear, onChanged }) {
  const outbox = useOutbox();
  const toast = useToast();
  const online = useOnline();
  const people = [NOBODY, ...useMemberOptions()];
  const [dialog, setDialog] = useState(null);
  const [working, setWorking] = useState(false);
  const counted = formatCount(tasks.length, 'task');

  async function apply(changes, verb) {
    setWorking(true);
    try {
      const chosen = tasks.map(({ id, caseId, version }) => ({ id, caseId, version }));
      const { updated, refused } = await outbox.run(changeTasks, { id: uuid(), tasks: chosen, values: changes });
      if (refused.length === 0) toast(`${counted} ${verb}`);
      onChanged({
        changedCount: updated.length,
        refused: refused.map((refusal) => ({ ...refusal, title: tasks.find(({ id }) => id === refusal.id).title })),
      });
    } catch ({ code, message }) {
      toast(code === 'unknown' ? message : `The tasks were not ${verb}. ${message}`);
    }
    setWorking(false);
  }

  const obstacle =
    (!online && 'Changing tasks needs a connection') ||
    (tasks.length > MAX_TASKS_PER_BULK_CHANGE && `Select at most ${MAX_TASKS_PER_BULK_CHANGE} at once`);
  const action = (label, icon, name) => (
    <Button kind="secondary" compact label={label} icon={icon} disabled={working || !!obstacle} onPress={() => setDialog(name)} style={tile} />
  );
  const onClose = () => setDialog(null);
  const assignees = people.map((person) => ({ ...person, onPress: () => apply({ assigneeMemberId: person.value }, 'reassigned') }));
  return (
    <>
      <Inline style={{ marginTop: -10, marginBottom: -8 }}>
        <Text role="status" bold style={{ flex: 1 }}>
          {obstacle || `${counted} selected`}
        </Text>
        {working && <Spinner label="Changing tasks" />}
        <Button kind="text" compact label="Clear" onPress={onClear} style={{ marginRight: -8 }} />
      </Inline>
      <Inline style={{ alignItems: 'stretch' }}>
        {action('Reassign', mdiAccountArrowRightOutline, 'assignee')}
        {action('Move date', mdiCalendarArrowRight, 'date')}
        {action('Complete', mdiCheck, 'complete')}
      </Inline>
      <Menu visible={dialog === 'assignee'} title={`Reassign ${counted}`} items={assignees} onClose={onClose} />
      {dialog === 'date' && <DueDateDialog title={`Move ${counted}`} onChoose={(dueDate) => void apply({ dueDate }, 'moved')} onClose={onClose} />}
      {dialog === 'complete' && (
        <ConfirmDialog
          title={`Complete ${counted}?`}
          message="Each is marked done in your name."
          confirmLabel="Mark as done"
          onConfirm={() => void apply({ status: 'done' }, 'completed')}
          onClose={onClose}
        />
      )}
    </>
  );
}

function DueDateDialog({ onChoose, ...dialog }) {
  const today = useToday();
  const [date, setDate] = useState(today);
  const error = dueDateSchema.safeParse(date).error?.issues[0].message;
  return (
    <ConfirmDialog {...dialog} confirmLabel={date ? 'Set the date' : 'Remove the dates'} disabled={!!error} onConfirm={() => onChoose(date)}>
      <DateField label={TASK_FIELD_LABELS.dueDate} value={date} onChange={setDate} error={error} shortcuts={dueShortcuts(today)} />
    </ConfirmDialog>
  );
}

const tile = { flex: 1, flexDirection: 'column', gap: 0, paddingLeft: 4, paddingRight: 4 };
