import path from 'node:path';
import { email } from '@teamcase/domain/fields';
import envPaths from 'env-paths';
import * as z from 'zod';

/** A problem that the operator must fix. It is shown without a stack trace. */
export class SetupError extends Error {}

const wholeNumber = (min, max) => {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
};
const onOff = z.stringbool('must be true or false');
const address = (protocol, example) => z.url({ protocol, error: `must be an address such as ${example}` });
const isOrigin = (value) => !URL.canParse(value) || new URL(value).href === `${new URL(value).origin}/`;

// A domain is read as the end of an address, so that both are spelt as sign-in spells them.
const readFounder = (entry) => (entry.startsWith('@') ? email.safeParse(`x${entry}`).data?.slice(1) : email.safeParse(entry).data);
const signUp = z
  .string()
  .trim()
  .toLowerCase()
  .transform((value) => (['open', 'invited'].includes(value) ? value : (value.match(/[^\s,;]+/g) ?? ['']).map(readFounder)))
  .refine((value) => !value.includes(undefined), 'must be open, invited, or a list such as ada@example.com,@example.org');

// What one organisation gets where anyone can found one.
const OPEN_SERVER = { storageMb: 1024, mailsPerDay: 100 };

const settings = z.object({
  PORT: wholeNumber(0, 65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: address(/^https?$/, 'https://cases.example.com')
    .refine(isOrigin, 'must have no path, query or password')
    .optional(),
  DATA_DIR: z.string().default('data'),
  IN_MEMORY: onOff.default(false),
  START_WITHOUT_FILES: onOff.default(false),
  BACKUP_DIR: z.string().optional(),
  BACKUPS_TO_KEEP: wholeNumber(1, 3650).default(14),
  MASTER_KEY: z.string().optional(),
  MASTER_KEY_FILE: z.string().optional(),
  CREATE_MASTER_KEY: onOff.default(true),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user:password@host/database')
    .optional(),
  DATABASE_POOL_SIZE: wholeNumber(1, 200).default(10),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: address(/^https?$/, 'https://files.example.com').optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
  SMTP_REQUIRE_TLS: onOff.optional(),
  SIGN_UP: signUp.optional(),
  ORGANISATIONS_PER_PERSON: wholeNumber(1, 1000).default(10),
  ORGANISATION_STORAGE_MB: wholeNumber(1, 1e9).optional(),
  ORGANISATION_MAILS_PER_DAY: wholeNumber(1, 1e9).optional(),
  TRUST_PROXY: z.preprocess((value) => (['off', 'false'].includes(value) ? 0 : value), wholeNumber(0, 10)).default(0),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1e9).default(3000),
  LOG_REQUESTS: onOff.default(false),
});

const isThisMachine = (host) => /^(localhost|127(\.\d+){3}|::1|\[::1\])$/i.test(host);
const isLoopback = (url) => isThisMachine(new URL(url).hostname);
// Without a mail server, only someone who can read this machine's outbox can sign in.
const othersCanSignIn = (env) => Boolean(env.SMTP_URL) && !(isThisMachine(env.HOST) && (!env.PUBLIC_URL || isLoopback(env.PUBLIC_URL)));
export const isInside = (folder, file) => `${file}${path.sep}`.startsWith(`${folder}${path.sep}`);

function* conflicts(env, { dataDir, masterKeyFile, backupDir }) {
  const missing = (names, reason) => names.filter((name) => !env[name]).map((name) => `${name} is required ${reason}.`);
  if (env.PUBLIC_URL && !isLoopback(env.PUBLIC_URL)) yield* missing(['SMTP_URL'], 'when PUBLIC_URL is not on this machine');
  if (env.SMTP_URL) yield* missing(['MAIL_FROM'], 'with SMTP_URL');
  const s3Names = ['S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];
  if (env.S3_ENDPOINT || s3Names.some((name) => env[name])) yield* missing(s3Names, 'to use an S3 store');
  if (env.MASTER_KEY && env.MASTER_KEY_FILE) yield 'Set MASTER_KEY or MASTER_KEY_FILE, not both.';
  if (env.IN_MEMORY && (env.DATABASE_URL || env.S3_BUCKET)) yield 'IN_MEMORY cannot be combined with DATABASE_URL or S3_BUCKET.';
  if (env.IN_MEMORY && backupDir) yield 'IN_MEMORY cannot be combined with BACKUP_DIR.';
  if (backupDir && isInside(dataDir, backupDir)) yield 'BACKUP_DIR must be outside DATA_DIR, and best on another disk.';
  if (backupDir && !env.MASTER_KEY && isInside(backupDir, masterKeyFile)) yield 'MASTER_KEY_FILE must be outside BACKUP_DIR.';
  if (!env.MASTER_KEY && isInside(dataDir, masterKeyFile))
    yield 'MASTER_KEY_FILE must be outside DATA_DIR: a copy of the data must not hold its key.';
}

/** Reads the settings from environment variables. An empty variable counts as unset. */
export function loadConfig(variables = process.env) {
  const result = settings.safeParse(Object.fromEntries(Object.entries(variables).filter(([, value]) => value !== '')));
  if (!result.success) throw new SetupError(result.error.issues.map((issue) => `${issue.path[0]} ${issue.message}.`).join('\n'));
  const env = result.data;
  const bounds = env.SIGN_UP === 'open' ? OPEN_SERVER : { storageMb: Infinity, mailsPerDay: Infinity };
  const loaded = {
    port: env.PORT,
    host: env.HOST,
    publicUrl: env.PUBLIC_URL && new URL(env.PUBLIC_URL).origin,
    dataDir: path.resolve(env.DATA_DIR),
    inMemory: env.IN_MEMORY,
    startWithoutFiles: env.START_WITHOUT_FILES,
    backupDir: env.BACKUP_DIR && path.resolve(env.BACKUP_DIR),
    backupsToKeep: env.BACKUPS_TO_KEEP,
    masterKey: env.MASTER_KEY,
    masterKeyFile: path.resolve(env.MASTER_KEY_FILE ?? path.join(envPaths('teamcase', { suffix: '' }).config, 'master.key')),
    createMasterKey: env.CREATE_MASTER_KEY && !env.DATABASE_URL,
    databaseUrl: env.DATABASE_URL,
    databasePoolSize: env.DATABASE_POOL_SIZE,
    s3: env.S3_BUCKET
      ? {
          bucket: env.S3_BUCKET,
          endpoint: env.S3_ENDPOINT,
          region: env.S3_REGION,
          accessKeyId: env.S3_ACCESS_KEY_ID,
          secretAccessKey: env.S3_SECRET_ACCESS_KEY,
        }
      : null,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? 'Team Case <teamcase@localhost>',
    smtpRequireTls: env.SMTP_REQUIRE_TLS ?? (Boolean(env.SMTP_URL) && !isLoopback(env.SMTP_URL)),
    signUp: env.SIGN_UP ?? (othersCanSignIn(env) ? 'invited' : 'open'),
    organisationsPerPerson: env.ORGANISATIONS_PER_PERSON,
    organisationStorageMb: env.ORGANISATION_STORAGE_MB ?? bounds.storageMb,
    organisationMailsPerDay: env.ORGANISATION_MAILS_PER_DAY ?? bounds.mailsPerDay,
    trustProxy: env.TRUST_PROXY,
    rateLimitPerMinute: env.RATE_LIMIT_PER_MINUTE,
    logRequests: env.LOG_REQUESTS,
  };
  const problems = [...conflicts(env, loaded)];
  if (problems.length > 0) throw new SetupError(problems.join('\n'));
  return loaded;
}

/** The settings of this process's one server, filled in when it opens its installation. */
export const config = {};
