import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chartOf, daysOf, periodAround } from '@teamcase/domain/overview';
import { fetchSigned } from './handover/pages.js';
import { importFile } from './support/imports.js';
import { createTeam, readAll } from './support/people.js';
import { startTestServer } from './support/testServer.js';
import { unzip } from './support/unzip.js';
import { upload } from './support/uploads.js';

const server = await startTestServer();

const MARCH = 'from=2041-03-01&to=2041-03-31';

const at = (moment) => server.moveClock(Date.parse(moment) - Date.now());

/** A CSV without quoted commas, as records. */
async function exported(person, path) {
  const [headings, ...rows] = (await fetchSigned(person, path)).text
    .trim()
    .split('\r\n')
    .map((line) => line.split(','));
  return rows.map((row) => Object.fromEntries(headings.map((heading, place) => [heading, row[place]])));
}

const titlesOf = (records) => records.map((record) => record.title ?? record.Title ?? record.Task).sort();

test("a month's figures follow the organisation's days across a change of the clocks, and agree with the lists and the exports", async () => {
  // Berlin is at +01:00 until Sunday 31 March 2041, 02:00, and at +02:00 after it.
  at('2041-02-28T23:30+01:00');
  const { owner, ben } = await createTeam(server, { ben: 'user' }, { timeZone: 'Europe/Berlin' });
  const open = (title, fields) => owner.post('/cases', { title, ...fields });
  const change = async (kind, { id }, values) => owner.patch(`/${kind}/${id}`, { version: (await owner.get(`/${kind}/${id}`)).version, ...values });
  const february = await open('February');
  const addTask = (title, dueDate, assigneeMemberId = ben.id) => owner.post(`/cases/${february.id}/tasks`, { title, dueDate, assigneeMemberId });
  const [lastMinute, justLate, undated, inApril] = [
    await addTask('Last minute', '2041-03-31'),
    await addTask('Just late', '2041-03-30'),
    await addTask('Undated', null, null),
    await addTask('In April', '2041-04-02'),
  ];
  await addTask('Forgotten', '2041-03-31');
  await addTask('Due today', '2041-04-01');
  await change('tasks', await addTask('Called off', '2041-03-01'), { status: 'cancelled' });

  at('2041-03-01T00:30+01:00');
  const [quick, slow, reopened, deleted] = [
    await open('Quick'),
    await open('Slow', { ownerMemberId: ben.id }),
    await open('Reopened'),
    await open('Deleted'),
  ];
  at('2041-03-03T00:30+01:00');
  for (const record of [quick, reopened, deleted]) await change('cases', record, { status: 'closed' });
  await change('cases', quick, { status: 'archived' });
  await change('cases', reopened, { status: 'open' });
  await owner.delete(`/cases/${deleted.id}`);
  at('2041-03-10T23:30+01:00');
  await change('cases', february, { status: 'closed' });
  at('2041-03-31T00:30+01:00');
  for (const task of [justLate, undated]) await change('tasks', task, { status: 'done' });
  at('2041-03-31T23:30+02:00');
  await change('tasks', lastMinute, { status: 'done' });
  await change('cases', slow, { status: 'closed' });
  await open('Last');
  at('2041-04-01T00:30+02:00');
  await change('tasks', inApril, { status: 'done' });
  await open('April', { status: 'closed' });

  const { today, total, days, people } = await ben.get(`/overview?${MARCH}`);
  const rounded = ({ medianDaysToClose: median, ...counts }) => ({ ...counts, median: median && Math.round(median * 100) / 100 });
  assert.equal(today, '2041-04-01');
  // Closed after 2 days, after 10, and after 30 days and 22 hours.
  assert.deepEqual(rounded(total), { opened: 4, closed: 3, median: 10, done: 3, doneWithDueDate: 2, doneOnTime: 1, overdue: 1 });
  assert.equal(days.length, 31);
  assert.deepEqual(days.filter(({ opened, closed }) => opened + closed > 0).map(Object.values), [
    ['2041-03-01', 3, 0],
    ['2041-03-03', 0, 1],
    ['2041-03-10', 0, 1],
    ['2041-03-31', 1, 1],
  ]);
  const none = { opened: 0, closed: 0, median: null, done: 0, doneWithDueDate: 0, doneOnTime: 0, overdue: 0 };
  assert.deepEqual(Object.fromEntries(people.map(({ memberId, ...counts }) => [memberId, rounded(counts)])), {
    [owner.id]: { ...none, opened: 3, closed: 2, median: 6 },
    [ben.id]: { opened: 1, closed: 1, median: 30.92, done: 2, doneWithDueDate: 2, doneOnTime: 1, overdue: 1 },
    null: { ...none, done: 1 },
  });

  for (const [list, file, titles] of [
    [`/cases?${MARCH}&archived=true`, `/cases/csv-url?${MARCH}&archived=true`, ['Last', 'Quick', 'Reopened', 'Slow']],
    [`/cases?${MARCH}&archived=true&dated=closed`, `/cases/csv-url?${MARCH}&archived=true&dated=closed`, ['February', 'Quick', 'Slow']],
    [`/tasks/done?${MARCH}&limit=1`, `/tasks/csv-url?${MARCH}&dated=completed`, ['Just late', 'Last minute', 'Undated']],
    [`/tasks/done?${MARCH}&onTime=true`, `/tasks/csv-url?${MARCH}&dated=completed&onTime=true`, ['Last minute']],
    [`/tasks/done?${MARCH}&assignee=none`, `/tasks/csv-url?${MARCH}&dated=completed&assignee=none`, ['Undated']],
    [`/tasks?dueBefore=${today}`, `/tasks/csv-url?dueBefore=${today}`, ['Forgotten']],
  ]) {
    assert.deepEqual([titlesOf(await readAll(ben, list)), titlesOf(await exported(ben, file))], [titles, titles], list);
  }
  const closed = await exported(ben, `/cases/csv-url?${MARCH}&archived=true&dated=closed`);
  assert.deepEqual(
    closed.map((row) => [row['Closed (Europe/Berlin)'], row['Days to close']]),
    [
      ['2041-03-31 23:30', '30.92'],
      ['2041-03-03 00:30', '2'],
      ['2041-03-10 23:30', '10'],
    ]
  );
  const everyTask = await exported(ben, '/tasks/csv-url?finished=true');
  assert.deepEqual(Object.fromEntries(everyTask.map((row) => [row.Task, `${row['Completed (Europe/Berlin)']} ${row['On time']}`.trim()])), {
    'Called off': '',
    'Just late': '2041-03-31 00:30 No',
    'Last minute': '2041-03-31 23:30 Yes',
    Forgotten: '',
    'Due today': '',
    'In April': '2041-04-01 00:30 Yes',
    Undated: '2041-03-31 00:30',
  });
});

test('a range that makes no sense is refused with its cause', async () => {
  const { owner } = await createTeam(server);
  for (const [path, field, cause] of [
    ['/overview?from=2041-03-02&to=2041-03-01', 'to', /cannot be before/],
    ['/overview?from=2030-01-01&to=2041-03-01', 'to', /three years/],
    ['/tasks/xlsx-url?from=2041-03-01', 'to', /first and its last day/],
    [`/tasks/xlsx-url?${MARCH}&onTime=true`, 'onTime', /completion dates/],
  ]) {
    assert.match((await owner.request('GET', path)).body.error.fields[field], cause);
  }
  const { url } = await owner.get('/cases/xlsx-url?from=2041-03-02&to=2041-03-01');
  assert.equal((await fetch(url)).status, 400);
});

test('weeks start on Monday, and a long range is charted by week or month with nothing lost', () => {
  assert.deepEqual(periodAround('week', '2041-03-31'), { from: '2041-03-25', to: '2041-03-31' });
  assert.deepEqual(periodAround('month', '2040-03-31', -1), { from: '2040-02-01', to: '2040-02-29' });
  const chartTo = (to) => chartOf(daysOf({ from: '2041-03-01', to }).map((date) => ({ date, opened: 1, closed: 2 })));
  assert.deepEqual(
    chartTo('2041-04-10').bars.map(({ opened }) => opened),
    [3, 7, 7, 7, 7, 7, 3]
  );
  assert.deepEqual(
    chartTo('2041-10-02').bars.map(({ closed }) => closed),
    [62, 60, 62, 60, 62, 62, 60, 4]
  );
});

test('a spreadsheet has typed cells, in which what was typed stays text', async () => {
  const { owner } = await createTeam(server);
  await owner.post('/cases', { title: '=1+1 <b> & _x0041_', externalRef: '000731', locationText: '12345678901234567890', dueDate: '2041-03-01' });
  const reply = await fetchSigned(owner, '/cases/xlsx-url');
  assert.match(reply.headers.get('Content-Disposition'), /cases-[\d-]+\.xlsx/);
  const sheet = String(unzip(reply.body).get('xl/worksheets/sheet1.xml'));
  const cell = (name) => new RegExp(`<c r="${name}" (.*?)</c>`).exec(sheet)?.[1];
  const text = (content) => `s="1" t="inlineStr"><is><t xml:space="preserve">${content}</t></is>`;
  assert.deepEqual(['B2', 'F2', 'G2', 'H2', 'I2', 'M2'].map(cell), [
    text('&#x3D;1+1 &lt;b&gt; &amp; _x005F_x0041_'),
    text('12345678901234567890'),
    text('000731'),
    's="0"><v>1</v>',
    's="2"><v>51561</v>',
    undefined,
  ]);
});

test('an export imports again with the same values', async () => {
  const newTeam = () => createTeam(server, { ben: 'user' }, { timeZone: 'Asia/Kolkata' });
  const { owner, ben } = await newTeam();
  const description = 'Line one\nsaid "two", then; _x0041_ 漏水';
  await owner.post('/cases', { title: '=1+1', description, externalRef: '000731', locationText: '-5', urgent: true, dueDate: '2041-03-01' });
  await ben.post('/cases', { title: "'Quoted", externalRef: '12345678901234567890', status: 'on_hold' });
  const { id } = await ben.post('/cases', { title: '1-2', locationText: '1E5', status: 'closed' });
  await owner.patch(`/cases/${id}`, { version: 1, status: 'archived' });

  const toTheMinute = (moment) => moment?.slice(0, 16);
  async function casesOf(person) {
    const members = await person.get('/members');
    return (await person.get('/cases?archived=true'))
      .map(({ title, description, locationText, externalRef, status, urgent, nextDueDate, ownerMemberId, createdAt, closedAt }) => [
        ...[title, description, locationText, externalRef, status, urgent, nextDueDate, toTheMinute(createdAt), toTheMinute(closedAt)],
        members.find((member) => member.id === ownerMemberId).displayName,
      ])
      .sort();
  }
  for (const format of ['xlsx', 'csv']) {
    const other = await newTeam();
    await importFile(other.owner, (await fetchSigned(owner, `/cases/${format}-url?archived=true`)).body);
    assert.deepEqual(await casesOf(other.owner), await casesOf(owner), format);
  }
});

test('the owner, and nobody else, downloads the whole organisation with its files', async () => {
  const [{ owner, ada }, other] = [await createTeam(server, { ada: 'admin' }), await createTeam(server)];
  await other.owner.post('/cases', { title: 'Theirs' });
  const [kept, deleted] = [await owner.post('/cases', { title: 'Kept' }), await owner.post('/cases', { title: 'Deleted' })];
  await ada.post(`/cases/${kept.id}/notes`, { body: 'Door code 4711' });
  await upload(ada, kept.id, 'readings.txt', Buffer.from('3.5 bar'));
  await owner.patch(`/cases/${kept.id}`, { version: 1, status: 'archived' });
  await owner.delete(`/cases/${deleted.id}`);

  await assert.rejects(ada.get('/organisation/zip-url'), { status: 403 });
  const { url } = await owner.get('/organisation/zip-url');
  const zip = unzip(Buffer.from(await (await fetch(url)).arrayBuffer()));
  assert.deepEqual(
    [...zip.keys()],
    ['organisation.json', 'cases.xlsx', 'tasks.xlsx', 'cases/C-0001/files/readings.txt', 'cases/C-0001/case.json', 'cases/C-0001/activity.json']
  );
  assert.equal(String(zip.get('cases/C-0001/files/readings.txt')), '3.5 bar');
  assert.equal(JSON.parse(zip.get('cases/C-0001/case.json')).notes[0].body, 'Door code 4711');
  assert.deepEqual(
    JSON.parse(zip.get('organisation.json')).members.map(({ email }) => email),
    [owner.email, ada.email]
  );
  assert.deepEqual(String(unzip(zip.get('cases.xlsx')).get('xl/worksheets/sheet1.xml')).match(/Kept|Deleted|Theirs/g), ['Kept']);

  await owner.patch(`/members/${ada.id}`, { role: 'owner' });
  assert.equal((await fetch(url)).status, 403);
});
