import { mdiPlus } from '@mdi/js';
import styled from 'styled-components/native';
import Input from '../../components/Input';
import { Inline } from '../../components/Layout';
import SendButton from '../../components/SendButton';
import Text from '../../components/Text';
import { useOnline } from '../../queries/connection';
import { createTask } from '../../services/outbox/kinds/tasks';
import { color, radii } from '../../utils/theme';
import { useLine } from '../Forms/useLine';

/** Adds a task from its title alone. While nothing is typed, the round button opens the whole editor. */
export default function QuickEntry({ caseRecord: { id: caseId, refCode }, onOpenEditor }) {
  const online = useOnline();
  const entry = useLine(createTask, 'title', { slot: `quick/${caseId}`, caseId, refCode });
  const typed = !!entry.text.trim();
  const submit = () => typed && entry.submit();
  return (
    <>
      {typed && !online && <Text tone="muted">Adding a task needs a connection. Until then it is kept as a draft.</Text>}
      <Inline>
        <Title
          label="Add a task"
          placeholder="Add a task"
          value={entry.text}
          aria-invalid={!!entry.error}
          onChangeText={entry.type}
          onSubmitEditing={submit}
          submitBehavior="submit"

          enterKeyHint="send"
        />
        {typed ? <SendButton label="Add task" onPress={submit} /> : <SendButton icon={mdiPlus} label="New task" size={28} onPress={onOpenEditor} />}
      </Inline>
      {!!entry.error && (
        <Text role="alert" tone="danger">
          {entry.error}
        </Text>
      )}
    </>
  );
}

const Title = styled(Input)`
  flex: 1;
  padding: 0 18px;
  border: 1px solid ${color('outline')};
  border-radius: ${radii.pill}px;
`;
