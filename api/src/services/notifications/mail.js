// A closed app cannot be woken, so work and mentions that stay unread go out by mail. Mail leaves the sealed store: it holds names,
// references and links, and nothing that was typed into a case.
import { formatRefCode } from '@teamcase/domain/cases';
import { Refusal } from '@teamcase/domain/errors';
import { memberErrors } from '@teamcase/domain/members';
import { MAIL_AFTER_MINUTES, NOTIFICATION_KINDS } from '@teamcase/domain/notifications';
import { config } from '../../config.js';
import { enqueue } from '../../db/jobQueue.js';
import { inOrganisation, now } from '../../db/scope.js';
import { oneLine, sendMail, wasRefused } from '../../gateways/mail.js';
import { Member } from '../../models/member.js';
import { claimUnmailed, locateUnmailed, Notification } from '../../models/notification.js';
import { readPrefs } from '../../models/notificationPrefs.js';
import { Organisation } from '../../models/organisation.js';
import { allowMail } from '../common/allowances.js';
import { stillNews } from './subjects.js';

export const INBOX_MAIL_JOB = 'send-inbox-mail';

const MOST_LISTED = 20;

/** Those of a member's notifications `ids` that a mail should still tell of, oldest first. */
async function stillToTell(memberId, ids) {
  const [member, prefs, found] = await Promise.all([Member.get(memberId), readPrefs(memberId), Notification.findEach(ids)]);
  if (!member.active || !prefs.mail) return [];
  const unread = [...found.values()].filter(({ readAt }) => !readAt).sort((a, b) => a.createdAt - b.createdAt);
  return stillNews(unread);
}

async function queueMail({ orgId, memberId }, dueUntil) {
  const due = await claimUnmailed(memberId, dueUntil);
  if ((await stillToTell(memberId, due)).length === 0) return;
  // What came since goes along, so that a morning's dispatch is one mail.
  const ids = [...due, ...(await claimUnmailed(memberId, now()))];
  // Half of the organisation's mail is kept for its invites.
  await allowMail({ name: `inbox of ${orgId}`, limit: Math.ceil(config.organisationMailsPerDay / 2), refusal: memberErrors.tooManyMails });
  await enqueue(INBOX_MAIL_JOB, { orgId, memberId, ids });
}

export async function queueInboxMails() {
  const dueUntil = new Date(Date.now() - MAIL_AFTER_MINUTES * 60_000);
  for (const waiting of await locateUnmailed(dueUntil)) {
    await inOrganisation(waiting.orgId, () => queueMail(waiting, dueUntil)).catch((error) => {
      // Past the day's allowance the claim is rolled back, so the mail waits for a run that has room.
      if (!(error instanceof Refusal)) throw error;
    });
  }
}

function pathOf({ caseId, task, noteId }) {
  if (!caseId) return 'inbox';
  return `cases/${caseId}${task ? `/tasks/${task.id}` : ''}${noteId ? `?noteId=${noteId}` : ''}`;
}

function describe(row) {
  const sentence = oneLine(NOTIFICATION_KINDS[row.type].mailed(row));
  return `${row.caseRecord ? `${formatRefCode(row.caseRecord.refNumber)}: ` : ''}${sentence}\n${config.publicUrl}/app/${pathOf(row)}`;
}

async function composeMail({ orgId, memberId, ids }) {
  const rows = await stillToTell(memberId, ids);
  if (rows.length === 0) return null;
  const [{ email }, { name }] = await Promise.all([Member.get(memberId), Organisation.get(orgId)]);
  const paragraphs = [
    oneLine(`This is waiting for you in ${name}:`),
    ...rows.slice(0, MOST_LISTED).map(describe),
    rows.length > MOST_LISTED && `And ${rows.length - MOST_LISTED} more, in your inbox:\n${config.publicUrl}/app/inbox`,
    `To stop these mails, go to Settings in Team Case:\n${config.publicUrl}/app/settings`,
  ];
  return { to: email, subject: 'Something is waiting for you in Team Case', text: paragraphs.filter(Boolean).join('\n\n') };
}

/** Each try looks again, and leaves out what was read or deleted while the mail server was down. */
export async function sendInboxMail(job) {
  const mail = await inOrganisation(job.orgId, () => composeMail(job));
  if (!mail) return;
  await sendMail(mail).catch((failure) => {
    if (!wasRefused(failure)) throw failure.cause ?? failure;
  });
}
