import { invalidField } from '@teamcase/domain/errors';
import { Member } from '../models/member.js';
import { Organisation } from '../models/organisation.js';

export const listMembers = () => Member.select('true ORDER BY "joinedAt", id');

/** A member with their organisation, as the member's own devices see them. */
export const withOrganisation = async (member) => ({ ...member, organisation: await Organisation.get(member.orgId) });

/** The lock makes a removal, which takes FOR UPDATE, wait for this transaction and then hand its work over too. */
export const isActiveMember = async (memberId) => Boolean((await Member.find(memberId, { lock: 'KEY SHARE' }))?.active);

/** Refuses an id that is not an active member's. Null and undefined pass. */
export async function requireActiveMember(field, memberId) {
  if (memberId && !(await isActiveMember(memberId))) throw invalidField(field, 'Choose someone who is in your team.');
}
