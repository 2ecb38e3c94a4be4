import { TRASH_DAYS, TRASH_TYPE_LABELS } from '@teamcase/domain/trash';
import { useToast } from '../../components/Toast';
import { useOutbox } from '../../queries/outbox';
import { restoreDeleted } from '../../services/outbox/kinds/trash';

export const KEPT_IN_TRASH = `It can be restored from the trash for ${TRASH_DAYS} days.`;

const WHY_NOT = {
  not_found: 'It has been deleted for good, or its case has been deleted.',
  offline: 'That needs a connection. It waits in Settings, under Trash.',
};

/** `restore({ type, id, caseId, subject })` brings a deleted record back, and says how that went. */
export function useRestore() {
  const outbox = useOutbox();
  const toast = useToast();
  return (deleted) => {
    const label = TRASH_TYPE_LABELS[deleted.type];
    return outbox.run(restoreDeleted, deleted).then(
      () => toast(`${label} restored`),
      ({ code, message }) => toast(code === 'unknown' ? message : `${label} not restored. ${WHY_NOT[code] ?? message}`)
    );
  };
}

/** `offerUndo(message, deleted)` says that something was deleted. Its Undo outlives the screen that deleted it. */
export function useOfferUndo() {
  const toast = useToast();
  const restore = useRestore();
  return (message, deleted) => toast(message, { label: 'Undo', onPress: () => restore(deleted) });
}
