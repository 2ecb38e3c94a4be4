import { INVITE_MAIL_JOB, sendInviteMail } from '../services/team/inviteMail.js';

export default [
  // The pause doubles from about 2 seconds, so the last try comes after more than a day.
  { name: INVITE_MAIL_JOB, run: sendInviteMail, options: { retryLimit: 16, retryDelay: 2 } },
];
