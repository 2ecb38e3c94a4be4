import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { sourcesIn } from '@teamcase/domain/search';
import { loadConfig } from '../../src/config.js';
import { inOrganisation, query } from '../../src/db/scope.js';
import { sql } from '../../src/db/sql.js';
import { Note } from '../../src/models/note.js';
import { indexBacklog } from '../../src/services/search/indexing.js';
import { findMatches } from '../../src/services/search/matching.js';
import { openInstallation } from '../../src/startup/installation.js';
import { newPath, teamcase } from './support.js';

const fixture = path.join(import.meta.dirname, '../fixtures/1.0.0');

test('the cases of 1.0.0 stay findable until they are indexed anew, and are then found in the new ways', async (t) => {
  const { testKey, everything } = JSON.parse(readFileSync(path.join(fixture, 'expected.json')));
  const settings = { MASTER_KEY: testKey, DATA_DIR: newPath() };
  assert.equal((await teamcase(['restore', path.join(fixture, 'backup')], settings)).status, 0);
  // No jobs run, so the test decides when cases are indexed.
  t.after(await openInstallation(loadConfig(settings)));
  const inTeam = (work, options) => inOrganisation(everything.cases[0].orgId, work, options);
  const matchesOf = async (q) => [...(await findMatches(q))].flatMap((bits, at) => (bits ? `${at} ${sourcesIn(bits)}` : []));
  const search = (...searches) => inTeam(() => Promise.all(searches.map(matchesOf)), { readOnly: true });

  const OLD_WAYS = ['valv', 'leak recep', '漏水', 'ПРОТО'];
  const found = [['1 task', '2 case'], ['1 case,note'], ['2 case'], ['2 media']];
  assert.deepEqual(await search(...OLD_WAYS, 'vula'), [...found, []]);

  await inTeam(async () => Note.update(await Note.findOne(), { body: 'Reception has SN4471920385' }));
  assert.deepEqual(await search('key', 'leak 0385'), [[], ['1 case,note']]);

  await indexBacklog();
  assert.deepEqual(await search(...OLD_WAYS), found);
  assert.deepEqual(await search('vula', 'токол', 'c2', 'key'), [['2 case'], ['2 media'], ['2 case'], []]);
  assert.deepEqual(await inTeam(() => query(sql`SELECT FROM search_entries`)), []);
});
