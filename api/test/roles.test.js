// Every role against every action. The table is written out here, not derived from the rules that it checks.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { STARTER_TEMPLATES } from '@teamcase/domain/starterTemplates';
import { addMember, createTeam, newEmail } from './support/people.js';
import { startTestServer } from './support/testServer.js';
import { upload } from './support/uploads.js';

const server = await startTestServer();
const team = await createTeam(server, { admin: 'admin', caseOwner: 'user', assignee: 'user', author: 'user', bystander: 'user' });
const { owner, caseOwner, assignee, author } = team;
const template = await owner.post('/templates', { name: 'Check', sections: [{ title: 'All', items: [{ label: 'Safe', type: 'text' }] }] });

// `assignee` has an open task in the case. `author` made the task, note and file in question, and their own task is now cancelled.
const EVERYONE = Object.keys(team);
const ADMINS = ['owner', 'admin'];
const CASE_OWNERS = [...ADMINS, 'caseOwner'];
const EDITORS = [...CASE_OWNERS, 'assignee'];
const AUTHORS = [...ADMINS, 'author'];

async function newCase() {
  const { id } = await caseOwner.post('/cases', { title: 'Leak' });
  const path = `/cases/${id}`;
  const authorsOwn = await caseOwner.post(`${path}/tasks`, { title: 'Was theirs', assigneeMemberId: author.id });
  const task = await author.post(`${path}/tasks`, { title: 'Fix', assigneeMemberId: assignee.id });
  await caseOwner.patch(`/tasks/${authorsOwn.id}`, { version: 1, status: 'cancelled' });
  const pathOf = (kind) => (record) => `/${kind}/${record.id}`;
  return {
    path,
    task: `/tasks/${task.id}`,
    note: () => author.post(`${path}/notes`, { body: 'Mine' }).then(pathOf('notes')),
    file: () => upload(author, id, 'a.txt', Buffer.from('Text')).then(pathOf('media')),
    folder: () => owner.post(`${path}/folders`, { name: 'Before' }).then(pathOf('folders')),
    link: () => owner.post(`${path}/share-links`, { lifetime: '1h', includeMedia: false }).then(pathOf('share-links')),
    item: () => owner.post(`${path}/checklist`, { templateId: template.id }).then(({ sections }) => `/checklist-items/${sections[0].items[0].id}`),
  };
}

const version = 1;
const after = (step, request) => step.then(() => request);
const newTemplate = async () => `/templates/${(await owner.post('/templates', { ...STARTER_TEMPLATES.project, name: randomUUID() })).id}`;
const newInvite = async (role) => `/invites/${(await owner.post('/invites', { email: newEmail(), role })).id}`;
const newMember = async (role) => `/members/${(await addMember(server, owner, 'Newcomer', role)).id}`;

const TABLE = [
  ['view a case', EVERYONE, (c) => ['GET', c.path]],
  ['view its activity', EVERYONE, (c) => ['GET', `${c.path}/activity`]],
  ['view the team', EVERYONE, () => ['GET', '/members']],
  ['download a file', EVERYONE, async (c) => ['GET', `${await c.file()}/download-url`]],
  ['create a case', EVERYONE, () => ['POST', '/cases', { title: 'New' }]],
  ['upload', EVERYONE, (c) => ['POST', `${c.path}/media`, { fileName: 'b.txt', mimeType: 'text/plain', sizeBytes: 4 }]],
  ['add a note', EVERYONE, (c) => ['POST', `${c.path}/notes`, { body: 'Seen' }]],
  ['edit a case', EDITORS, (c) => ['PATCH', c.path, { version, title: 'Edited' }]],
  ['change its status', EDITORS, (c) => ['PATCH', c.path, { version, status: 'closed' }]],
  ['add a task', EDITORS, (c) => ['POST', `${c.path}/tasks`, { title: 'More' }]],
  ['reorder tasks', EDITORS, (c) => ['POST', `${c.task}/move`, { afterTaskId: null }]],
  ['add a checklist', EDITORS, (c) => ['POST', `${c.path}/checklist`, { templateId: template.id }]],
  ['answer the checklist', EDITORS, async (c) => ['PATCH', await c.item(), { version, value: 'Yes' }]],
  ['add a folder', EDITORS, (c) => ['POST', `${c.path}/folders`, { name: 'After' }]],
  ['delete a folder', EDITORS, async (c) => ['DELETE', await c.folder()]],
  ["change a case's owner", CASE_OWNERS, (c) => ['PATCH', c.path, { version, ownerMemberId: assignee.id }]],
  ['archive a case', CASE_OWNERS, (c) => ['PATCH', c.path, { version, status: 'archived' }]],
  ['create a share link', CASE_OWNERS, (c) => ['POST', `${c.path}/share-links`, { lifetime: '24h', includeMedia: true }]],
  ['revoke a share link', CASE_OWNERS, async (c) => ['DELETE', await c.link()]],
  ['show a note on shared pages', CASE_OWNERS, async (c) => ['PATCH', await c.note(), { version, shared: true }]],
  ['show the checklist on shared pages', CASE_OWNERS, (c) => after(c.item(), ['PATCH', `${c.path}/checklist`, { shared: true }])],
  ['restore a case', ADMINS, (c) => after(owner.patch(c.path, { version, status: 'archived' }), ['POST', `${c.path}/restore`])],
  ['delete a case', ADMINS, (c) => ['DELETE', c.path]],
  ['create a template', ADMINS, () => ['POST', '/templates', { name: randomUUID() }]],
  ['edit a template', ADMINS, async () => ['PATCH', await newTemplate(), { version, description: 'Edited' }]],
  ['delete a template', ADMINS, async () => ['DELETE', await newTemplate()]],
  ['edit a task', [...EDITORS, 'author'], (c) => ['PATCH', c.task, { version, status: 'done' }]],
  ['delete a task that is to do', AUTHORS, (c) => ['DELETE', c.task]],
  ['delete a task that has started', ADMINS, (c) => after(owner.patch(c.task, { version, status: 'in_progress' }), ['DELETE', c.task])],
  ['edit an upload', AUTHORS, async (c) => ['PATCH', await c.file(), { caption: 'Edited' }]],
  ['delete an upload', AUTHORS, async (c) => ['DELETE', await c.file()]],
  ['edit a note', AUTHORS, async (c) => ['PATCH', await c.note(), { version, body: 'Edited' }]],
  ['delete a note', AUTHORS, async (c) => ['DELETE', await c.note()]],
  ['invite a user', ADMINS, () => ['POST', '/invites', { email: newEmail(), role: 'user' }]],
  ["resend a user's invite", ADMINS, async () => ['POST', `${await newInvite('user')}/resend`]],
  ["cancel a user's invite", ADMINS, async () => ['DELETE', await newInvite('user')]],
  ['remove a user', ADMINS, async () => ['DELETE', await newMember('user')]],
  ['invite an admin', ['owner'], () => ['POST', '/invites', { email: newEmail(), role: 'admin' }]],
  ["cancel an admin's invite", ['owner'], async () => ['DELETE', await newInvite('admin')]],
  ['promote a user', ['owner'], async () => ['PATCH', await newMember('user'), { role: 'admin' }]],
  ['demote an admin', ['owner'], async () => ['PATCH', await newMember('admin'), { role: 'user' }]],
  ['remove an admin', ['owner'], async () => ['DELETE', await newMember('admin')]],
  ['rename the organisation', ['owner'], () => ['PATCH', '/organisation', { name: 'Renamed' }]],
  ['transfer ownership', ['owner'], async () => ['PATCH', await newMember('admin'), { role: 'owner' }]],
];

for (const [action, allowed, prepare] of TABLE) {
  test(`who may ${action}`, async () => {
    // Refusals change nothing, so they share one request; that the first allowed person then succeeds with it shows as much.
    let request = await prepare(await newCase());
    for (const name of EVERYONE.filter((one) => !allowed.includes(one))) assert.equal((await team[name].request(...request)).status, 403, name);
    for (const name of allowed) {
      request ??= await prepare(await newCase());
      const { body } = await team[name].request(...request);
      assert.ok(body.ok, `${name}: ${body.error?.message}`);
      request = undefined;
    }
  });
}
