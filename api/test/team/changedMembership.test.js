// A request starts as the member that its session last was. These are the first requests after that has stopped being true.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTeam } from '../support/people.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

test('a new role counts from the very next request', async () => {
  const { owner, ada } = await createTeam(server, { ada: 'admin' });
  const { id } = await owner.post('/cases', { title: 'Pump' });
  const rename = async () => (await ada.request('PATCH', `/cases/${id}`, { version: 1, title: 'Renamed' })).status;
  await ada.get('/cases');
  await owner.patch(`/members/${ada.id}`, { role: 'user' });
  assert.equal(await rename(), 403);
  assert.equal((await owner.get(`/cases/${id}`)).title, 'Pump');
  await owner.patch(`/members/${ada.id}`, { role: 'admin' });
  assert.equal(await rename(), 200);
  assert.equal((await owner.get(`/cases/${id}/activity`)).filter(({ type }) => type === 'case_updated').length, 1);
});

const ENDINGS = {
  'signing out': [({ ada }) => ada.post('/auth/sign-out'), 'session_ended'],
  removal: [({ owner, ada }) => owner.delete(`/members/${ada.id}`), 'membership_ended'],
};

for (const [name, [end, code]] of Object.entries(ENDINGS)) {
  test(`the first read or write after ${name} shows and stores nothing`, async () => {
    for (const request of [
      ['GET', '/cases'],
      ['POST', '/cases', { title: 'Late' }],
      ['GET', '/cases/csv-url'],
    ]) {
      const team = await createTeam(server, { ada: 'admin' });
      await team.ada.get('/cases');
      await end(team);
      assert.equal((await team.ada.request(...request)).body.error?.code, code);
      assert.deepEqual(await team.owner.get('/cases'), []);
    }
  });
}
