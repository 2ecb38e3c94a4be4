// These run before there is a membership, and so before there is a QueryClient.
import { http } from '../services/network/http';
import { reloadSession } from '../services/session/session';

const asPerson = { memberId: null };

export async function createOrganisation(organisation) {
  const member = await http.post('/organisations', { ...organisation, timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone }, asPerson);
  await reloadSession(member.id);
}

export async function acceptInvite(inviteId, { displayName }) {
  const member = await http.post(`/invites/${inviteId}/accept`, { displayName }, asPerson);
  await reloadSession(member.id);
}

export async function declineInvite(inviteId) {
  await http.post(`/invites/${inviteId}/decline`, undefined, asPerson);
  await reloadSession();
}
