import { useState } from 'react';
import Notice from '../../components/Notice';
import SaveButton from '../../components/SaveButton';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { QueryState } from '../../components/States';
import { useOnline } from '../../queries/connection';
import { useImportPreview, useImportWrite } from '../../queries/imports';
import { runImport } from '../../services/outbox/kinds/imports';
import { formatCount } from '../../utils/format';
import ColumnChoices from './ColumnChoices';
import FileChoices from './FileChoices';
import Preview from './Preview';
import ValueChoices from './ValueChoices';

/** The two steps before an import runs. `choices` holds only what the person has said, and the server proposes the rest. */
export default function DraftSteps({ draft, onLeave }) {
  const [choices, setChoices] = useState({});
  const [previewing, setPreviewing] = useState(false);
  const query = useImportPreview(draft.id, choices);
  const run = useImportWrite(runImport, draft.id);
  const preview = query.data;
  const online = useOnline();
  const props = { preview, choices, choose: (changes) => setChoices((earlier) => ({ ...earlier, ...changes })) };

  const isCurrent = !query.isPlaceholderData;
  const warning = isCurrent && preview?.obstacle;
  const next = previewing
    ? { label: `Import ${formatCount(preview?.readyCount ?? 0, 'case')}`, onPress: () => run.mutate({ choices }) }
    : { label: 'Preview', onPress: () => setPreviewing(true) };
  const footer = preview && (
    <>
      {!!warning && <Notice tone="warning">{warning}</Notice>}
      {previewing && !!run.error && <Notice tone="danger">{run.error.message}</Notice>}
      <SaveButton online={online} disabled={!!warning} loading={!isCurrent || run.isPending} {...next} />
    </>
  );

  return (
    <Screen
      title={previewing ? 'Preview' : 'Check the columns'}
      subtitle={preview ? `${draft.fileName} · ${formatCount(preview.rowCount, 'row')}` : draft.fileName}
      onBack={previewing ? () => setPreviewing(false) : onLeave}
      footer={footer}>
      <QueryState query={query}>
        <ScrollBody key={String(previewing)} gap={28}>
          {previewing ? (
            <Preview preview={preview} />
          ) : (
            <>
              <FileChoices {...props} />
              <ColumnChoices {...props} disabled={!isCurrent && !choices.mapping} />
              <ValueChoices {...props} />
            </>
          )}
        </ScrollBody>
      </QueryState>
    </Screen>
  );
}
