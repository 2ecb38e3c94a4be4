// Writes api/test/fixtures/VERSION: a backup of a small sample organisation, and what the API showed of it. Run it for each release.
import assert from 'node:assert/strict';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { fillOrganisation, newKey, newPath, readEverything, teamcase } from '../api/test/operations/support.js';
import { startServerProcess } from '../api/test/support/serverProcess.js';

const folder = `api/test/fixtures/${JSON.parse(readFileSync('package.json')).version}`;
const settings = { MASTER_KEY: newKey(), DATA_DIR: newPath() };

const server = await startServerProcess(settings);
const { owner } = await fillOrganisation(server);
const everything = await readEverything(owner);
await server.stop();

rmSync(folder, { recursive: true, force: true });
const { status, output } = await teamcase(['backup', `${folder}/backup`], settings);
assert.equal(status, 0, output);
const expected = { testKey: settings.MASTER_KEY, email: owner.email, madeAt: new Date(), everything };
writeFileSync(`${folder}/expected.json`, `${JSON.stringify(expected)}\n`);
console.log(`Wrote ${folder}.`);
