import { formatPlainDate, wallClock } from '@teamcase/domain/dates';
import { INVITE_MAILS_PER_DAY, memberErrors } from '@teamcase/domain/members';
import { config } from '../../config.js';
import { enqueue } from '../../db/jobQueue.js';
import { inOrganisation } from '../../db/scope.js';
import { oneLine, sendMail, wasRefused } from '../../gateways/mail.js';
import { Invite, inviteStatus } from '../../models/invite.js';
import { Member } from '../../models/member.js';
import { Organisation } from '../../models/organisation.js';
import { allowMail } from '../common/allowances.js';
import { announce } from '../common/changes.js';

export const INVITE_MAIL_JOB = 'send-invite-mail';

/** One person can have several organisations, so the limits also follow their address, which outlasts the account. */
export async function queueInviteMail(sender, { id, orgId, email }) {
  await allowMail(
    { name: `invites from ${sender.email}`, limit: INVITE_MAILS_PER_DAY.fromSender, refusal: memberErrors.tooManyInvites },
    { name: `invites from ${sender.email} to ${email}`, limit: INVITE_MAILS_PER_DAY.toAddress, refusal: memberErrors.tooManyInvitesToAddress }
  );
  await enqueue(INVITE_MAIL_JOB, { orgId, inviteId: id });
}

function composeMail(invite, inviter, { name, timeZone }) {
  const invitation = oneLine(`${inviter.displayName} invited you to ${name}`);
  return {
    to: invite.email,
    // The names stay out of it, since anyone may have chosen them.
    subject: 'You are invited to a team on Team Case',
    text: [
      `${invitation} as ${invite.role === 'admin' ? 'an admin' : 'a user'}. The team keeps its cases, tasks, photos and files in Team Case.`,
      `To accept or decline, open this link and sign in as ${invite.email}:\n${config.publicUrl}/app/invites`,
      `In the phone app, use the server ${config.publicUrl} and the same address.`,
      `The invite expires on ${formatPlainDate(wallClock(timeZone, invite.expiresAt).date)}. If you did not expect it, ignore this message.`,
    ].join('\n\n'),
  };
}

const withInvite = ({ orgId, inviteId }, work) => inOrganisation(orgId, async () => work(await Invite.get(inviteId)));

/** Sends nothing for an invite that was cancelled or answered while its mail waited. The invite shows a mail that did not go. */
export async function sendInviteMail(job) {
  const mail = await withInvite(job, async (invite) => {
    return inviteStatus(invite) === 'pending' && composeMail(invite, await Member.get(invite.invitedBy), await Organisation.get(job.orgId));
  });
  if (!mail) return;
  const failure = await sendMail(mail).catch((error) => error);
  const mailProblem = failure ? (wasRefused(failure) ? 'refused' : 'delayed') : null;
  await withInvite(job, (invite) => {
    if (invite.mailProblem !== mailProblem) announce({ type: 'invite', id: invite.id });
    Invite.update(invite, { mailProblem });
  });
  if (mailProblem === 'delayed') throw failure.cause ?? failure;
}
