import { useDeferredValue, useState } from 'react';
import { ScrollView, StatusBar } from 'react-native';
import { mdiArrowLeft, mdiDeleteOutline, mdiDraw, mdiInformationOutline, mdiPencilOutline, mdiTrayArrowDown } from '@mdi/js';
import { can } from '@teamcase/domain/permissions';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import { Inline, Stack } from '../../components/Layout';
import Screen from '../../components/Screen';
import Sheet from '../../components/Sheet';
import { ErrorState, LoadingState } from '../../components/States';
import Text from '../../components/Text';
import { useToast } from '../../components/Toast';
import { OPEN_LABEL } from '../../platform/opener';
import { useCase } from '../../queries/cases';
import { useWhyInternal } from '../../queries/clientView';
import { useOpenOriginal } from '../../queries/mediaActions';
import { useMemberName } from '../../queries/members';
import { useOutbox } from '../../queries/outbox';
import { useMember } from '../../queries/session';
import { deleteMedia } from '../../services/outbox/kinds/media';
import { formatNumber } from '../../utils/format';
import { color, radii, sizes } from '../../utils/theme';
import { useGoBack } from '../../utils/useGoBack';
import { useWidth } from '../../utils/useWidth';
import { useSignOff } from '../SignOff/useSignOff';
import { KEPT_IN_TRASH, useOfferUndo } from '../Trash/useRestore';
import CaptionSheet from './CaptionSheet';
import { formatMoment, nameOf } from './describeMedia';
import MarkupEditor from './MarkupEditor';
import MediaDetails from './MediaDetails';
import QueuedCaptionSheet from './QueuedCaptionSheet';
import UploadRow from './UploadRow';
import { useViewedItem } from './useViewedItem';
import ViewerActions from './ViewerActions';
import ViewerStage from './ViewerStage';

const SIDE_PANEL_FROM = 860;

/** The dark ground answers the tap, and the picture follows. */
export default function MediaViewerScreen(props) {
  return useDeferredValue(true, false) ? <ViewedItem {...props} /> : <Ground />;
}

function ViewedItem({ route: { params }, navigation }) {
  const caseRead = useCase(params.caseId);
  const { query, ...viewed } = useViewedItem(params, navigation);
  const goBack = useGoBack();
  const found = viewed.index >= 0 && caseRead.data && query.error?.status !== 404;
  if (found) return <Viewer {...viewed} caseRecord={caseRead.data} firstSheet={params.open} onBack={goBack} />;
  // It is closing, after its last item was deleted.
  if (!navigation.isFocused()) return <Ground />;

  const awaited = caseRead.data ? query : caseRead;
  const loading = !awaited.isPaused && !awaited.isError && (awaited.isFetching || awaited.hasNextPage);
  const error = awaited.error ?? (awaited.isPaused ? null : { status: 404 });
  return (
    <Screen title="Photo or file" onBack={goBack}>
      {loading ? <LoadingState /> : <ErrorState error={error} onRetry={awaited.refetch} />}
    </Screen>
  );
}

function Viewer({ caseRecord, items, index, show, firstSheet, onBack }) {
  const item = items[index];
  const toast = useToast();
  const offerUndo = useOfferUndo();
  const insets = useSafeAreaInsets();
  const nameOfMember = useMemberName();
  const [width, onLayout] = useWidth();
  // A sheet keeps the item that it was opened for: a queued file may arrive while its caption is being typed.
  const [{ name: sheet, upload: captioned }, setOpened] = useState({ name: firstSheet, upload: item.upload });
  const setSheet = (name) => setOpened({ name, upload: item.upload });
  const openOriginal = useOpenOriginal();
  const outbox = useOutbox();
  const member = useMember();
  const whyInternal = useWhyInternal(caseRecord.id);
  const signed = useSignOff(caseRecord).isChecklistSigned && !!item.checklistItemId;
  const canEdit = !item.upload && !signed && can(member, 'editMedia', caseRecord, item);
  const canAnnotate = canEdit || (!!item.upload && !signed);
  const canMarkUp = canAnnotate && item.kind === 'image' && !item.gone;
  const wide = width >= SIDE_PANEL_FROM;
  const closeSheet = () => setSheet(null);

  const open = () => openOriginal.mutateAsync(item).catch(({ message }) => toast(`${item.fileName} was not downloaded. ${message}`));
  const leaveItem = () => (items.length > 1 ? show(items[index + 1] ?? items[index - 1]) : onBack());

  async function deleteItem() {
    await outbox.run(deleteMedia, { id: item.id, caseId: caseRecord.id, refCode: caseRecord.refCode, subject: item.fileName });
    leaveItem();
    offerUndo(`${item.fileName} deleted`, { type: 'media', id: item.id, caseId: caseRecord.id, subject: item.fileName });
  }

  const actions = [
    { label: OPEN_LABEL, icon: mdiTrayArrowDown, busy: openOriginal.isPending, onPress: open },
    canMarkUp && { label: 'Mark up', icon: mdiDraw, onPress: () => setSheet('markup') },
    canAnnotate && { label: 'Caption', icon: mdiPencilOutline, onPress: () => setSheet('caption') },
    !wide && { label: 'Details', icon: mdiInformationOutline, onPress: () => setSheet('details') },
    canEdit && { label: 'Delete', icon: mdiDeleteOutline, onPress: () => setSheet('delete') },
  ].filter((action) => action && !item.gone);
  const openButton = <Button label={OPEN_LABEL} aria-label={`${OPEN_LABEL} ${item.fileName}`} loading={openOriginal.isPending} onPress={open} />;
  const details = <MediaDetails key={item.id} caseRecord={caseRecord} item={item} />;

  const clearOfBars = { paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };
  if (sheet === 'markup' && canMarkUp) {
    return (
      <Ground onLayout={onLayout} style={clearOfBars}>
        <StatusBar barStyle="light-content" />
        <MarkupEditor caseRecord={caseRecord} item={item} onClose={closeSheet} />
      </Ground>
    );
  }
  return (
    <Ground onLayout={onLayout} style={clearOfBars}>
      <StatusBar barStyle="light-content" />
      <Stack grow gap={0}>
        <Inline gap={4} style={{ padding: 6, paddingRight: 16 }}>
          <IconButton heavy icon={mdiArrowLeft} label="Back" tone="onViewer" onPress={onBack} />
          <Stack grow gap={0}>
            <Text role="heading" aria-level={1} variant="large" bold tone="onViewer" numberOfLines={1}>
              {item.fileName}
            </Text>
            <Text variant="caption" tone="onBandMuted" numberOfLines={1}>
              {formatMoment(item.capturedAt)} · {nameOfMember(item.uploadedBy ?? member.id)}
              {signed && ' · Signed off'}
              {whyInternal(item) && ' · Internal'}
            </Text>
          </Stack>
          <Text role="status" tone="onBandMuted" style={{ marginLeft: 8 }}>
            {formatNumber(index + 1)} of {formatNumber(items.length)}
          </Text>
        </Inline>
        <ViewerStage items={items} index={index} openButton={openButton} onStep={(step) => show(items[index + step])} onClose={onBack} />
        <Caption>
          <Text variant="large" tone="onViewer" center numberOfLines={2} maxFontSizeMultiplier={1}>
            {item.caption}
          </Text>
        </Caption>
        {item.upload && (
          <Queued role="list">
            <UploadRow key={item.id} bare upload={item.upload} onCancelling={leaveItem} />
          </Queued>
        )}
        <ViewerActions actions={actions} />
      </Stack>
      {wide && (
        <Panel role="complementary" aria-label="Details">
          <ScrollView contentContainerStyle={{ padding: 20, gap: 16 }}>
            <Text role="heading" aria-level={2} variant="heading">
              Details
            </Text>
            {details}
          </ScrollView>
        </Panel>
      )}
      {sheet === 'details' && (
        <Sheet title="Details" onClose={closeSheet}>
          {details}
        </Sheet>
      )}
      {sheet === 'caption' && captioned && <QueuedCaptionSheet upload={captioned} onClose={closeSheet} />}
      {sheet === 'caption' && !captioned && canEdit && <CaptionSheet key={item.id} item={item} onClose={closeSheet} />}
      {sheet === 'delete' && !item.gone && (
        <ConfirmDialog
          danger
          title="Delete this file?"
          message={`“${nameOf(item)}” will be deleted for everyone. ${KEPT_IN_TRASH}`}
          confirmLabel="Delete"
          onConfirm={deleteItem}
          onClose={closeSheet}
        />
      )}
    </Ground>
  );
}

const Ground = styled.View`
  flex: 1;
  flex-direction: row;
  background-color: ${color('viewer')};
`;

// Its height is fixed, so that the picture does not jump between items with and without a caption.
const Caption = styled.View`
  justify-content: center;
  height: 54px;
  padding: 0 16px;
`;

const Queued = styled.View`
  align-self: center;
  width: 94%;
  max-width: ${sizes.dialog}px;
  margin-bottom: 6px;
  padding: 10px 16px;
  border-radius: ${radii.sheet}px;
  background-color: ${color('surface')};
`;

const Panel = styled.View`
  width: 340px;
  background-color: ${color('surface')};
`;
