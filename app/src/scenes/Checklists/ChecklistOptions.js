import { useState } from 'react';
import { useMutation } from '@tanstack/react-query';
import { mdiTrashCanOutline } from '@mdi/js';
import { SHARED_LABEL } from '@teamcase/domain/notes';
import { can } from '@teamcase/domain/permissions';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import SwitchField from '../../components/SwitchField';
import { useOnline } from '../../queries/connection';
import { useOutbox } from '../../queries/outbox';
import { useMember } from '../../queries/session';
import { removeChecklist, shareChecklist } from '../../services/outbox/kinds/checklists';

export default function ChecklistOptions({ caseRecord, checklist, removable, onRemoved, onClose }) {
  const online = useOnline();
  const mayShare = can(useMember(), 'shareCase', caseRecord);
  const outbox = useOutbox();
  const about = { id: checklist.id, caseId: caseRecord.id, refCode: caseRecord.refCode };
  const sharing = useMutation({ mutationFn: (shared) => outbox.run(shareChecklist, { ...about, values: { shared } }) });
  const [removing, setRemoving] = useState(false);
  if (removing) {
    return (
      <ConfirmDialog
        danger
        title="Remove this checklist?"
        message={`Its questions leave ${caseRecord.refCode} for everyone. Colleagues may have answers that are not sent yet.`}
        confirmLabel="Remove checklist"
        onConfirm={() => outbox.run(removeChecklist, about).then(onRemoved)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="Checklist options" onClose={onClose}>
      {!online && <Notice>These need a connection.</Notice>}
      <SwitchField
        label={SHARED_LABEL}
        hint={
          mayShare
            ? 'People with a share link or a client report can read every answer, later ones too.'
            : "Only the case's owner and admins can change this."
        }
        value={sharing.isPending ? sharing.variables : checklist.shared}
        disabled={!online || !mayShare || sharing.isPending}
        onChange={sharing.mutate}
      />
      {sharing.error && <Notice tone="danger">{sharing.error.message}</Notice>}
      {removable && (
        <Button
          kind="dangerText"
          compact
          icon={mdiTrashCanOutline}
          label="Remove this checklist"
          disabled={!online}
          onPress={() => setRemoving(true)}
        />
      )}
    </Sheet>
  );
}
