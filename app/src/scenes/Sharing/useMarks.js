import { v4 as uuid } from 'uuid';
import { can } from '@teamcase/domain/permissions';
import { useConfirmed } from '../../queries/confirmed';
import { useOutbox } from '../../queries/outbox';
import { useMember } from '../../queries/session';
import { editOf } from '../../services/outbox/edits';
import { shareChecklist } from '../../services/outbox/kinds/checklists';
import { markNote } from '../../services/outbox/kinds/notes';
import { markFolder, markMedia, markTask } from '../../services/outbox/kinds/sharing';
import { formatCount } from '../../utils/format';

export const ONLY_SHARERS = "Only the case's owner and admins can take the mark off.";

/** For each kind of record, `(record, internal)` keeps it from clients or lets them have it, and rejects with the reason if it cannot. */
export function useMarks(caseRecord) {
  const outbox = useOutbox();
  const { refresh } = useConfirmed();
  async function run(kind, input) {
    await outbox.run(kind, { caseId: caseRecord.id, refCode: caseRecord.refCode, ...input });
    // A switch stays busy until the reads agree with it.
    await refresh.cases([caseRecord.id]);
  }
  const files = (mediaIds, internal) => run(markMedia, { id: uuid(), mediaIds, internal, subject: formatCount(mediaIds.length, 'file') });
  return {
    mayShare: can(useMember(), 'shareCase', caseRecord),
    checklist: ({ id }, internal) => run(shareChecklist, { id, values: { shared: !internal } }),
    note: (note, internal) => run(markNote, editOf(note, { shared: !internal })),
    task: ({ id, title }, internal) => run(markTask, { id, internal, subject: `“${title}”` }),
    folder: ({ id, name }, internal) => run(markFolder, { id, internal, subject: `“${name}”` }),
    file: ({ id }, internal) => files([id], internal),
    files,
  };
}
