// api/test/fixtures holds a backup made by each release (`npm run fixture`). Every later version must open them all.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { signIn } from '../support/people.js';
import { startServerProcess } from '../support/serverProcess.js';
import { newPath, readEverything, teamcase } from './support.js';

const fixtures = path.join(import.meta.dirname, '../fixtures');

/** Leaves out the fields that were added after `expected` was recorded. */
function withFieldsOf(expected, actual) {
  if (Array.isArray(expected) && Array.isArray(actual)) return actual.map((item, index) => withFieldsOf(expected[index], item));
  if (!(expected instanceof Object && actual instanceof Object)) return actual;
  return Object.fromEntries(Object.keys(expected).map((key) => [key, withFieldsOf(expected[key], actual[key])]));
}

for (const version of readdirSync(fixtures)) {
  test(`the data of version ${version} opens`, async (t) => {
    const { testKey, email, madeAt, everything } = JSON.parse(readFileSync(path.join(fixtures, version, 'expected.json')));
    const settings = { MASTER_KEY: testKey, DATA_DIR: newPath() };
    const { status, output } = await teamcase(['restore', path.join(fixtures, version, 'backup')], settings);
    assert.equal(status, 0, `${output}If this version is not released yet and its migrations were edited, run \`npm run fixture\`.`);

    const server = await startServerProcess(settings);
    t.after(() => server.stop());
    // Invites and share links expire.
    await server.moveClock(Date.parse(madeAt) - Date.now());
    assert.deepEqual(withFieldsOf(everything, await readEverything(await signIn(server, email))), everything);
  });
}
