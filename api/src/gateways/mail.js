import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { defineErrors, invalidField } from '@teamcase/domain/errors';
import nodemailer from 'nodemailer';
import { config } from '../config.js';

const OUTBOX_LIFETIME_MS = 3600_000;
// nodemailer would wait for minutes, and the app gives up on a sign-in after 15 seconds. SMTP_URL's query can override these.
const PATIENCE = { dnsTimeout: 3000, connectionTimeout: 5000, greetingTimeout: 8000, socketTimeout: 10_000 };

const mailErrors = defineErrors({
  mailUnavailable: [503, 'The server cannot send e-mail right now. Try again in a few minutes, or tell whoever runs it.'],
});

const outboxFolder = () => path.join(config.dataDir, 'outbox');

async function putInOutbox(mail) {
  if (!config.inMemory) {
    const { message } = await nodemailer.createTransport({ streamTransport: true, buffer: true }).sendMail(mail);
    await fs.mkdir(outboxFolder(), { recursive: true, mode: 0o700 });
    await fs.writeFile(path.join(outboxFolder(), `${Date.now()}-${randomUUID()}.eml`), message);
  }
  console.log(`Mail to ${mail.to}: ${mail.subject}\n${mail.text}\n-- end of mail --`);
}

/** A name with line breaks could otherwise pass for paragraphs of ours. */
export const oneLine = (text) => text.replace(/[\s\p{Cc}]+/gu, ' ');

/** Whether the mail server turned this very mail down for good, so that trying again would not help. */
export const wasRefused = ({ cause }) => ['RCPT TO', 'DATA'].includes(cause?.command) && cause.responseCode >= 500;

function explain(cause) {
  // 5.1.x blames the address. Other refusals, such as a denied relay, are the operator's to fix.
  if (cause.command === 'RCPT TO' && /^5\d\d[ -]5\.1\.[0-3]\b/.test(cause.response)) {
    return invalidField('email', 'The mail server does not know this address. Check its spelling.');
  }
  if (cause.code === 'ETLS') console.error('The mail server at SMTP_URL did not set up TLS. See SMTP_REQUIRE_TLS in docs/operations.md.');
  return mailErrors.mailUnavailable();
}

async function sendBySmtp(mail) {
  try {
    await nodemailer.createTransport({ ...PATIENCE, ...(config.smtpRequireTls && { requireTLS: true }), url: config.smtpUrl }).sendMail(mail);
  } catch (cause) {
    throw Object.assign(explain(cause), { cause });
  }
}

/**
 * Sends `{ to, subject, text }` through SMTP_URL, or without one to the trial outbox. Never call it inside a transaction. Mail that an
 * organisation causes is first counted with `allowMail`.
 */
export async function sendMail(content) {
  const mail = { ...content, from: config.mailFrom };
  await (config.smtpUrl ? sendBySmtp(mail) : putInOutbox(mail));
}

export async function emptyOldOutboxMail() {
  if (config.inMemory) return;
  for (const name of await fs.readdir(outboxFolder()).catch(() => [])) {
    if (Date.now() - parseInt(name, 10) > OUTBOX_LIFETIME_MS) await fs.rm(path.join(outboxFolder(), name), { force: true });
  }
}
