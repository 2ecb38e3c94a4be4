import { useQuery } from '@tanstack/react-query';
import { itemsOf } from '@teamcase/domain/checklists';
import { http } from '../services/network/http';
import { withNewer } from '../services/sync/confirmed';
import { keys } from '../services/sync/keys';

/** Its data is null for a case without a checklist. */
export const checklistQuery = (caseId) => ({
  queryKey: keys.checklist(caseId),
  async queryFn({ client, signal }) {
    const checklist = await http.get(`/cases/${caseId}/checklist`, undefined, { signal });
    // A read that set out before an answer was saved must not take it back.
    return withNewer(checklist, itemsOf(client.getQueryData(keys.checklist(caseId))));
  },
  meta: { watches: ['checklist'], caseId },
});

export const useChecklist = (caseId) => useQuery(checklistQuery(caseId));
