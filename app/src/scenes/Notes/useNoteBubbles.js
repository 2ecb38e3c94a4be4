import { useNavigation } from '@react-navigation/native';
import { useMemberName } from '../../queries/members';
import { useMember } from '../../queries/session';
import { useCaseTasks } from '../../queries/tasks';
import { showUnsent } from '../Unsent/showUnsent';
import NoteBubble from './NoteBubble';
import { useNoteCommands } from './useNoteCommands';

/** `bubble(note)` draws one of `notes` with its menu. Render `dialogs` once. `taskId` is the task whose screen they are on, if any. */
export function useNoteBubbles(caseRecord, taskId, notes) {
  const navigation = useNavigation();
  const me = useMember();
  const nameOf = useMemberName();
  const { data: tasks } = useCaseTasks(caseRecord.id);
  const { offers, open, dialogs } = useNoteCommands(caseRecord, taskId, notes);

  function menuOf(note) {
    if (note.isNew) return note.unsent === 'sending' ? undefined : showUnsent;
    return offers(note) ? () => open(note) : undefined;
  }

  const bubble = (note) => (
    <NoteBubble
      key={note.id}
      note={note}
      author={nameOf(note.createdBy ?? me.id)}
      task={taskId ? undefined : tasks?.find(({ id }) => id === note.taskId)}
      onOpenTask={() => navigation.navigate('TaskEditor', { caseId: caseRecord.id, taskId: note.taskId })}
      onMore={menuOf(note)}
    />
  );
  return { bubble, dialogs };
}
