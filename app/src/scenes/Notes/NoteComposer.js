import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'styled-components/native';
import { mentionsIn } from '@teamcase/domain/mentions';
import { fieldFrame } from '../../components/Field';
import Input from '../../components/Input';
import { Inline, Stack } from '../../components/Layout';
import SendButton from '../../components/SendButton';
import Text from '../../components/Text';
import { useToast } from '../../components/Toast';
import { createNote } from '../../services/outbox/kinds/notes';
import { useLine } from '../Forms/useLine';
import { useMentionNames, useMentionOffers } from './useMentionOffers';

/** One line, which grows with what is typed. A note shows in the list at once, and sends itself. */
export default function NoteComposer({ caseRecord: { id: caseId, refCode }, taskId, autoFocus, onAdded }) {
  const theme = useTheme();
  const toast = useToast();
  const { text, values, error, type, submit } = useLine(createNote, 'body', { slot: taskId ?? caseId, caseId, refCode, taskId });
  const names = useMentionNames();
  // Worked out while typing, so that a note that waits keeps its people if they change their names.
  const { inputProps, offers } = useMentionOffers(text, (typed) => type(typed, { mentionedAs: mentionsIn(typed, values?.mentionedAs ?? {}, names) }));
  const added = useRef(false);
  function add() {
    if (!submit() || !onAdded) return;
    added.current = true;
    onAdded();
  }
  // Leaving the screen must not pass for having added the note typed there.
  const warnOnLeaving = useEffectEvent(() => text && !added.current && toast('Your note is not added yet. It is kept as a draft.'));
  useEffect(() => () => void warnOnLeaving(), []);

  // For a browser that cannot size a field by its content.
  const rows = text ? 4 : 1;
  return (
    <Stack gap={8}>
      {offers}
      {/* Beside the field, because a button under it would be behind the keyboard. */}
      <Inline style={{ alignItems: 'flex-end' }}>
        <Input
          multiline
          rows={Platform.OS === 'web' ? rows : undefined}
          label="New note"
          placeholder="Write a note, or @ someone"
          aria-invalid={!!error}
          value={text}
          autoFocus={autoFocus}
          {...inputProps}
          style={[fieldFrame(theme, { error }), growing]}
        />
        {!!text && <SendButton label="Add note" onPress={add} />}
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
