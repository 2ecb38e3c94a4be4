import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { describeApi, OPENAPI_FILE } from '../../scripts/describeApi.js';

test('docs/openapi.json is current', async () => {
  const isCurrent = JSON.stringify(JSON.parse(readFileSync(OPENAPI_FILE))) === JSON.stringify(await describeApi());
  assert.ok(isCurrent, 'The routes have changed. Run `npm run openapi`.');
});
