import { NOTE_LIMITS } from '@teamcase/domain/notes';
import Button from '../../components/Button';
import SaveButton from '../../components/SaveButton';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import { useMember } from '../../queries/session';
import { updateNote } from '../../services/outbox/kinds/notes';
import FormFeedback from '../Forms/FormFeedback';
import { useForm } from '../Forms/useForm';
import { useMentionOffers } from './useMentionOffers';

/** Closing it keeps what was typed as a draft. */
export default function NoteEditor({ caseRecord, taskId, note, onClose }) {
  const member = useMember();
  const form = useForm({
    write: updateNote,
    input: { refCode: caseRecord.refCode, taskId },
    defaults: { body: '' },
    record: note,
    onSaved: onClose,
  });
  const field = form.field('body');
  const { inputProps, offers } = useMentionOffers(field.value ?? '', field.onChange);
  const footer = (
    <>
      <FormFeedback form={form} />
      <SaveButton online={form.online} loading={form.saving} onPress={form.submit} />
      {form.dirty && <Button kind="text" label="Discard changes" disabled={form.saving} onPress={form.abandon} />}
    </>
  );
  const hint = note.shared && note.sharedBy !== member.id && 'Your edit takes this note off shared pages until it is marked again.';
  return (
    <Sheet title="Edit note" onClose={onClose} footer={footer}>
      {offers}
      <TextField label="Note" multiline autoFocus limit={NOTE_LIMITS.body} hint={hint} {...field} {...inputProps} />
    </Sheet>
  );
}
