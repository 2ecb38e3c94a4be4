import { useState } from 'react';
import {
  mdiArchiveArrowUpOutline,
  mdiArchiveOutline,
  mdiFileDocumentOutline,
  mdiPencilOutline,
  mdiShareVariantOutline,
  mdiSwapHorizontal,
  mdiTrashCanOutline,
} from '@mdi/js';
import { CASE_STATUS_LABELS, isArchived } from '@teamcase/domain/cases';
import { can } from '@teamcase/domain/permissions';
import ConfirmDialog from '../../components/ConfirmDialog';
import Menu from '../../components/Menu';
import { useToast } from '../../components/Toast';
import { useCaseActions } from '../../queries/caseActions';
import { useMember } from '../../queries/session';
import { caseStatusOptions, hasUnfinishedWork } from './caseStatus';
import CloseCaseDialog from './CloseCaseDialog';
import DeleteCaseDialog from './DeleteCaseDialog';

/** What I may do with a case, as `{ label, icon, onPress }` or false, and the dialogs that these open. */
export function useCaseCommands(caseRecord, navigation) {
  const member = useMember();
  const cases = useCaseActions();
  const toast = useToast();
  const [dialog, setDialog] = useState(null);
  const { id: caseId, refCode } = caseRecord;

  async function saveStatus(from, status) {
    try {
      await cases.update(from, { status });
    } catch ({ current, message }) {
      if (!current) toast(`The status was not changed. ${message}`);
      else if (current.status !== status) {
        const reapply = { label: 'Reapply', onPress: () => chooseStatus(current, status) };
        toast(`${refCode} was just changed by someone else. Its status is ${CASE_STATUS_LABELS[current.status]}.`, reapply);
      }
    }
  }

  function chooseStatus(from, status) {
    if (status === from.status) return;
    if (status === 'closed' && hasUnfinishedWork(from)) setDialog('close');
    else saveStatus(from, status);
  }

  async function remove() {
    await cases.remove(caseRecord);
    navigation.popTo('Home');
    toast(`${refCode} was deleted`);
  }

  const restore = () => cases.restore(caseRecord).catch(({ message }) => toast(`${refCode} was not restored. ${message}`));
  const go = (screen) => () => navigation.navigate(screen, { caseId });
  const ask = (name) => () => setDialog(name);
  const may = (action) => can(member, action, caseRecord);
  const commands = {
    edit: may('editCase') && { label: 'Edit', icon: mdiPencilOutline, onPress: go('CaseEditor') },
    status: may('editCase') && { label: 'Change status', icon: mdiSwapHorizontal, onPress: ask('status') },
    share: may('manageShareLinks') && { label: 'Share', icon: mdiShareVariantOutline, onPress: go('ShareLinks') },
    report: { label: 'Report and export', icon: mdiFileDocumentOutline, onPress: go('Handover') },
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
        <CloseCaseDialog caseRecord={caseRecord} onConfirm={() => cases.update(caseRecord, { status: 'closed' })} onClose={onClose} />
      )}
      {dialog === 'archive' && (
        <ConfirmDialog
          title={`Archive ${refCode}?`}
          message="It becomes read-only, and leaves the case list and everyone's tasks. An admin can restore it."
          confirmLabel="Archive case"
          onConfirm={() => cases.update(caseRecord, { status: 'archived' })}
          onClose={onClose}
        />
      )}
      {dialog === 'delete' && <DeleteCaseDialog caseRecord={caseRecord} onConfirm={remove} onClose={onClose} />}
    </>
  );
  return { commands, dialogs, openMenu: ask('menu') };
}
