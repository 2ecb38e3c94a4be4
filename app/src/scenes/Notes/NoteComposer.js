import { useEffect, useEffectEvent } from 'react';
import { useTheme } from 'styled-components/native';
import { noteTextSchema } from '@teamcase/domain/notes';
import Button from '../../components/Button';
import { fieldFrame } from '../../components/Field';
import Input from '../../components/Input';
import { Inline, Stack } from '../../components/Layout';
import SaveButton from '../../components/SaveButton';
import Text from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useNoteActions } from '../../queries/notes';
import FormFeedback from '../Forms/FormFeedback';
import { useForm } from '../Forms/useForm';
import { notesRoute } from './noteDrafts';

/** One line until something is typed in it. */
export default function NoteComposer({ caseRecord, taskId }) {
  const theme = useTheme();
  const toast = useToast();
  const notes = useNoteActions(caseRecord.id);
  const form = useForm({
    schema: noteTextSchema,
    defaults: { body: '' },
    draft: { key: `note/new/${taskId ?? caseRecord.id}`, label: `New note in ${caseRecord.refCode}`, route: notesRoute(caseRecord.id, taskId) },
    save: ({ id, values }) => notes.create(id, values, taskId),
    resetOnSave: true,
  });
  // Saving a task leaves its screen, and must not pass for having added the note typed there.
  const warnOnLeaving = useEffectEvent(() => form.dirty && !form.saving && toast('Your note is not added yet. It is kept as a draft.'));
  useEffect(() => () => warnOnLeaving(), []);

  const { value, error, onChange, ref } = form.field('body');
  return (
    <Stack gap={8}>
      <Input
        ref={ref}
        multiline
        label="New note"
        placeholder="Write a note for the team"
        aria-invalid={!!error}
        value={value}
        onChangeText={onChange}
        style={[fieldFrame(theme, { error }), padded, form.dirty ? open : closed]}
      />
      {!!error && (
        <Text role="alert" tone="danger">
          {error}
        </Text>
      )}
      <FormFeedback form={form} labels={{ body: 'Note' }} />
      {form.dirty && (
        <Inline wrap style={{ justifyContent: 'flex-end' }}>
          {form.restored && <Button kind="text" compact label="Discard draft" onPress={form.discard} />}
          <SaveButton compact label="Add note" online={form.online} loading={form.saving} onPress={form.submit} />
        </Inline>
      )}
    </Stack>
  );
}

const padded = { paddingHorizontal: 14, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' };
const closed = { maxHeight: 52 };
const open = { minHeight: 120, maxHeight: 280, fieldSizing: 'content' };
