// Moving an account to another address, or to another spelling of its own.
import { email as emailField } from '@teamcase/domain/fields';
import { ROLES } from '@teamcase/domain/members';
import { hashEmail } from '../../crypto/masterKey.js';
import { inAccounts, inOrganisation, takeTurn } from '../../db/scope.js';
import { Session, User } from '../../models/accounts.js';
import { membersOfUser, takeUncheckedAddresses } from '../../models/acrossOrganisations.js';
import { Invite } from '../../models/invite.js';
import { Member } from '../../models/member.js';
import { announceSessionsEnded } from '../common/changes.js';
import { lockTeam } from '../team/members.js';
import { changeMember, retireMember } from '../team/team.js';
import { forgetAddress } from './deletion.js';
import { lockUser } from './signUp.js';

export const findUser = (email) => User.findOne({ where: { emailHash: hashEmail(email) } });

const rank = ({ active, role }) => (active ? ROLES.indexOf(role) : ROLES.length);

/** Where both accounts are in one team, the membership with the higher role stays and takes over the other's open work. */
async function uniteMembers(userIds, user) {
  lockTeam();
  const [kept, double] = (await Member.findAll({ where: { userId: userIds } })).sort((a, b) => rank(a) - rank(b));
  if (double?.active) await retireMember(kept, double, kept.id);
  if (double) await changeMember(await Member.get(double.id), { userId: null });
  await changeMember(kept, { userId: user.id, email: user.email });
}

/** Gives a user another address. An account that has it already is merged into theirs. */
async function readdress(userId, email) {
  const before = await lockUser(userId);
  const emailHash = hashEmail(email);
  takeTurn(emailHash);
  const other = await findUser(email);
  const userIds = other ? [userId, (await lockUser(other.id)).id] : [userId];

  const orgIds = new Set();
  for (const id of userIds) for (const { orgId } of await membersOfUser(id)) orgIds.add(orgId);
  for (const orgId of orgIds) await inOrganisation(orgId, () => uniteMembers(userIds, { id: userId, email }));
  if (other) {
    User.remove(other.id);
    announceSessionsEnded(other.id);
  }
  User.update(before, { email, emailHash });
}

async function endSessions(userId) {
  await Session.destroy({ where: { userId } });
  announceSessionsEnded(userId);
}

/** For someone who has lost their mailbox. Whoever holds it now loses the codes and sessions that came through it. */
export async function changeAddress(user, email) {
  await readdress(user.id, email);
  await forgetAddress(user.emailHash);
  await endSessions(user.id);
}

const otherSpelling = (stored) => {
  const { data = stored } = emailField.safeParse(stored);
  return data !== stored && data;
};

async function respellInvite(invite, email) {
  lockTeam();
  const emailHash = hashEmail(email);
  const rival = invite.status === 'pending' && (await Invite.findOne({ where: { emailHash, status: 'pending' } }));
  const [earlier] = rival ? [invite, rival].sort((a, b) => a.expiresAt - b.expiresAt) : [];
  if (earlier) Invite.update(earlier, { status: 'cancelled' });
  Invite.update(invite, { email, emailHash });
}

/** Brings stored addresses into the spelling by which they are looked up. Two accounts that differ in nothing else become one. */
export const respellAddresses = () =>
  inAccounts(async () => {
    takeTurn('set-up');
    const { userIds, invites } = await takeUncheckedAddresses();
    for (const invite of invites) {
      const email = otherSpelling(invite.email);
      if (email) await inOrganisation(invite.orgId, () => respellInvite(invite, email));
    }
    for (const user of (await User.findEach(userIds)).values()) {
      const email = otherSpelling(user.email);
      if (!email) continue;
      await readdress(user.id, email);
      // A domain's spellings name one host, but a mail server may tell two names apart. The person must then prove the new one.
      if (email.split('@')[0] !== user.email.split('@')[0]) await endSessions(user.id);
    }
  });
