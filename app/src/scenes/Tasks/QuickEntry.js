import { ScrollView } from 'react-native';
import { mdiClose, mdiPlus } from '@mdi/js';
import styled from 'styled-components/native';
import IconButton from '../../components/IconButton';
import Input from '../../components/Input';
import { Inline, Stack } from '../../components/Layout';
import Notice from '../../components/Notice';
import SendButton from '../../components/SendButton';
import Text from '../../components/Text';
import { useOnline } from '../../queries/connection';
import { color, radii } from '../../utils/theme';
import { useQuickEntry } from './useQuickEntry';

/** Adds a task from its title alone. While nothing is typed, the round button opens the whole editor. */
export default function QuickEntry({ caseRecord, onOpenEditor }) {
  const online = useOnline();
  const entry = useQuickEntry(caseRecord);
  const typed = !!entry.text.trim();
  const submit = () => online && typed && entry.submit();
  return (
    <>
      {entry.stuck.length > 0 && (
        <ScrollView keyboardShouldPersistTaps="handled" style={{ maxHeight: 160 }} contentContainerStyle={{ gap: 8 }}>
          {entry.stuck.map((task) => (
            <Inline key={task.id} gap={0}>
              <Stack grow>
                <Notice tone="danger" action={{ label: 'Retry', disabled: !online, onPress: () => entry.retry(task) }}>
                  “{task.title}” was not added. {task.reason}
                </Notice>
              </Stack>
              <IconButton icon={mdiClose} tone="muted" label={`Discard ${task.title}`} onPress={() => entry.forget(task)} />
            </Inline>
          ))}
        </ScrollView>
      )}
      {typed && !online && <Text tone="muted">Adding a task needs a connection.</Text>}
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
        {typed ? (
          <SendButton label="Add task" disabled={!online} onPress={submit} />
        ) : (
          <SendButton icon={mdiPlus} label="New task" size={28} onPress={onOpenEditor} />
        )}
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
