import { randomUUID } from 'node:crypto';
import { errors } from '@teamcase/domain/errors';
import { authorise } from '@teamcase/domain/permissions';
import { inOrganisation, now, takeTurn } from '../../db/scope.js';
import { DeletedOrganisation, User } from '../../models/accounts.js';
import { organisationsById } from '../../models/acrossOrganisations.js';
import { Member } from '../../models/member.js';
import { foundOrganisation, Organisation } from '../../models/organisation.js';
import { announce } from '../common/changes.js';
import { pendingInvitesTo } from '../team/joining.js';
import { lockTeamAs, withOrganisation } from '../team/members.js';
import { activeMembersOf, lockUser, refusalToFound } from './signUp.js';

async function membershipsOf(userId) {
  const members = await activeMembersOf(userId);
  const organisations = await organisationsById(members.map(({ orgId }) => orgId));
  // One may have been deleted between the two reads.
  return members.map((member) => ({ ...member, organisation: organisations.get(member.orgId) })).filter(({ organisation }) => organisation);
}

export async function describeAccount(userId) {
  const user = await User.get(userId);
  return { user: { id: user.id, email: user.email }, memberships: await membershipsOf(userId), invites: await pendingInvitesTo(user) };
}

export async function createOrganisation(userId, { id = randomUUID(), name, displayName, timeZone }) {
  const user = await lockUser(userId);
  // Only one can be the first on a new server.
  takeTurn('founding');
  const earlier = (await membershipsOf(userId)).find(({ orgId }) => orgId === id);
  if (earlier) return earlier;
  const refusal = await refusalToFound(user);
  if (refusal) throw refusal;
  // Its files may still be waiting for their removal, which would take the new ones too.
  if (await DeletedOrganisation.find(id)) throw errors.idInUse();

  const { email } = user;
  const organisation = { id, name, timeZone, ownerId: randomUUID(), createdAt: now() };
  await foundOrganisation(organisation);
  return inOrganisation(id, async () => {
    Organisation.update(await Organisation.get(id), { name });
    return withOrganisation(Member.insert({ id: organisation.ownerId, userId, email, displayName, role: 'owner', active: true, joinedAt: now() }));
  });
}

export async function updateOrganisation(caller, changes) {
  authorise(await lockTeamAs(caller), 'manageOrganisation');
  announce({ type: 'organisation', id: caller.orgId });
  return Organisation.update(await Organisation.get(caller.orgId), changes);
}
