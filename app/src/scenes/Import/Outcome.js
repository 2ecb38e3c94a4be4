import { useState } from 'react';
import { mdiTrayArrowDown } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { isImportBusy } from '@teamcase/domain/imports';
import { TRASH_DAYS } from '@teamcase/domain/trash';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConfirmDialog from '../../components/ConfirmDialog';
import { Stack } from '../../components/Layout';
import Notice from '../../components/Notice';
import ProgressBar from '../../components/ProgressBar';
import ScrollBody from '../../components/ScrollBody';
import Text from '../../components/Text';
import { useImportWrite, useLeftOutFile } from '../../queries/imports';
import { useMemberName } from '../../queries/members';
import { undoImport } from '../../services/outbox/kinds/imports';
import { formatCount, formatDateTime } from '../../utils/format';
import { openSection } from '../../utils/openSection';
import { describeImport } from './wording';

function progressOf({ state, rowCount, createdCount, repeatedCount, leftOutCount, undoneCount }) {
  return state === 'running' ? (createdCount + repeatedCount) / (rowCount - leftOutCount) : undoneCount / (createdCount || 1);
}

/** An import that has been run: its progress, then what came of it. */
export default function Outcome({ record }) {
  const { id, state, createdCount, repeatedCount, leftOutCount } = record;
  const navigation = useNavigation();
  const nameOf = useMemberName();
  const leftOutFile = useLeftOutFile(id);
  const undo = useImportWrite(undoImport, id);
  const [confirming, setConfirming] = useState(false);
  const hasCases = state === 'done' && createdCount > 0;

  return (
    <ScrollBody>
      <Card style={{ gap: 8 }}>
        <Text variant="heading">{describeImport(record)}</Text>
        {isImportBusy(record) && (
          <>
            <ProgressBar label="Progress" value={progressOf(record)} />
            <Text>It goes on if you leave this page.</Text>
          </>
        )}
        {repeatedCount > 0 && <Text>{`${formatCount(repeatedCount, 'row was', 'rows were')} imported before, and not added again.`}</Text>}
        {leftOutCount > 0 && <Text>{`${formatCount(leftOutCount, 'row was', 'rows were')} left out.`}</Text>}
        <Text tone="muted">{`${formatDateTime(record.createdAt)} by ${nameOf(record.createdBy)}`}</Text>
      </Card>
      {!!leftOutFile.error && <Notice tone="danger">{leftOutFile.error.message}</Notice>}
      <Stack>
        {hasCases && <Button label="Go to the cases" onPress={() => openSection(navigation, 'Cases')} />}
        {record.hasLeftOutFile && (
          <Button
            kind="secondary"
            icon={mdiTrayArrowDown}
            label="Download the rows left out"
            loading={leftOutFile.isPending}
            onPress={() => leftOutFile.mutate()}
          />
        )}
        {(hasCases || state === 'running') && <Button kind="secondary" label="Undo this import" onPress={() => setConfirming(true)} />}
      </Stack>
      {confirming && (
        <ConfirmDialog
          danger
          title="Undo this import?"
          message={`Its cases go to the trash, with all that has been added to them since. Each can be restored for ${TRASH_DAYS} days.`}
          confirmLabel="Undo import"
          onConfirm={() => undo.mutateAsync()}
          onClose={() => setConfirming(false)}
        />
      )}
    </ScrollBody>
  );
}
