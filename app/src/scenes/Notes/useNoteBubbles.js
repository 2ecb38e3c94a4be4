import { useNavigation, useRoute } from '@react-navigation/native';
import Reveal from '../../components/Reveal';
import { useMemberName } from '../../queries/members';
import { useMember } from '../../queries/session';
import { useConfirmedTasks } from '../../queries/tasks';
import { showUnsent } from '../Unsent/showUnsent';
import NoteBubble from './NoteBubble';
import { useNoteCommands } from './useNoteCommands';

/** The note that the person came to this screen for, as from a notification. */
export const useSoughtNoteId = () => useRoute().params?.noteId;

/** `bubble(note)` draws one of `notes` with its menu. Render `dialogs` once. `taskId` is the task whose screen they are on, if any. */
export function useNoteBubbles(caseRecord, taskId, notes) {
  const navigation = useNavigation();
  const soughtId = useSoughtNoteId();
  const me = useMember();
  const nameOf = useMemberName();
  const { data: tasks } = useConfirmedTasks(caseRecord.id);
  const { offers, open, dialogs } = useNoteCommands(caseRecord, taskId, notes);

  function menuOf(note) {
    if (note.isNew) return note.unsent === 'sending' ? undefined : showUnsent;
    return offers(note) ? () => open(note) : undefined;
  }

  const draw = (note) => (
    <NoteBubble
      key={note.id}
      note={note}
      author={nameOf(note.createdBy ?? me.id)}
      editor={note.editedBy !== note.createdBy && nameOf(note.editedBy)}
      sought={note.id === soughtId}
      task={taskId ? undefined : tasks?.find(({ id }) => id === note.taskId)}
      onOpenTask={() => navigation.navigate('Task', { caseId: caseRecord.id, taskId: note.taskId })}
      onMore={menuOf(note)}
    />
  );
  const bubble = (note) => (note.id === soughtId ? <Reveal key={note.id}>{draw(note)}</Reveal> : draw(note));
  return { bubble, dialogs };
}
