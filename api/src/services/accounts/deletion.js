import { accountErrors } from '@teamcase/domain/accounts';
import { invalidField } from '@teamcase/domain/errors';
import { confirmsName, ERASED_MEMBER } from '@teamcase/domain/members';
import { authorise, isOwner } from '@teamcase/domain/permissions';
import { inAccounts, inOrganisation, now, takeTurn } from '../../db/scope.js';
import { DeletedOrganisation, SignInCode, User } from '../../models/accounts.js';
import { destroyOrganisationRows, invitesTo, membersOfUser, organisationsById } from '../../models/acrossOrganisations.js';
import { Invite } from '../../models/invite.js';
import { Member } from '../../models/member.js';
import { Organisation } from '../../models/organisation.js';
import { renameMentions } from '../cases/renameMentions.js';
import { announce, announceSessionsEnded } from '../common/changes.js';
import { discardFiles } from '../media/removal.js';
import { listMembers, lockTeam, lockTeamAs } from '../team/members.js';
import { removeMember, changeMember } from '../team/team.js';
import { lockUser } from './signUp.js';

/** Destroys the scope's organisation. Its key goes with the commit, so its files are unreadable while they wait for their removal. */
export async function destroyOrganisation(orgId, deletedBy = null) {
  lockTeam();
  // Waits for those who are adding a case or a member at this moment, and makes later ones fail.
  await Organisation.get(orgId, { lock: 'UPDATE' });
  for (const { id } of await listMembers()) announce({ type: 'member', id });
  await discardFiles([orgId]);
  await destroyOrganisationRows(orgId);
  await inAccounts(() => DeletedOrganisation.insert({ id: orgId, deletedBy, deletedAt: now() }));
}

export async function deleteOrganisation(caller, { name }) {
  authorise(await lockTeamAs(caller), 'manageOrganisation');
  if (!confirmsName(name, (await Organisation.get(caller.orgId)).name)) throw invalidField('name', "Type the organisation's name to confirm.");
  await destroyOrganisation(caller.orgId, caller.userId);
}

/** Removes what is stored under an address that is no longer the person's: its codes, and the invites that it was sent. */
export async function forgetAddress(emailHash) {
  takeTurn(emailHash);
  await SignInCode.destroy({ where: { emailHash } });
  for (const { id, orgId } of await invitesTo(emailHash)) {
    await inOrganisation(orgId, () => {
      Invite.remove(id);
      announce({ type: 'invite', id });
    });
  }
}

/** The person leaves each team, whose owner takes over their open work. What they did stays, under a neutral name. */
export async function deleteAccount(userId, { email }) {
  const user = await lockUser(userId);
  if (email !== user.email) throw invalidField('email', 'Type your own e-mail address to confirm.');
  const members = await membersOfUser(userId);
  const owned = await organisationsById(members.filter(isOwner).map(({ orgId }) => orgId));
  if (owned.size > 0) throw accountErrors.stillOwner({ names: [...owned.values()].map(({ name }) => name) });

  for (const { id, orgId } of members) {
    await inOrganisation(orgId, async () => {
      lockTeam();
      if ((await Member.get(id)).active) await removeMember({ id }, id, {});
      await changeMember(await Member.get(id), ERASED_MEMBER);
      await renameMentions(id, ERASED_MEMBER.displayName);
    });
  }
  await forgetAddress(user.emailHash);
  User.remove(userId);
  announceSessionsEnded(userId);
}
