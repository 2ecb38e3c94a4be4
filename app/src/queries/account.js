// These run before there is a membership, and so before there is a QueryClient.
import { http } from '../services/network/http';
import { send } from '../services/network/transport';
import { eraseMemberships } from '../services/session/eraseMemberships';
import { forgetDeletedAccount, reloadSession, session } from '../services/session/session';

const asPerson = { memberId: null };

/** `{ inviteOnly }` */
export const readSignUp = async () => (await send('GET', '/auth/sign-up')).data;

/** `{ refusal }`: why I cannot create an organisation, or null. */
export const readFounding = () => http.get('/me/founding', undefined, asPerson);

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

export async function deleteOrganisation(member, name) {
  await http.post('/organisation/delete', { name }, { memberId: member.id });
  await reloadSession();
  await eraseMemberships([member]);
}

export async function deleteAccount(email) {
  const { memberships } = session.get();
  await http.post('/me/delete', { email }, asPerson);
  await forgetDeletedAccount();
  await eraseMemberships(memberships);
}
