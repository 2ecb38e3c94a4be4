import { invalidField } from '@teamcase/domain/errors';
import { memberErrors } from '@teamcase/domain/members';
import { currentScope, takeTurn } from '../../db/scope.js';
import { lockIfActive, Member } from '../../models/member.js';
import { Organisation } from '../../models/organisation.js';

export const listMembers = () => Member.findAll({ order: ['joinedAt', 'id'] });

/** A member with their organisation, as the member's own devices see them. */
export const withOrganisation = async (member) => ({ ...member, organisation: await Organisation.get(member.orgId) });

/** The lock makes a removal, which takes FOR UPDATE, wait for this transaction and then hand its work over too. */
export const isActiveMember = lockIfActive;

export const notInTeam = (field) => invalidField(field, 'Choose someone who is in your team.');

/** Refuses an id that is not an active member's. Null and undefined pass. */
export async function requireActiveMember(field, memberId) {
  if (memberId && !(await isActiveMember(memberId))) throw notInTeam(field);
}

/** Changes to an organisation, its members and its invites happen one at a time, so each guard still holds at the commit. */
export const lockTeam = () => takeTurn(`team ${currentScope().orgId}`);

/** Resolves to the caller as they now stand: they may have been demoted or removed while they waited for their turn. */
export async function lockTeamAs(caller) {
  lockTeam();
  const member = await Member.get(caller.id);
  if (!member.active) throw memberErrors.membershipEnded();
  return member;
}
