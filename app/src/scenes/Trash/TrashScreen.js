import { useState } from 'react';
import { mdiDeleteForeverOutline, mdiDeleteRestore, mdiTrashCanOutline } from '@mdi/js';
import { isArchived } from '@teamcase/domain/cases';
import { can } from '@teamcase/domain/permissions';
import { TRASH_DAYS } from '@teamcase/domain/trash';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import Menu from '../../components/Menu';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useOnline } from '../../queries/connection';
import { useOutbox } from '../../queries/outbox';
import { useMember } from '../../queries/session';
import { useTrash } from '../../queries/trash';
import { deleteForGood, emptyTrash } from '../../services/outbox/kinds/trash';
import { useGoBack } from '../../utils/useGoBack';
import TrashRow, { nameOfEntry } from './TrashRow';
import { useRestore } from './useRestore';

export default function TrashScreen() {
  const query = useTrash();
  const mayManage = can(useMember(), 'manageTrash');
  // The entry stays while its menu slides away.
  const [{ dialog, entry }, setOpened] = useState({});
  const open = (name, about) => setOpened({ dialog: name, entry: about });
  const close = () => setOpened((opened) => ({ entry: opened.entry }));
  const latest = query.data?.[0];
  const whose = mayManage ? 'Deleted cases, tasks, files and notes' : 'The tasks, files and notes that you delete';

  return (
    <Screen
      title="Trash"
      subtitle={`Kept for ${TRASH_DAYS} days`}
      onBack={useGoBack()}
      actions={mayManage && latest && <Button kind="band" compact label="Empty" onPress={() => open('empty', latest)} />}>
      <PagedList
        query={query}
        renderItem={({ item }) => <TrashRow entry={item} onPress={() => open('menu', item)} />}
        empty={<EmptyState icon={mdiTrashCanOutline} title="The trash is empty" message={`${whose} wait here for ${TRASH_DAYS} days.`} />}
      />
      <EntryMenu entry={entry} visible={dialog === 'menu'} onClose={close} onErase={mayManage && (() => open('erase', entry))} />
      {dialog === 'erase' && <EraseDialog entry={entry} onClose={close} />}
      {dialog === 'empty' && <EmptyDialog latest={entry} onClose={close} />}
    </Screen>
  );
}

function EntryMenu({ entry, onErase, ...menu }) {
  const restore = useRestore();
  const needsConnection = !useOnline() && { disabled: true, description: 'Needs a connection' };
  const items = entry && [
    {
      label: 'Restore',
      icon: mdiDeleteRestore,
      onPress: () => restore({ type: entry.type, id: entry.recordId, caseId: entry.caseId, subject: nameOfEntry(entry) }),
      ...(entry.type === 'case' && { description: 'With all that it held. Its share links stay ended.' }),
      ...(entry.type !== 'case' && isArchived(entry.case) && { disabled: true, description: `${entry.case.refCode} is archived. Restore it first.` }),
      ...needsConnection,
    },
    onErase && { label: 'Delete for good', icon: mdiDeleteForeverOutline, danger: true, onPress: onErase, ...needsConnection },
  ];
  return <Menu {...menu} title={entry ? nameOfEntry(entry) : ''} items={items ?? []} />;
}

function EraseDialog({ entry, onClose }) {
  const outbox = useOutbox();
  const subject = nameOfEntry(entry);
  return (
    <ConfirmDialog
      danger
      title="Delete for good?"
      message={`“${subject}” will be erased${entry.type === 'case' ? ', with its tasks, files and notes' : ''}. This cannot be undone.`}
      confirmLabel="Delete for good"
      onConfirm={() => outbox.run(deleteForGood, { id: entry.id, subject })}
      onClose={onClose}
    />
  );
}

/** Whatever a colleague deletes after the `latest` entry was seen is kept. */
function EmptyDialog({ latest, onClose }) {
  const outbox = useOutbox();
  return (
    <ConfirmDialog
      danger
      title="Empty the trash?"
      message="Everything in it will be erased, whoever deleted it. This cannot be undone."
      confirmLabel="Empty trash"
      onConfirm={() => outbox.run(emptyTrash, { id: latest.id, until: latest.deletedAt })}
      onClose={onClose}
    />
  );
}
