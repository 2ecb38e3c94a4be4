import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { can } from '@teamcase/domain/permissions';
import Button from '../../components/Button';
import { Stack } from '../../components/Layout';
import Section from '../../components/Section';
import { QueryState } from '../../components/States';
import Text from '../../components/Text';
import { useMemberName } from '../../queries/members';
import { useCaseNotes } from '../../queries/notes';
import { useMember } from '../../queries/session';
import { useCaseTasks } from '../../queries/tasks';
import NoteBubble from './NoteBubble';
import NoteComposer from './NoteComposer';
import { useNoteCommands } from './useNoteCommands';

const SHOWN_AT_FIRST = 5;
const SHOWN_NEXT = 25;

/** A task's notes, or without `taskId` those of the case and all its tasks. */
export default function NotesSection({ caseRecord, taskId }) {
  const navigation = useNavigation();
  const member = useMember();
  const nameOf = useMemberName();
  const query = useCaseNotes(caseRecord.id);
  const { data: tasks } = useCaseTasks(caseRecord.id);
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const notes = query.data?.filter((note) => !taskId || note.taskId === taskId) ?? [];
  const commands = useNoteCommands(caseRecord, taskId, notes);
  const canAdd = can(member, 'addToCase', caseRecord);

  const bubble = (note) => (
    <NoteBubble
      key={note.id}
      note={note}
      author={nameOf(note.createdBy)}
      task={taskId ? undefined : tasks?.find(({ id }) => id === note.taskId)}
      onOpenTask={() => navigation.navigate('TaskEditor', { caseId: caseRecord.id, taskId: note.taskId })}
      onMore={commands.offers(note) ? () => commands.open(note) : undefined}
    />
  );
  const pinned = notes.find((note) => note.pinned);
  const others = notes.filter((note) => note !== pinned);

  return (
    <Section title={taskId ? 'Team notes' : 'Notes'}>
      {pinned && bubble(pinned)}
      {canAdd && <NoteComposer caseRecord={caseRecord} taskId={taskId} />}
      <QueryState query={query}>
        {notes.length === 0 && !canAdd && <Text tone="muted">No notes.</Text>}
        {others.length > 0 && <Stack>{others.slice(0, limit).map(bubble)}</Stack>}
        {others.length > limit && <Button kind="text" compact label="Show older notes" onPress={() => setLimit(limit + SHOWN_NEXT)} />}
      </QueryState>
      {commands.dialogs}
    </Section>
  );
}
