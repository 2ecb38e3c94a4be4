import { useState } from 'react';
import { useMutation } from '@tanstack/react-query';
import { INTERNAL_REASONS } from '@teamcase/domain/clientView';
import { noteText } from '@teamcase/domain/mentions';
import Button from '../../components/Button';
import { Inline, Stack } from '../../components/Layout';
import Sheet from '../../components/Sheet';
import SwitchField from '../../components/SwitchField';
import Text from '../../components/Text';
import { useOnline } from '../../queries/connection';
import { useMemberName } from '../../queries/members';
import { formatNumber } from '../../utils/format';
import { nameOf } from '../Media/describeMedia';
import Thumbnail from '../Media/Thumbnail';

const ROWS_AT_ONCE = 20;

/** A switch for each record of a case: on, a client gets it. */
export default function ClientChoices({ marks, view: { parts, whyInternal, includeMedia }, onClose }) {
  const nameOfMember = useMemberName();
  const groups = [
    { title: 'Checklist', records: parts.checklist ? [parts.checklist] : [], labelOf: ({ name }) => name, mark: marks.checklist },
    { title: 'Tasks', records: parts.tasks, labelOf: ({ title }) => title, mark: marks.task },
    { title: 'Folders', records: includeMedia ? parts.folders : [], labelOf: ({ name }) => name, mark: marks.folder },
    { title: 'Photos and files', records: parts.media, labelOf: nameOf, mark: marks.file, pictured: true },
    // In full, because nobody should share words that they have not read.
    { title: 'Notes', records: parts.notes, labelOf: (note) => noteText(note, nameOfMember), mark: marks.note },
  ];
  return (
    <Sheet title="What the client gets" footer={<Button label="Done" onPress={onClose} />} onClose={onClose}>
      <Text tone="muted">A change counts at once, for every link and report of this case.</Text>
      {groups.map((group) => group.records.length > 0 && <Group key={group.title} {...group} whyInternal={whyInternal} />)}
    </Sheet>
  );
}

function Group({ title, records, labelOf, whyInternal, ...row }) {
  const [shown, setShown] = useState(ROWS_AT_ONCE);
  return (
    <Stack role="group" aria-label={title} gap={2}>
      <Text role="heading" aria-level={3} variant="caption" bold tone="muted">
        {title}
      </Text>
      {records.slice(0, shown).map((record) => (
        <Choice key={record.id} {...row} record={record} label={labelOf(record)} heldBy={whyInternal({ ...record, internal: false })} />
      ))}
      {records.length > shown && (
        <Button kind="text" compact label={`Show more (${formatNumber(records.length - shown)})`} onPress={() => setShown(shown * 2)} />
      )}
    </Stack>
  );
}

function Choice({ record, label, heldBy, pictured, mark }) {
  const online = useOnline();
  const change = useMutation({ mutationFn: (included) => mark(record, !included) });
  const included = !heldBy && (record.shared ?? !record.internal);
  return (
    <Inline gap={12}>
      {pictured && <Thumbnail item={record} size={44} />}
      <Stack grow>
        <SwitchField
          label={label}
          hint={INTERNAL_REASONS[heldBy]}
          error={change.error?.message}
          value={change.isPending ? change.variables : included}
          disabled={!online || !!heldBy || change.isPending}
          onChange={change.mutate}
        />
      </Stack>
    </Inline>
  );
}
