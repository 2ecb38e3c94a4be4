import { useCallback, useState } from 'react';
import { mdiCloudCheckOutline, mdiCloudOffOutline } from '@mdi/js';
import Button from '../../components/Button';
import { Stack } from '../../components/Layout';
import Notice from '../../components/Notice';
import SaveButton from '../../components/SaveButton';
import Sheet from '../../components/Sheet';
import { EmptyState } from '../../components/States';
import Text from '../../components/Text';
import { useCase } from '../../queries/cases';
import { useOnline } from '../../queries/connection';
import { useOutbox, useUnsent } from '../../queries/outbox';
import { useUploads } from '../../queries/uploads';
import { kindOf } from '../../services/outbox/kinds';
import { waitsForSendAll } from '../../services/outbox/outbox';
import { formatNumber } from '../../utils/format';
import UploadNotes from '../Media/UploadNotes';
import UploadRow from '../Media/UploadRow';
import EntryCard from './EntryCard';

const ROWS_AT_A_TIME = 40;

/** Rows by case. What needs the person comes first, and with it its case. */
function byCase(entries, uploads) {
  const rows = [
    ...entries.map((entry) => ({ id: entry.id, caseId: entry.input.caseId, label: entry.input.refCode, stuck: !!entry.refusal, entry })),
    ...uploads.map((upload) => ({ id: upload.id, caseId: upload.caseId, label: upload.caseLabel, stuck: !!upload.failure, upload })),
  ].sort((a, b) => b.stuck - a.stuck);
  const groups = new Map(rows.map(({ caseId }) => [caseId, []]));
  for (const row of rows) groups.get(row.caseId).push(row);
  return [...groups];
}

export default function UnsentSheet({ navigation, onClose }) {
  const outbox = useOutbox();
  const entries = useUnsent();
  const uploads = useUploads();
  const online = useOnline();
  const [room, setRoom] = useState(ROWS_AT_A_TIME);
  const total = entries.length + uploads.length;

  const open = useCallback(
    (entry) => {
      onClose();
      outbox.bringForward(entry);
      navigation.navigate(...kindOf(entry).route(entry.input));
    },
    [outbox, navigation, onClose]
  );

  let left = room;
  const groups = byCase(entries, uploads).flatMap(([caseId, rows]) => {
    const shown = rows.slice(0, Math.max(left, 0));
    left -= rows.length;
    return shown.length > 0 ? <CaseGroup key={caseId ?? 'other'} caseId={caseId} rows={shown} onOpen={open} /> : [];
  });
  const footer = entries.some(waitsForSendAll) && <SaveButton label="Send all" online={online} onPress={outbox.sendAll} />;

  return (
    <Sheet title="Unsent" onClose={onClose} footer={footer}>
      {!online && total > 0 && (
        <Notice tone="warning" icon={mdiCloudOffOutline}>
          All this is safe on this device. What is queued sends itself when the connection returns.
        </Notice>
      )}
      {groups}
      {total > room && <Button kind="text" label={`Show more (${formatNumber(total - room)})`} onPress={() => setRoom(room + ROWS_AT_A_TIME)} />}
      <UploadNotes />
      {total === 0 && <EmptyState icon={mdiCloudCheckOutline} title="Nothing is waiting to be sent" />}
    </Sheet>
  );
}

function CaseGroup({ caseId, rows, onOpen }) {
  const { data: record } = useCase(caseId);
  const storedLabel = rows.find(({ label }) => label)?.label ?? 'A case';
  const heading = !caseId ? 'New cases and other work' : record ? `${record.refCode} · ${record.title}` : storedLabel;
  const uploads = rows.filter(({ upload }) => upload);
  return (
    <Stack role="region" aria-label={heading} gap={10}>
      <Text role="heading" aria-level={3} variant="large" bold numberOfLines={2}>
        {heading}
      </Text>
      {rows.map(({ id, entry }) => entry && <EntryCard key={id} entry={entry} onOpen={onOpen} />)}
      {uploads.length > 0 && (
        <Stack role="list" gap={16}>
          {uploads.map(({ id, upload }) => (
            <UploadRow key={id} upload={upload} />
          ))}
        </Stack>
      )}
    </Stack>
  );
}
