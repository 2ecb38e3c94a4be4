import { NOTE_LIMITS, noteTextSchema } from '@teamcase/domain/notes';
import Button from '../../components/Button';
import SaveButton from '../../components/SaveButton';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import { useNoteActions } from '../../queries/noteActions';
import { useMember } from '../../queries/session';
import FormFeedback from '../Forms/FormFeedback';
import { useForm } from '../Forms/useForm';
import { editDraftKey, notesRoute } from './noteDrafts';

/** Closing it keeps what was typed as a draft. */
export default function NoteEditor({ caseRecord, taskId, note, onClose }) {
  const member = useMember();
  const notes = useNoteActions(caseRecord.id);
  const form = useForm({
    schema: noteTextSchema,
    defaults: { body: '' },
    record: note,
    draft: { key: editDraftKey(note.id), label: `Changes to a note in ${caseRecord.refCode}`, route: notesRoute(caseRecord.id, taskId) },
    save: ({ id, version, changes }) => notes.update({ id, version }, changes),
    onSaved: onClose,
  });
  const footer = (
    <>
      <FormFeedback form={form} labels={{ body: 'Note' }} />
      <SaveButton online={form.online} loading={form.saving} onPress={form.submit} />
      {form.dirty && <Button kind="text" label="Discard changes" onPress={form.abandon} />}
    </>
  );
  const hint = note.shared && note.sharedBy !== member.id && 'Your edit takes this note off shared pages until it is marked again.';
  return (
    <Sheet title="Edit note" onClose={onClose} footer={footer}>
      <TextField label="Note" multiline autoFocus limit={NOTE_LIMITS.body} hint={hint} {...form.field('body')} />
    </Sheet>
  );
}
