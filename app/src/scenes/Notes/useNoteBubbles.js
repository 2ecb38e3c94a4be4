import { useNavigation } from '@react-navigation/native';
import { useMemberName } from '../../queries/members';
import { useCaseTasks } from '../../queries/tasks';
import NoteBubble from './NoteBubble';
import { useNoteCommands } from './useNoteCommands';

/** `bubble(note)` draws one of `notes` with its menu. Render `dialogs` once. `taskId` is the task whose screen they are on, if any. */
export function useNoteBubbles(caseRecord, taskId, notes) {
  const navigation = useNavigation();
  const nameOf = useMemberName();
  const { data: tasks } = useCaseTasks(caseRecord.id);
  const { offers, open, dialogs } = useNoteCommands(caseRecord, taskId, notes);

  const bubble = (note) => (
    <NoteBubble
      key={note.id}
      note={note}
      author={nameOf(note.createdBy)}
      task={taskId ? undefined : tasks?.find(({ id }) => id === note.taskId)}
      onOpenTask={() => navigation.navigate('TaskEditor', { caseId: caseRecord.id, taskId: note.taskId })}
      onMore={offers(note) ? () => open(note) : undefined}
    />
  );
  return { bubble, dialogs };
}
