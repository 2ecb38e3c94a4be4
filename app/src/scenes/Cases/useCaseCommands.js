import { useState } from 'react';
import {
  mdiArchiveArrowUpOutline,
  mdiArchiveOutline,
  mdiCellphoneArrowDown,
  mdiContentCopy,
  mdiFileDocumentOutline,
  mdiPencilOutline,
  mdiRepeat,
  mdiShareVariantOutline,
  mdiSwapHorizontal,
  mdiTrashCanOutline,
} from '@mdi/js';
import { CASE_STATUS_LABELS, isArchived } from '@teamcase/domain/cases';
import { can } from '@teamcase/domain/permissions';
import ConfirmDialog from '../../components/ConfirmDialog';
import Menu from '../../components/Menu';
import { useToast } from '../../components/Toast';
import { useOutbox } from '../../queries/outbox';
import { useKeptCase } from '../../queries/savedOnDevice';
import { useMember } from '../../queries/session';
import { editOf } from '../../services/outbox/edits';
import { keyOf } from '../../services/outbox/kinds';
import { archiveCase, deleteCase, restoreCase, setCaseStatus } from '../../services/outbox/kinds/cases';
import { NOT_KNOWN } from '../../services/outbox/outbox';
import KeepCaseDialog from '../Offline/KeepCaseDialog';
import DuplicateDialog from '../Schedules/DuplicateDialog';
import { useOfferUndo } from '../Trash/useRestore';
import { caseStatusOptions, hasUnfinishedWork } from './caseStatus';
import CloseCaseDialog from './CloseCaseDialog';
import DeleteCaseDialog from './DeleteCaseDialog';

/** What I may do with a case, as `{ label, icon, onPress }` or false, and the dialogs that these open. */
export function useCaseCommands(caseRecord, navigation) {
  const member = useMember();
  const outbox = useOutbox();
  const toast = useToast();
  const offerUndo = useOfferUndo();
  const [dialog, setDialog] = useState(null);
  const { id: caseId, refCode } = caseRecord;
  const { isKept } = useKeptCase(caseId);

  const about = { id: caseId, caseId, refCode };
  const withStatus = (from, status) => ({ ...editOf(from, { status }), ...about });

  async function tell(sending) {
    const { status, result, error } = await sending;
    if (result && setCaseStatus.unmet(result)) toast(setCaseStatus.unmet(result));
    if (status === 'draft') toast('Kept as a draft. Changing a case needs a connection.');
    if (status === 'unknown') toast(NOT_KNOWN);
    if (status !== 'refused') return;
    if (!error.current) return toast(`The status was not changed. ${error.message}`);
    const entry = outbox.find(keyOf(setCaseStatus, about));
    const reapply = { label: 'Reapply', onPress: () => tell(outbox.reapply(entry)) };
    toast(`${refCode} was just changed by someone else. Its status is ${CASE_STATUS_LABELS[error.current.status]}.`, reapply);
  }

  const saveStatus = (from, status, finish) => void tell(outbox.send(setCaseStatus, { ...withStatus(from, status), finish }));

  function chooseStatus(from, status) {
    if (status === from.status) return;
    if (status === 'closed' && hasUnfinishedWork(from)) setDialog('close');
    else saveStatus(from, status);
  }

  async function remove() {
    await outbox.run(deleteCase, about);
    navigation.popTo('Home');
    offerUndo(`${refCode} was deleted`, { ...about, type: 'case', subject: caseRecord.title });
  }

  const restore = () => outbox.run(restoreCase, about).catch(({ message }) => toast(message));
  const go = (screen) => () => navigation.navigate(screen, { caseId });
  const ask = (name) => () => setDialog(name);
  const may = (action) => can(member, action, caseRecord);
  const commands = {
    edit: may('editCase') && { label: 'Edit', icon: mdiPencilOutline, onPress: go('CaseEditor') },
    status: may('editCase') && { label: 'Change status', icon: mdiSwapHorizontal, onPress: ask('status') },
    share: may('manageShareLinks') && { label: 'Share', icon: mdiShareVariantOutline, onPress: go('ShareLinks') },
    report: { label: 'Report and export', icon: mdiFileDocumentOutline, onPress: go('Handover') },
    keep: { label: isKept ? 'Stop keeping on this device' : 'Keep on this device', icon: mdiCellphoneArrowDown, onPress: ask('keep') },
    duplicate: { label: 'Duplicate', icon: mdiContentCopy, onPress: ask('duplicate') },
    repeat: may('repeatCase') && { label: 'Repeat', icon: mdiRepeat, onPress: go('ScheduleEditor') },
    archive: may('archiveCase') && { label: 'Archive', icon: mdiArchiveOutline, onPress: ask('archive') },
    restore: isArchived(caseRecord) && may('restoreCase') && { label: 'Restore', icon: mdiArchiveArrowUpOutline, onPress: restore },
    remove: may('deleteCase') && { label: 'Delete case', icon: mdiTrashCanOutline, danger: true, onPress: ask('delete') },
  };

  const onClose = () => setDialog(null);
  const statuses = caseStatusOptions.map((option) => ({
    ...option,
    selected: option.value === caseRecord.status,
    onPress: () => chooseStatus(caseRecord, option.value),
  }));
  const dialogs = (
    <>
      <Menu visible={dialog === 'menu'} title={refCode} items={Object.values(commands)} onClose={onClose} />
      <Menu visible={dialog === 'status'} title="Change status" items={statuses} onClose={onClose} />
      {dialog === 'close' && (
        <CloseCaseDialog caseRecord={caseRecord} onConfirm={(finish) => saveStatus(caseRecord, 'closed', finish)} onClose={onClose} />
      )}
      {dialog === 'archive' && (
        <ConfirmDialog
          title={`Archive ${refCode}?`}
          message="It becomes read-only, and leaves the case list and everyone's tasks. An admin can restore it."
          confirmLabel="Archive case"
          onConfirm={() => outbox.run(archiveCase, withStatus(caseRecord, 'archived'))}
          onClose={onClose}
        />
      )}
      {dialog === 'keep' && <KeepCaseDialog caseRecord={caseRecord} onClose={onClose} />}
      {dialog === 'duplicate' && <DuplicateDialog caseRecord={caseRecord} navigation={navigation} onClose={onClose} />}
      {dialog === 'delete' && <DeleteCaseDialog caseRecord={caseRecord} onConfirm={remove} onClose={onClose} />}
    </>
  );
  return { commands, dialogs, openMenu: ask('menu') };
}
