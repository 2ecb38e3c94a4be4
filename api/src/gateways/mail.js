import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import nodemailer from 'nodemailer';
import { config } from '../config.js';

const OUTBOX_LIFETIME_MS = 3600_000;

const outboxFolder = () => path.join(config.dataDir, 'outbox');

async function putInOutbox(mail) {
  if (!config.inMemory) {
    const { message } = await nodemailer.createTransport({ streamTransport: true, buffer: true }).sendMail(mail);
    await fs.mkdir(outboxFolder(), { recursive: true, mode: 0o700 });
    await fs.writeFile(path.join(outboxFolder(), `${Date.now()}-${randomUUID()}.eml`), message);
  }
  console.log(`Mail to ${mail.to}: ${mail.subject}\n${mail.text}\n-- end of mail --`);
}

/** Sends `{ to, subject, text }` through SMTP_URL, or without one to the trial outbox. Never call it inside a transaction. */
export async function sendMail(content) {
  const mail = { ...content, from: config.mailFrom };
  await (config.smtpUrl ? nodemailer.createTransport(config.smtpUrl).sendMail(mail) : putInOutbox(mail));
}

export async function emptyOldOutboxMail() {
  if (config.inMemory) return;
  for (const name of await fs.readdir(outboxFolder()).catch(() => [])) {
    if (Date.now() - parseInt(name, 10) > OUTBOX_LIFETIME_MS) await fs.rm(path.join(outboxFolder(), name), { force: true });
  }
}
