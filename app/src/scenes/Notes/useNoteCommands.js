import { useState } from 'react';
import { mdiEyeOffOutline, mdiEyeOutline, mdiHistory, mdiPencilOutline, mdiPinOffOutline, mdiPinOutline, mdiTrashCanOutline } from '@mdi/js';
import { NOTE_ACTIONS, SHARED_LABEL } from '@teamcase/domain/notes';
import { can } from '@teamcase/domain/permissions';
import ConfirmDialog from '../../components/ConfirmDialog';
import Menu from '../../components/Menu';
import Notice from '../../components/Notice';
import { useToast } from '../../components/Toast';
import { useOnline } from '../../queries/connection';
import { useOutbox, useUnsent } from '../../queries/outbox';
import { useMember } from '../../queries/session';
import { editOf } from '../../services/outbox/edits';
import { deleteNote, markNote, updateNote } from '../../services/outbox/kinds/notes';
import { KEPT_IN_TRASH, useOfferUndo } from '../Trash/useRestore';
import NoteEditor from './NoteEditor';

/** What can be done to a note: `offers(note)`, `open(note)`, and the `dialogs` to render. */
export function useNoteCommands(caseRecord, taskId, notes) {
  const member = useMember();
  const online = useOnline();
  const toast = useToast();
  const offerUndo = useOfferUndo();
  const outbox = useOutbox();
  // The note as it was read, so that sharing refuses text that has changed since.
  const [note, setNote] = useState(null);
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  const show = (name) => (chosen) => {
    setNote(chosen);
    setDialog(name);
  };

  const may = (field, which = note) => can(member, NOTE_ACTIONS[field], caseRecord, which);
  const needsConnection = online ? {} : { disabled: true, description: 'Needs a connection' };
  const change = (changes) => () =>
    outbox.run(markNote, { ...editOf(note, changes), refCode: caseRecord.refCode }).catch((error) => toast(error.message));

  async function remove() {
    const about = { id: note.id, caseId: caseRecord.id, refCode: caseRecord.refCode };
    await outbox.run(deleteNote, about);
    offerUndo('Note deleted', { ...about, type: 'note' });
  }

  const pinning = note?.pinned
    ? { label: 'Unpin', icon: mdiPinOffOutline }
    : { label: 'Pin to the top', icon: mdiPinOutline, description: 'Takes the place of any other pinned note.' };
  const sharing = note?.shared
    ? { label: 'Hide from shared pages', icon: mdiEyeOffOutline }
    : { label: SHARED_LABEL, icon: mdiEyeOutline, description: 'People with a share link or a client report can read it.' };
  const items = note && [
    may('body') && { label: 'Edit', icon: mdiPencilOutline, onPress: () => setDialog('edit') },
    may('pinned') && { ...pinning, ...needsConnection, onPress: change({ pinned: !note.pinned }) },
    may('shared') && { ...sharing, ...needsConnection, onPress: change({ shared: !note.shared }) },
    may('body') && { label: 'Delete', icon: mdiTrashCanOutline, danger: true, ...needsConnection, onPress: () => setDialog('delete') },
  ];

  const dialogs = (
    <>
      {dialog !== 'edit' && <UnsavedEdit notes={notes} onResume={show('edit')} />}
      <Menu visible={dialog === 'menu'} title="Note" items={items ?? []} onClose={close} />
      {dialog === 'edit' && (
        <NoteEditor caseRecord={caseRecord} taskId={taskId} note={notes.find(({ id }) => id === note.id) ?? note} onClose={close} />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          danger
          title="Delete this note?"
          message={`It will be deleted for everyone. ${KEPT_IN_TRASH}`}
          confirmLabel="Delete note"
          onConfirm={remove}
          onClose={close}
        />
      )}
    </>
  );
  return { dialogs, open: show('menu'), offers: (which) => Object.keys(NOTE_ACTIONS).some((field) => may(field, which)) };
}

function UnsavedEdit({ notes, onResume }) {
  const edits = useUnsent().filter(({ kind, state }) => kind === updateNote.name && state !== 'sending');
  const note = notes.find(({ id }) => edits.some(({ input }) => input.id === id));
  if (!note) return null;
  return (
    <Notice icon={mdiHistory} action={{ label: 'Continue', onPress: () => onResume(note) }}>
      An edit to a note is not saved yet.
    </Notice>
  );
}
