import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'styled-components/native';
import { noteTextSchema } from '@teamcase/domain/notes';
import Button from '../../components/Button';
import { fieldFrame } from '../../components/Field';
import Input from '../../components/Input';
import { Inline, Stack } from '../../components/Layout';
import SendButton from '../../components/SendButton';
import Spinner from '../../components/Spinner';
import Text from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useNoteActions } from '../../queries/noteActions';
import FormFeedback from '../Forms/FormFeedback';
import { useForm } from '../Forms/useForm';
import { notesRoute } from './noteDrafts';

/** One line, which grows with what is typed. */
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
  // For a browser that cannot size a field by its content.
  const rows = form.dirty ? 4 : 1;
  return (
    <Stack gap={8}>
      {/* Beside the field, because a button under it would be behind the keyboard. */}
      <Inline style={{ alignItems: 'flex-end' }}>
        <Input
          ref={ref}
          multiline
          rows={Platform.OS === 'web' ? rows : undefined}
          label="New note"
          placeholder="Write a note for the team"
          aria-invalid={!!error}
          value={value}
          onChangeText={onChange}
          style={[fieldFrame(theme, { error }), growing]}
        />
        {form.saving && <Spinner label="Adding the note" />}
        {form.dirty && !form.saving && <SendButton label="Add note" disabled={!form.online} onPress={form.submit} />}
      </Inline>
      {form.dirty && !form.online && <Text tone="muted">Adding a note needs a connection.</Text>}
      {!!error && (
        <Text role="alert" tone="danger">
          {error}
        </Text>
      )}
      <FormFeedback form={form} labels={{ body: 'Note' }} />
      {form.restored && <Button kind="text" compact label="Discard draft" style={{ alignSelf: 'flex-end' }} onPress={form.discard} />}
    </Stack>
  );
}

const growing = {
  flex: 1,
  maxHeight: 280,
  paddingHorizontal: 14,
  paddingTop: 15,
  paddingBottom: 15,
  textAlignVertical: 'top',
  fieldSizing: 'content',
};
