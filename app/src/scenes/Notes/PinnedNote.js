import { useCaseNotes } from '../../queries/notes';
import { useNoteBubbles } from './useNoteBubbles';

/** What whoever takes over the case must read first. */
export default function PinnedNote({ caseRecord }) {
  const notes = useCaseNotes(caseRecord.id).data?.filter(({ pinned }) => pinned) ?? [];
  const { bubble, dialogs } = useNoteBubbles(caseRecord, undefined, notes);
  return (
    <>
      {notes.map(bubble)}
      {dialogs}
    </>
  );
}
