import { Stack } from '../../components/Layout';
import Text from '../../components/Text';
import { fieldsOf } from '../../services/outbox/wording';
import { useEntryNames } from './useEntryNames';

/** What an entry holds, in words. It can be selected here even when its case no longer exists. */
export default function EntryFields({ entry }) {
  const fields = fieldsOf(entry, useEntryNames(entry));
  if (fields.length === 0) return null;
  return (
    <Stack gap={2}>
      {fields.map(({ name, label, text }) => (
        <Text key={name} selectable numberOfLines={entry.state === 'refused' ? undefined : 6}>
          {!['body', 'value'].includes(name) && <Text tone="muted">{label}: </Text>}
          {text}
        </Text>
      ))}
    </Stack>
  );
}
