import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { eventually } from '../support/eventually.js';
import { createTeam, send } from '../support/people.js';
import { startServerProcess } from '../support/serverProcess.js';
import { startUpload } from '../support/uploads.js';
import { teamcase } from './support.js';

test('a bad setting stops the start with its name', async () => {
  assert.deepEqual(await teamcase(['serve'], { IN_MEMORY: true, PORT: 'eighty' }), {
    status: 1,
    output: 'PORT must be a whole number from 0 to 65535.\n',
  });
});

test('SIGTERM refuses new requests and finishes the one in flight', async (t) => {
  const server = await startServerProcess({ IN_MEMORY: true });
  t.after(() => server.stop('SIGKILL'));
  const { owner } = await createTeam(server);
  const bytes = Buffer.from('Meter reading: 48,210');
  const item = await startUpload(owner, (await owner.post('/cases', { title: 'Meter' })).id, 'meter.txt', bytes);

  const headers = { ...owner.headers(), 'Content-Length': bytes.length, Expect: '100-continue' };
  const request = http.request(`${server.url}/media/${item.id}/content`, { method: 'PUT', headers });
  await once(request, 'continue');
  request.write(bytes.subarray(0, 5));

  const stopped = server.stop('SIGTERM');
  await eventually(async () => (await send(server, 'GET', '/healthz').catch((error) => error.cause)).code === 'ECONNREFUSED', 'the port to close');
  const [response] = await once(request.end(bytes.subarray(5)), 'response');
  assert.equal((await json(response)).data.state, 'ready');
  assert.equal((await stopped).status, 0);
});
