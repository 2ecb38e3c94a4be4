import { eventually } from './eventually.js';

const PRINTED_MAIL = /^Mail to (\S+): (.*)\n([^]*?)\n-- end of mail --$/m;

/** Collects the mail that a server prints. Give its output to `read`, in pieces of any size. */
export function createMailbox() {
  const mails = [];
  let unread = '';
  return {
    mails,
    read(output) {
      unread += output;
      for (let match; (match = PRINTED_MAIL.exec(unread)); unread = unread.slice(match.index + match[0].length)) {
        mails.push({ to: match[1], subject: match[2], text: match[3] });
      }
    },
    /** The newest mail to an address, once there is one. */
    waitForMail: (to, subject = /./, isWanted = () => true) =>
      eventually(() => mails.findLast((mail) => mail.to === to && subject.test(mail.subject) && isWanted(mail)), `mail to ${to}`),
  };
}
