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

for (const [variables, message] of [
  [{ PORT: 'eighty' }, /^PORT must be a whole number/],
  [{ PUBLIC_URL: 'cases.example.com' }, /^PUBLIC_URL must be an address/],
  [{ PUBLIC_URL: 'http://localhost/cases' }, /^PUBLIC_URL must have no path/],
  [{ PUBLIC_URL: 'https://cases.example.com' }, /^SMTP_URL is required/],
  [{ SMTP_URL: 'smtp://localhost' }, /^MAIL_FROM is required/],
  [{ DATABASE_URL: 'mysql://localhost' }, /^DATABASE_URL must be/],
  [{ S3_BUCKET: 'files', S3_ACCESS_KEY_ID: 'id' }, /^S3_SECRET_ACCESS_KEY is required/],
  [{ TRUST_PROXY: 'yes' }, /^TRUST_PROXY must be/],
  [{ DATA_DIR: 'here', MASTER_KEY_FILE: 'here/master.key' }, /^MASTER_KEY_FILE must be outside DATA_DIR/],
]) {
  test(`${JSON.stringify(variables)} is refused by name`, () => assert.throws(() => loadConfig(variables), { message }));
}
