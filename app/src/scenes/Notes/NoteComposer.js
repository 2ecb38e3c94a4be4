import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'styled-components/native';
import { fieldFrame } from '../../components/Field';
import Input from '../../components/Input';
import { Inline, Stack } from '../../components/Layout';
import SendButton from '../../components/SendButton';
import Text from '../../components/Text';
import { useToast } from '../../components/Toast';
import { createNote } from '../../services/outbox/kinds/notes';
import { useLine } from '../Forms/useLine';

/** One line, which grows with what is typed. A note shows in the list at once, and sends itself. */
export default function NoteComposer({ caseRecord: { id: caseId, refCode }, taskId }) {
  const theme = useTheme();
  const toast = useToast();
  const { text, error, type, submit } = useLine(createNote, 'body', { slot: taskId ?? caseId, caseId, refCode, taskId });
  // Saving a task leaves its screen, and must not pass for having added the note typed there.
  const warnOnLeaving = useEffectEvent(() => text && toast('Your note is not added yet. It is kept as a draft.'));
  useEffect(() => () => void warnOnLeaving(), []);

  // For a browser that cannot size a field by its content.
  const rows = text ? 4 : 1;
  return (
    <Stack gap={8}>
      {/* Beside the field, because a button under it would be behind the keyboard. */}
      <Inline style={{ alignItems: 'flex-end' }}>
        <Input
          multiline
          rows={Platform.OS === 'web' ? rows : undefined}
          label="New note"
          placeholder="Write a note for the team"
          aria-invalid={!!error}
          value={text}
          onChangeText={type}
          style={[fieldFrame(theme, { error }), growing]}
        />
        {!!text && <SendButton label="Add note" onPress={submit} />}
      </Inline>
      {!!error && (
        <Text role="alert" tone="danger">
          {error}
        </Text>
      )}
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
