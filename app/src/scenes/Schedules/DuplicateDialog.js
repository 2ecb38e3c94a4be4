import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import ConfirmDialog from '../../components/ConfirmDialog';
import { useToast } from '../../components/Toast';
import { useOutbox } from '../../queries/outbox';
import { duplicateCase } from '../../services/outbox/kinds/schedules';

export default function DuplicateDialog({ caseRecord: { id: caseId, refCode }, navigation, onClose }) {
  const outbox = useOutbox();
  const toast = useToast();
  // One id for all tries, so that they make one copy.
  const [id] = useState(() => uuid());

  async function duplicate() {
    const copy = await outbox.run(duplicateCase, { id, caseId, refCode });
    navigation.push('CaseDetail', { caseId: copy.id });
    toast(`${copy.refCode} is a copy of ${refCode}`);
  }

  return (
    <ConfirmDialog
      title={`Duplicate ${refCode}?`}
      message="The new case gets the same details, owner and folders, the tasks with new dates, and a blank checklist. Notes and files stay here."
      confirmLabel="Duplicate case"
      onConfirm={duplicate}
      onClose={onClose}
    />
  );
}
