import { useState } from 'react';
import { mdiEyeOutline, mdiLockOutline, mdiTuneVariant } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import Button from '../../components/Button';
import { Inline, Stack } from '../../components/Layout';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { useLinkPreview } from '../../queries/clientView';
import { useOnline } from '../../queries/connection';
import ClientChoices from './ClientChoices';
import { inWords } from './clientWords';
import { useMarks } from './useMarks';

/** What a client gets of a case, with a preview and the means to change it. `view` comes from `useClientView`. */
export default function ClientSummary({ caseRecord, view }) {
  const online = useOnline();
  const marks = useMarks(caseRecord);
  const preview = useLinkPreview(caseRecord.id, view.includeMedia);
  const including = useMutation({ mutationFn: () => marks.checklist(view.parts.checklist, false) });
  const [choosing, setChoosing] = useState(false);

  const { awaited } = view;
  if (awaited?.isError)
    return (
      <Notice tone="danger" action={{ label: 'Try again', onPress: () => awaited.refetch() }}>
        What the client gets could not be read.
      </Notice>
    );
  if (awaited)
    return <Text tone="muted">{awaited.isPaused ? 'Seeing what the client gets needs a connection.' : 'Checking what the client gets…'}</Text>;

  const words = inWords(view);
  const error = including.error ?? preview.error;
  const include = {
    label: 'Include',
    'aria-label': 'Include the checklist',
    loading: including.isPending,
    disabled: !online,
    onPress: () => including.mutate(),
  };
  return (
    <Stack gap={10}>
      <Stack gap={2}>
        <Text bold>What the client gets</Text>
        <Text role="status">{words.included}</Text>
        {!!words.notIncluded && <Text tone="muted">{words.notIncluded}</Text>}
      </Stack>
      {!!words.checklist && (
        <Notice tone="warning" icon={mdiLockOutline} action={marks.mayShare ? include : undefined}>
          {marks.mayShare ? words.checklist : `${words.checklist} The case's owner or an admin can include it.`}
        </Notice>
      )}
      {!!words.withoutCopy && <Notice tone="muted">{words.withoutCopy}</Notice>}
      {error && <Notice tone="danger">{error.message}</Notice>}
      <Inline style={{ flexWrap: 'wrap' }}>
        <Button
          kind="secondary"
          compact
          icon={mdiEyeOutline}
          label="Preview"
          disabled={!online}
          loading={preview.isPending}
          onPress={() => preview.mutate()}
        />
        {marks.mayShare && (
          <Button
            kind="secondary"
            compact
            icon={mdiTuneVariant}
            label="Choose"
            aria-label="Choose what the client gets"
            disabled={!online}
            onPress={() => setChoosing(true)}
          />
        )}
      </Inline>
      {choosing && <ClientChoices marks={marks} view={view} onClose={() => setChoosing(false)} />}
    </Stack>
  );
}
