import { memo, useRef, useState } from 'react';
import { mdiAccountOutline, mdiCalendarBlankOutline, mdiPlus } from '@mdi/js';
import styled from 'styled-components/native';
import { TASK_FIELD_LABELS } from '@teamcase/domain/tasks';
import Chip, { ChipStrip } from '../../components/Chip';
import Input from '../../components/Input';
import { Inline, Stack } from '../../components/Layout';
import SendButton from '../../components/SendButton';
import Text from '../../components/Text';
import { useOnline } from '../../queries/connection';
import { useMemberName } from '../../queries/members';
import { createTask } from '../../services/outbox/kinds/tasks';
import { formatDay } from '../../utils/format';
import { color, radii } from '../../utils/theme';
import { useToday } from '../../utils/useToday';
import { useLine } from '../Forms/useLine';
import AssigneeMenu from './AssigneeMenu';
import DueDateDialog from './DueDateDialog';

/**
 * Adds a task from its title. A person and a date that are chosen for it stay, in view, for the next. While nothing is typed, the round
 * button opens the whole editor.
 */
function QuickEntry({ caseId, refCode, navigation }) {
  const online = useOnline();
  const entry = useLine(createTask, 'title', { slot: `quick/${caseId}`, caseId, refCode });
  const [plan, setPlan] = useState({ assigneeMemberId: entry.values?.assigneeMemberId ?? null, dueDate: entry.values?.dueDate ?? null });
  const field = useRef(null);
  const typed = !!entry.text.trim();
  const submit = () => typed && entry.submit();
  const openEditor = () => navigation.navigate('TaskEditor', { caseId });

  function replan(changes) {
    setPlan({ ...plan, ...changes });
    entry.type(entry.text, { ...plan, ...changes });
    // Once the dialog has given the focus back.
    requestAnimationFrame(() => field.current?.focus());
  }

  return (
    <>
      {typed && !online && <Text tone="muted">Adding a task needs a connection. Until then it is kept as a draft.</Text>}
      {(typed || !!plan.assigneeMemberId || !!plan.dueDate) && <Plan {...plan} onChange={replan} />}
      <Inline>
        <Title
          ref={field}
          label="Add a task"
          placeholder="Add a task"
          value={entry.text}
          aria-invalid={!!entry.error}
          onChangeText={(text) => entry.type(text, plan)}
          onSubmitEditing={submit}
          submitBehavior="submit"
          enterKeyHint="send"
        />
        {typed ? <SendButton label="Add task" onPress={submit} /> : <SendButton icon={mdiPlus} label="New task" size={28} onPress={openEditor} />}
      </Inline>
      {!!entry.error && (
        <Text role="alert" tone="danger">
          {entry.error}
        </Text>
      )}
    </>
  );
}

export default memo(QuickEntry);

function Plan({ assigneeMemberId, dueDate, onChange }) {
  const nameOf = useMemberName();
  const today = useToday();
  const [dialog, setDialog] = useState(null);
  const onClose = () => setDialog(null);
  const chip = (name, icon, chosen, none) => (
    <Chip
      icon={icon}
      label={chosen || none}
      aria-label={`${TASK_FIELD_LABELS[name]}: ${chosen || none}`}
      selected={!!chosen}
      onPress={() => setDialog(name)}
    />
  );
  return (
    <Stack style={{ marginVertical: -5 }}>
      <ChipStrip>
        {chip('assigneeMemberId', mdiAccountOutline, nameOf(assigneeMemberId), 'Nobody')}
        {chip('dueDate', mdiCalendarBlankOutline, dueDate && formatDay(dueDate, today), 'No date')}
      </ChipStrip>
      <AssigneeMenu
        visible={dialog === 'assigneeMemberId'}
        value={assigneeMemberId}
        onChoose={(chosen) => onChange({ assigneeMemberId: chosen })}
        onClose={onClose}
      />
      {dialog === 'dueDate' && <DueDateDialog value={dueDate} onChoose={(chosen) => onChange({ dueDate: chosen })} onClose={onClose} />}
    </Stack>
  );
}

const Title = styled(Input)`
  flex: 1;
  padding: 0 18px;
  border: 1px solid ${color('outline')};
  border-radius: ${radii.pill}px;
`;
