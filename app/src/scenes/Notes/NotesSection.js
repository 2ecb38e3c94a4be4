import { memo, useState } from 'react';
import { can } from '@teamcase/domain/permissions';
import Button from '../../components/Button';
import Section from '../../components/Section';
import { QueryState } from '../../components/States';
import Text from '../../components/Text';
import { useCaseNotes } from '../../queries/notes';
import { useMember } from '../../queries/session';
import NoteComposer from './NoteComposer';
import { useNoteBubbles, useSoughtNoteId } from './useNoteBubbles';

const SHOWN_AT_FIRST = 5;
const SHOWN_NEXT = 25;

/** A task's notes, or without `taskId` those of the case and all its tasks, but for the one that PinnedNote shows. */
function NotesSection({ caseRecord, taskId }) {
  const query = useCaseNotes(caseRecord.id);
  const soughtId = useSoughtNoteId();
  const [asked, setAsked] = useState(SHOWN_AT_FIRST);
  const here = query.data?.filter((note) => (taskId ? note.taskId === taskId : !note.pinned)) ?? [];
  const notes = [...here.filter(({ isNew }) => isNew).reverse(), ...here.filter(({ isNew }) => !isNew)];
  const limit = Math.max(asked, notes.findIndex(({ id }) => id === soughtId) + 1);
  const { bubble, dialogs } = useNoteBubbles(caseRecord, taskId, notes);
  const canAdd = can(useMember(), 'addToCase', caseRecord);

  return (
    <Section title={taskId ? 'Conversation' : 'Notes'}>
      {canAdd && <NoteComposer caseRecord={caseRecord} taskId={taskId} />}
      <QueryState query={query}>
        {notes.length === 0 && !canAdd && <Text tone="muted">{!taskId && query.data?.length ? 'Only the pinned note.' : 'No notes.'}</Text>}
        {notes.slice(0, limit).map(bubble)}
        {notes.length > limit && <Button kind="text" compact label="Show older notes" onPress={() => setAsked(limit + SHOWN_NEXT)} />}
      </QueryState>
      {dialogs}
    </Section>
  );
}

export default memo(NotesSection);
