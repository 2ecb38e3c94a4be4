import { http } from '../services/network/http';
import { linkedPathIn, openOnceSwitched } from '../services/device/links';
import { session, switchMembership } from '../services/session/session';

/** A link does not say which organisation its case is in. When it is in another of mine, the app goes there. Returns stop. */
export function followLinksToOtherOrganisations({ member, queryClient }) {
  async function lookIn({ id: memberId }, caseId) {
    const path = linkedPathIn(caseId);
    const found = await http.get(`/cases/${caseId}`, undefined, { memberId }).catch(() => null);
    if (!found || session.get().member?.id !== member.id) return;
    switchMembership(memberId);
    openOnceSwitched(path);
  }

  return queryClient.getQueryCache().subscribe(({ query, action }) => {
    const caseId = query.meta?.caseId;
    const wasNeverHere = action?.error?.status === 404 && query.state.data === undefined && query.isActive();
    if (!wasNeverHere || query.meta?.read !== 'case') return;
    for (const other of session.get().memberships) if (other.id !== member.id) lookIn(other, caseId);
  });
}
