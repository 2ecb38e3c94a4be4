import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadConfig } from '../src/config.js';

test('with no settings, the server stays on this machine and keeps its key outside the data', () => {
  const { port, host, trustProxy, rateLimitPerMinute, dataDir, masterKeyFile } = loadConfig({ PORT: '' });
  assert.deepEqual([port, host, trustProxy, rateLimitPerMinute], [3000, '127.0.0.1', 0, 3000]);
  assert.ok(!masterKeyFile.startsWith(dataDir));
});

test('a PostgreSQL set-up never makes up a key', () => {
  assert.equal(loadConfig({ DATABASE_URL: 'postgres://localhost/teamcase' }).createMasterKey, false);
});

const MAIL = { SMTP_URL: 'smtp://mail.example.com', MAIL_FROM: 'cases@example.com' };
const PUBLIC = { ...MAIL, PUBLIC_URL: 'https://cases.example.com' };

test('sign-up is open only on this machine, or with bounds where the operator says so', () => {
  const signUpWith = (variables) => loadConfig(variables).signUp;
  assert.deepEqual([{}, MAIL, PUBLIC, { ...MAIL, HOST: '0.0.0.0' }].map(signUpWith), ['open', 'open', 'invited', 'invited']);
  assert.deepEqual(signUpWith({ SIGN_UP: ' Ada@Example.com, @Example.org' }), ['ada@example.com', '@example.org']);
  const { organisationStorageMb, organisationMailsPerDay } = loadConfig({ ...PUBLIC, SIGN_UP: 'Open' });
  assert.deepEqual([organisationStorageMb, organisationMailsPerDay], [1024, 100]);
  assert.equal(loadConfig(PUBLIC).organisationStorageMb, Infinity);
});

test('mail to another machine needs TLS, unless the operator turns that off', () => {
  const needsTls = (variables) => loadConfig({ ...MAIL, ...variables }).smtpRequireTls;
  assert.deepEqual([{}, { SMTP_URL: 'smtp://LocalHost:25' }, { SMTP_REQUIRE_TLS: 'false' }].map(needsTls), [true, false, false]);
});

for (const [variables, message] of [
  [{ PORT: 'eighty' }, /^PORT must be a whole number/],
  [{ PUBLIC_URL: 'cases.example.com' }, /^PUBLIC_URL must be an address/],
  [{ PUBLIC_URL: 'http://localhost/cases' }, /^PUBLIC_URL must have no path/],
  [{ PUBLIC_URL: 'https://cases.example.com' }, /^SMTP_URL is required/],
  [{ SMTP_URL: 'smtp://localhost' }, /^MAIL_FROM is required/],
  [{ DATABASE_URL: 'mysql://localhost' }, /^DATABASE_URL must be/],
  [{ S3_BUCKET: 'files', S3_ACCESS_KEY_ID: 'id' }, /^S3_SECRET_ACCESS_KEY is required/],
  [{ SIGN_UP: 'closed' }, /^SIGN_UP must be open, invited, or a list/],
  [{ TRUST_PROXY: 'yes' }, /^TRUST_PROXY must be/],
  [{ DATA_DIR: 'here', MASTER_KEY_FILE: 'here/master.key' }, /^MASTER_KEY_FILE must be outside DATA_DIR/],
]) {
  test(`${JSON.stringify(variables)} is refused by name`, () => assert.throws(() => loadConfig(variables), { message }));
}
