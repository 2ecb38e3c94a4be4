import { randomUUID } from 'node:crypto';
import { formatPlainDate, wallClock } from '@teamcase/domain/dates';
import { INVITE_MAILS_PER_DAY, memberErrors } from '@teamcase/domain/members';
import { config } from '../../config.js';
import { enqueue } from '../../db/jobQueue.js';
import { inOrganisation, now, takeTurn } from '../../db/scope.js';
import { sendMail } from '../../gateways/mail.js';
import { deleteInviteMailsBefore, Invite, InviteMail, inviteMailsFrom, inviteStatus } from '../../models/invite.js';
import { Member } from '../../models/member.js';
import { Organisation } from '../../models/organisation.js';

export const INVITE_MAIL_JOB = 'send-invite-mail';

const DAY_MS = 24 * 3600_000;

function refuseBeyond(limit, mails, refusal) {
  if (mails.length >= limit) throw refusal({ retryAfterSeconds: Math.ceil((DAY_MS - (now() - mails[0].createdAt)) / 1000) });
}

/** Anyone can found organisations, so the limits follow the person: the operator's mail server must not become a stranger's megaphone. */
export async function queueInviteMail({ userId }, { id, orgId, emailHash }) {
  takeTurn(`invite mail ${userId}`);
  const sent = await inviteMailsFrom(userId, new Date(now() - DAY_MS));
  const sentToAddress = sent.filter((mail) => mail.emailHash === emailHash);
  refuseBeyond(INVITE_MAILS_PER_DAY.fromSender, sent, memberErrors.tooManyInvites);
  refuseBeyond(INVITE_MAILS_PER_DAY.toAddress, sentToAddress, memberErrors.tooManyInvitesToAddress);
  InviteMail.insert({ id: randomUUID(), senderUserId: userId, emailHash, createdAt: now() });
  await enqueue(INVITE_MAIL_JOB, { orgId, inviteId: id });
}

export const forgetInviteMails = () => deleteInviteMailsBefore(new Date(Date.now() - DAY_MS));

// A name with line breaks could otherwise pass for paragraphs of ours.
const oneLine = (text) => text.replace(/[\s\p{Cc}]+/gu, ' ');

function composeMail(invite, inviter, { name, timeZone }) {
  const invitation = oneLine(`${inviter.displayName} invited you to ${name}`);
  return {
    to: invite.email,
    subject: `${invitation} on Team Case`,
    text: [
      `${invitation} as ${invite.role === 'admin' ? 'an admin' : 'a user'}. The team keeps its cases, tasks, photos and files in Team Case.`,
      `To accept or decline, open this link and sign in as ${invite.email}:\n${config.publicUrl}/app/invites`,
      `In the phone app, use the server ${config.publicUrl} and the same address.`,
      `The invite expires on ${formatPlainDate(wallClock(timeZone, invite.expiresAt).date)}. If you did not expect it, ignore this message.`,
    ].join('\n\n'),
  };
}

/** Sends nothing for an invite that was cancelled or answered while its mail waited. */
export async function sendInviteMail({ orgId, inviteId }) {
  const mail = await inOrganisation(orgId, async () => {
    const invite = await Invite.get(inviteId);
    return inviteStatus(invite) === 'pending' && composeMail(invite, await Member.get(invite.invitedBy), await Organisation.get(orgId));
  });
  if (!mail) return;
  await sendMail(mail).catch((error) => {
    // An address that does not exist will not exist on the next try either.
    if (error.code !== 'invalid_input') throw error.cause ?? error;
  });
}
