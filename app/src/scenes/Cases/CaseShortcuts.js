import { memo, useState } from 'react';
import { mdiCameraOutline, mdiClipboardCheckOutline, mdiCommentTextOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { can } from '@teamcase/domain/permissions';
import IconButton from '../../components/IconButton';
import Sheet from '../../components/Sheet';
import { useToast } from '../../components/Toast';
import { useChecklist } from '../../queries/checklists';
import { useMember } from '../../queries/session';
import { useAddMedia } from '../Media/useAddMedia';
import NoteComposer from '../Notes/NoteComposer';

/** Camera, note and checklist, for a Screen's `actions`. On a task the photo is that task's, and its conversation is already in view. */
function CaseShortcuts({ caseRecord, taskId }) {
  const { id: caseId, refCode } = caseRecord;
  const navigation = useNavigation();
  const toast = useToast();
  const canAdd = can(useMember(), 'addToCase', caseRecord);
  const { data: checklist } = useChecklist(caseId);
  const { takePhoto, sheets } = useAddMedia(caseRecord);
  const [writing, setWriting] = useState(false);

  async function photograph() {
    if (await takePhoto(taskId && { taskId })) toast(`Photo added to ${taskId ? 'the task' : refCode}`);
  }
  function noteAdded() {
    setWriting(false);
    toast(`Note added to ${refCode}`);
  }
  const openChecklist = () => navigation.navigate('Checklist', { caseId }, { pop: true });

  return (
    <>
      {canAdd && <IconButton icon={mdiCameraOutline} label="Camera" tone="onBand" onPress={photograph} />}
      {canAdd && !taskId && <IconButton icon={mdiCommentTextOutline} label="Write a note" tone="onBand" onPress={() => setWriting(true)} />}
      {!!checklist && <IconButton heavy icon={mdiClipboardCheckOutline} label="Go to the checklist" tone="onBand" onPress={openChecklist} />}
      {writing && (
        <Sheet title={`Note on ${refCode}`} onClose={() => setWriting(false)}>
          <NoteComposer autoFocus caseRecord={caseRecord} onAdded={noteAdded} />
        </Sheet>
      )}
      {sheets}
    </>
  );
}

export default memo(CaseShortcuts);
