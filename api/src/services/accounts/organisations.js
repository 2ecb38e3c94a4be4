import { randomUUID } from 'node:crypto';
import { authorise } from '@teamcase/domain/permissions';
import { inOrganisation, now, takeTurn } from '../../db/scope.js';
import { User } from '../../models/accounts.js';
import { locateMemberships, Member } from '../../models/member.js';
import { foundOrganisation, Organisation } from '../../models/organisation.js';
import { announce } from '../common/changes.js';
import { pendingInvitesTo } from '../team/joining.js';
import { lockTeamAs, withOrganisation } from '../team/members.js';

const readMembership = ({ id, orgId }) => inOrganisation(orgId, async () => withOrganisation(await Member.get(id)));

export async function describeAccount(userId) {
  const user = await User.get(userId);
  const memberships = [];
  for (const located of await locateMemberships(userId)) memberships.push(await readMembership(located));
  return { user: { id: user.id, email: user.email }, memberships, invites: await pendingInvitesTo(user) };
}

export async function createOrganisation(userId, { id = randomUUID(), name, displayName, timeZone }) {
  takeTurn(`organisation ${id}`);
  const earlier = (await locateMemberships(userId)).find(({ orgId }) => orgId === id);
  if (earlier) return readMembership(earlier);

  const { email } = await User.get(userId);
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
