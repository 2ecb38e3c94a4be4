// Who may found an organisation. Anyone may sign in, since refusing an address would tell who has an account.
import { MEMBERSHIPS_PER_PERSON, memberErrors } from '@teamcase/domain/members';
import { isOwner } from '@teamcase/domain/permissions';
import { config } from '../../config.js';
import { takeTurn } from '../../db/scope.js';
import { DeletedOrganisation, User } from '../../models/accounts.js';
import { membersOfUser, wasFounded } from '../../models/acrossOrganisations.js';

/** Changes to one person's account and memberships happen one at a time. Resolves to the user. */
export function lockUser(userId) {
  takeTurn(`user ${userId}`);
  return User.get(userId);
}

export const activeMembersOf = async (userId) => (await membersOfUser(userId)).filter(({ active }) => active);

// A list holds from the first start, so that an operator can keep a new server from whoever comes first.
const isInviteOnly = async () => config.signUp !== 'open' && (Array.isArray(config.signUp) || (await wasFounded()));

const isListed = ({ email }) =>
  Array.isArray(config.signUp) && config.signUp.some((entry) => (entry.startsWith('@') ? email.endsWith(entry) : email === entry));

const deletedTheirOwn = async ({ id }) => (await DeletedOrganisation.count({ where: { deletedBy: id } })) > 0;

/** The refusal that founding an organisation would meet, or null. */
export async function refusalToFound(user) {
  const memberships = await activeMembersOf(user.id);
  const owned = memberships.filter(isOwner).length;
  if (owned >= config.organisationsPerPerson) return memberErrors.tooManyOrganisations({ limit: config.organisationsPerPerson });
  if (memberships.length >= MEMBERSHIPS_PER_PERSON) return memberErrors.tooManyMemberships();
  const mayFound = owned > 0 || isListed(user) || !(await isInviteOnly()) || (await deletedTheirOwn(user));
  return mayFound ? null : memberErrors.inviteOnly();
}

export const describeSignUp = async () => ({ inviteOnly: await isInviteOnly() });

export async function describeFounding(userId) {
  const refusal = await refusalToFound(await User.get(userId));
  return { refusal: refusal && { code: refusal.code, message: refusal.message } };
}
