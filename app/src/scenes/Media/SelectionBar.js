import { useState } from 'react';
import {
  mdiClose,
  mdiFolderMoveOutline,
  mdiFolderOffOutline,
  mdiFolderOutline,
  mdiFolderPlusOutline,
  mdiLockOpenVariantOutline,
  mdiLockOutline,
} from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import styled from 'styled-components/native';
import { v4 as uuid } from 'uuid';
import IconButton from '../../components/IconButton';
import { Inline } from '../../components/Layout';
import Menu from '../../components/Menu';
import SaveButton from '../../components/SaveButton';
import Text from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useOnline } from '../../queries/connection';
import { useOutbox } from '../../queries/outbox';
import { useStore } from '../../queries/useStore';
import { moveMedia } from '../../services/outbox/kinds/media';
import { formatCount, formatNumber } from '../../utils/format';
import { color } from '../../utils/theme';
import { useBottomInset } from '../../utils/useBottomInset';
import { useMarks } from '../Sharing/useMarks';
import FolderSheet from './FolderSheet';

/** What can be done with the chosen items. */
export default function SelectionBar({ caseRecord, selection, allItems, folders, canCreateFolder }) {
  const chosenIds = useStore(selection);
  const items = allItems.filter(({ id }) => chosenIds.has(id));
  const caseId = caseRecord.id;
  const mediaIds = items.map(({ id }) => id);
  const online = useOnline();
  const toast = useToast();
  const outbox = useOutbox();
  const moving = useMutation({ mutationFn: (folderId) => outbox.run(moveMedia, { id: uuid(), caseId, mediaIds, folderId }) });
  const marks = useMarks(caseRecord);
  const unmarks = items.length > 0 && items.every(({ internal }) => internal);
  const marking = useMutation({
    mutationFn: (internal) => marks.files(mediaIds, internal),
    onSuccess(_result, internal) {
      toast(`${formatCount(items.length, 'item')} ${internal ? 'marked' : 'no longer marked'} internal`);
      selection.stop();
    },
    onError: (error) => toast(error.message),
  });
  const [step, setStep] = useState(null);
  const finish = () => setStep(null);

  async function moveTo(folder) {
    try {
      await moving.mutateAsync(folder?.id ?? null);
      const moved = formatCount(mediaIds.length, 'item');
      toast(folder ? `${moved} moved to ${folder.name}` : `${moved} no longer in a folder`);
      selection.stop();
    } catch (error) {
      toast(error.message);
    }
  }

  const destinations = [
    ...folders.map((folder) => ({ value: folder.id, label: folder.name, icon: mdiFolderOutline, onPress: () => moveTo(folder) })),
    folders.length > 0 && { label: 'No folder', icon: mdiFolderOffOutline, onPress: () => moveTo(null) },
    canCreateFolder && { label: 'New folder', icon: mdiFolderPlusOutline, onPress: () => setStep('create') },
  ];

  return (
    <Bar style={{ paddingBottom: useBottomInset() + 10 }}>
      <IconButton heavy icon={mdiClose} label="Stop selecting" onPress={selection.stop} />
      <Text role="status" variant="large" bold style={{ flexGrow: 1 }}>
        {formatNumber(mediaIds.length)} selected
      </Text>
      <IconButton
        icon={unmarks ? mdiLockOpenVariantOutline : mdiLockOutline}
        label={unmarks ? 'Take the internal mark off' : 'Mark internal'}
        tone="primary"
        disabled={!online || items.length === 0 || marking.isPending || (unmarks && !marks.mayShare)}
        onPress={() => marking.mutate(!unmarks)}
      />
      <SaveButton
        compact
        label="Move"
        icon={mdiFolderMoveOutline}
        online={online}
        disabled={mediaIds.length === 0 || !destinations.some(Boolean)}
        loading={moving.isPending}
        style={{ flexShrink: 1 }}
        onPress={() => setStep('choose')}
      />
      <Menu visible={step === 'choose'} title="Move to folder" items={destinations} onClose={finish} />
      {step === 'create' && <FolderSheet caseId={caseId} onSaved={moveTo} onClose={finish} />}
    </Bar>
  );
}

const Bar = styled(Inline)`
  padding: 10px 16px 0 6px;
  border-top-width: 1px;
  border-top-color: ${color('line')};
`;
