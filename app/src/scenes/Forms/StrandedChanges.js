import Button from '../../components/Button';
import Card from '../../components/Card';
import { Inline } from '../../components/Layout';
import Text from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useMemberName } from '../../queries/members';
import { useOutbox } from '../../queries/outbox';
import { createNote } from '../../services/outbox/kinds/notes';
import { asText } from '../../services/outbox/wording';
import EntryFields from '../Unsent/EntryFields';

/** What was typed into a form that its person may no longer save. `noteOn` is the input of a note that could take it instead. */
export default function StrandedChanges({ form: { entry, discard }, noteOn }) {
  const outbox = useOutbox();
  const nameOf = useMemberName();
  const toast = useToast();
  function addAsNote() {
    outbox.replace(entry, createNote, { ...noteOn, values: { body: asText(entry, nameOf) } });
    toast('Your changes are now a note');
  }
  return (
    <Card role="group" aria-label="Your changes were not saved">
      <Text bold>Your changes were not saved</Text>
      <EntryFields entry={entry} />
      <Inline gap={10}>
        <Button kind="secondary" compact label="Discard" style={{ flex: 1 }} onPress={discard} />
        {noteOn && <Button compact label="Add as a note" style={{ flex: 1 }} onPress={addAsNote} />}
      </Inline>
    </Card>
  );
}
