import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import * as XLSX from '@e965/xlsx';
import { IMPORT_LIMITS } from '@teamcase/domain/imports';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { inOrganisation } from '../src/db/scope.js';
import { ImportPart } from '../src/models/import.js';
import { eventually } from './support/eventually.js';
import { importFile, settled, uploadSheet } from './support/imports.js';
import { createTeam, readAll, send } from './support/people.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const newTeam = () => createTeam(server, { ben: 'user' }, { timeZone: 'Europe/Berlin' });
const { owner: reader } = await newTeam();

const allCases = async (person) => (await readAll(person, '/cases?sort=created&archived=true')).reverse();
const pick = (record, names) => names.map((name) => record[name]);
const partsOf = (person, { id }) => inOrganisation(person.member.orgId, () => ImportPart.findAll({ where: { importId: id } }));
const firstRows = async (content) => (await uploadSheet(reader, content)).preview.firstRows.map(({ number: _number, ...values }) => values);

function workbook(sheets, options) {
  const book = { ...XLSX.utils.book_new(), ...options };
  for (const [name, rows] of Object.entries(sheets)) XLSX.utils.book_append_sheet(book, XLSX.utils.aoa_to_sheet(rows), name);
  return XLSX.write(book, { type: 'buffer' });
}

const JOBS = `Job,Site,Ref,Status,Assigned to,Priority,Raised,Closed,Due,Cost
Fan,"Mill Lane, 4",000731,Billed,Nobody Known,low,25/03/2020,02/04/2020 16:30,30/03/2020,12.50
Leak,Dock,,WIP,ben,High,24/03/2020,,01/05/2090,
,Dock,0042,open,,,26/03/2020,,,
Door,,,open,,,31/02/2020,,,`;

test('rows become cases with their own dates, in silence, and the rest can be downloaded', async () => {
  const { owner, ben } = await newTeam();
  const draft = await uploadSheet(owner, JOBS);
  assert.deepEqual(Object.values(draft.mapping).sort(), draft.columns.filter((heading) => heading !== 'Cost').sort());
  assert.deepEqual(
    draft.preview.unknownValues.map(({ value }) => value),
    ['Billed', 'Nobody Known']
  );

  const choices = { extraColumns: ['Cost'], matches: { status: { billed: 'closed' } } };
  await Promise.all([1, 2].map(() => owner.post(`/imports/${draft.id}/run`, choices)));
  const done = await settled(owner, draft);
  assert.deepEqual(pick(done, ['state', 'createdCount', 'repeatedCount', 'leftOutCount']), ['done', 2, 0, 2]);

  const [leak, fan] = await allCases(ben);
  const shown = ['refCode', 'status', 'urgent', 'ownerMemberId', 'createdAt', 'closedAt', 'nextDueDate'];
  assert.deepEqual(pick(leak, shown), ['C-0001', 'in_progress', true, ben.id, '2020-03-24T11:00:00.000Z', null, '2090-05-01']);
  assert.deepEqual(pick(fan, shown), ['C-0002', 'closed', false, owner.id, '2020-03-25T11:00:00.000Z', '2020-04-02T14:30:00.000Z', null]);
  assert.deepEqual(pick(fan, ['locationText', 'externalRef', 'description']), ['Mill Lane, 4', '000731', 'Assigned to: Nobody Known\nCost: 12.50']);
  assert.deepEqual(pick((await ben.get(`/cases/${fan.id}/tasks`))[0], ['status', 'completedAt']), ['done', fan.closedAt]);
  assert.deepEqual(pick((await ben.get('/tasks'))[0], ['title', 'dueDate']), ['Leak', '2090-05-01']);
  assert.deepEqual(pick((await ben.get('/cases/counts')).counts, ['open', 'in_progress', 'closed']), [0, 1, 1]);
  assert.equal((await ben.get('/cases?q=mill'))[0].id, fan.id);
  assert.deepEqual(await ben.get('/inbox'), []);
  assert.equal((await ben.post('/cases', { title: 'Next' })).refCode, 'C-0003');

  assert.deepEqual(new Set((await partsOf(owner, done)).map(({ kind }) => kind)), new Set(['left_out']));
  const { body } = await send(server, 'GET', (await owner.get(`/imports/${done.id}/left-out-url`)).url);
  const rows = XLSX.utils.sheet_to_json(XLSX.read(body).Sheets['Left out']);
  assert.deepEqual(
    rows.map((row) => pick(row, ['Row in the original file', 'Why it was left out', 'Ref'])),
    [
      ['4', 'Title is required.', '0042'],
      ['5', 'Created: “31/02/2020” is not a date.', ''],
    ]
  );

  for (const path of ['', `/${done.id}`, `/${done.id}/left-out-url`]) await assert.rejects(ben.get(`/imports${path}`), { status: 403 });
  for (const action of ['preview', 'run', 'undo']) await assert.rejects(ben.post(`/imports/${done.id}/${action}`, {}), { status: 403 });
  await assert.rejects(uploadSheet(ben, JOBS), { status: 403 });
});

test('a file that is run again adds only what is new, and an import can be undone and repeated', async () => {
  const { owner } = await newTeam();
  const first = await importFile(owner, `Title,Date,Cost\n${'Oil,2020-03-25,1.50\n'.repeat(130)}`);
  const savedAgain = await importFile(owner, `Date;Title;Cost\n${'25.03.2020;Oil;1,5\n'.repeat(131)}`);
  assert.deepEqual([first.createdCount, savedAgain.createdCount, savedAgain.repeatedCount], [130, 1, 130]);
  assert.deepEqual(await partsOf(owner, first), []);

  await owner.delete(`/cases/${(await allCases(owner))[0].id}`);
  await owner.post(`/imports/${first.id}/undo`);
  assert.deepEqual(pick(await settled(owner, first), ['state', 'undoneCount']), ['undone', 129]);
  assert.deepEqual([(await owner.get('/cases/counts')).counts.open, (await readAll(owner, '/trash')).length], [1, 130]);
  assert.equal((await importFile(owner, 'Title,Date,Cost\nOil,2020-03-25,1.50')).createdCount, 1);
});

test('a file that is run again with another date order adds nothing', async () => {
  const { owner } = await newTeam();
  const added = async (dates, dateOrder) => (await importFile(owner, ['Title,Created', ...dates].join('\nOil,'), { dateOrder })).createdCount;
  const dates = ['01/02/20', '01/02/20', '03/04/20'];
  assert.deepEqual([await added(dates, 'dmy'), await added(dates, 'mdy'), await added(dates, 'ymd')], [3, 0, 0]);
  assert.equal(await added([...dates, '04/30/20']), 1);
  assert.equal(await added(['2020-02-01', '2020-04-03']), 0);
  assert.equal(await added(['02/01/20', '2020-03-04'], 'dmy'), 2);
});

test('a row is known again with its accents decomposed, and its date as a count of days', async () => {
  const { owner } = await newTeam();
  await importFile(owner, 'Title,Created\nTür,2020-03-25');
  assert.equal((await importFile(owner, 'Title,Created\nTür,43915'.normalize('NFD'))).repeatedCount, 1);
});

test('equal rows on two sheets are two cases', async () => {
  const { owner } = await newTeam();
  const rows = [['Title'], ['Oil']];
  const added = async (sheets, sheet) => (await importFile(owner, workbook(sheets), { sheet })).createdCount;
  assert.equal(await added({ May: rows }), 1);
  const both = { June: rows, May: rows };
  assert.deepEqual([await added(both, 'June'), await added(both, 'June'), await added(both, 'May')], [1, 0, 0]);
  assert.equal(await added({ Renamed: rows, May: rows }, 'Renamed'), 0);
  assert.equal((await importFile(owner, 'Title\nOil')).createdCount, 0);
});

test('a closed row without a creation date has no days to close', async () => {
  const { owner } = await newTeam();
  await importFile(owner, 'Title,Created,Closed\nUndated,,2020-03-27\nSame day,2020-03-25,2020-03-25\nSlow,2020-03-15,2020-03-25');
  const figures = async (from) => pick((await owner.get(`/overview?from=${from}&to=2020-03-31`)).total, ['opened', 'closed', 'medianDaysToClose']);
  assert.deepEqual(await figures('2020-03-01'), [3, 3, 5]);
  assert.deepEqual(await figures('2020-03-27'), [1, 1, null]);
  const { body } = await send(server, 'GET', (await owner.get('/cases/xlsx-url')).url);
  const rows = XLSX.utils.sheet_to_json(Object.values(XLSX.read(body).Sheets)[0]);
  assert.deepEqual(
    rows.map((row) => row['Days to close']),
    [undefined, 0, 10]
  );
});

test('an export imports again with the same values, also in another time zone', async () => {
  const { owner } = await newTeam();
  const texts = { title: '=SUM(A1)', description: 'Two\nlines; "quoted"', locationText: '＠Dock', externalRef: '00012345678901234567890' };
  const made = await owner.post('/cases', { ...texts, status: 'on_hold', urgent: true, dueDate: '2090-01-31' });
  const { body } = await send(server, 'GET', (await owner.get('/cases/csv-url')).url);
  const { owner: other } = await createTeam(server, {}, { timeZone: 'America/Chicago' });
  await importFile(other, body);
  const [copy] = await allCases(other);
  const kept = [...Object.keys(texts), 'status', 'urgent', 'nextDueDate'];
  assert.deepEqual(pick(copy, kept), pick(made, kept));
  assert.equal(copy.createdAt.slice(0, 16), made.createdAt.slice(0, 16));
});

test('files as people save them give the same cases', async () => {
  const clean = 'Title,Reference,Created\n"Tür, ""West""",000731,2020-03-25\nFan,12345678901234,2020-04-01\n';
  const table = (first, second) => [
    ['Jobs in 2020'],
    [],
    ['Title', 'Reference', 'Created'],
    ['Tür, "West"', { t: 'n', v: 731, z: '000000' }, { t: 'n', v: first, z: 'm/d/yy' }],
    ['Fan', 12345678901234, { t: 'n', v: second, z: 'dd.mm.yyyy' }],
  ];
  const expected = await firstRows(clean);
  assert.deepEqual(pick(expected[0], ['title', 'externalRef', 'createdAt']), ['Tür, "West"', '000731', '2020-03-25T11:00:00.000Z']);
  for (const saved of [
    '\ufeffJobs, 2020;;\r\n;;\r\n TITLE ;Reference;Created\r\nTür, "West";000731;25.03.2020\r\n\r\nFan;12345678901234;1.4.2020',
    'sep=|\nTitle|Reference|Created\nTür, "West"|="000731"|March 25, 2020\nFan|12345678901234|43922',
    iconv.encode('Title\tReference\tCreated\rTür, "West"\t000731\t3/25/2020\rFan\t12345678901234\t4/1/2020', 'utf-16le', { addBOM: true }),
    workbook({ About: [['Made by the office']], Jobs: table(43915, 43922) }),
    workbook({ Jobs: table(42453, 42460) }, { Workbook: { WBProps: { date1904: true } } }),
  ]) {
    assert.deepEqual(await firstRows(saved), expected);
  }
  assert.equal((await firstRows('Title\nLeak; north\nFan\nDoor; west\nRoof'))[0].title, 'Leak; north');
});

test('an encoding and a date order are asked for, never guessed', async () => {
  const { id, preview } = await uploadSheet(reader, iconv.encode('Title,Created\nDveře €,01/02/2020', 'windows-1250'));
  assert.match(preview.encodings.find(({ encoding }) => encoding === 'windows-1250').sample, /^Dveře €/);
  await assert.rejects(reader.post(`/imports/${id}/run`, {}), /not saved as UTF-8/);
  await assert.rejects(reader.post(`/imports/${id}/run`, { encoding: 'windows-1250' }), /“01\/02\/2020” can be read in more than one way/);
  const answered = await reader.post(`/imports/${id}/preview`, { encoding: 'windows-1250', dateOrder: 'mdy' });
  assert.deepEqual(pick(answered.firstRows[0], ['title', 'createdAt']), ['Dveře €', '2020-01-02T11:00:00.000Z']);

  server.moveClock((IMPORT_LIMITS.draftHours + 1) * 3600_000);
  await eventually(async () => (await partsOf(reader, { id })).length === 0);
});

test('what is too large or unreadable is refused with its cause', async () => {
  for (const [content, cause] of [
    [Buffer.alloc(IMPORT_LIMITS.bytes + 1, 'a'), /larger than 20 MB/],
    [`Title\n${'a\n'.repeat(IMPORT_LIMITS.rows + 1)}`, /more than 50,000 rows/],
    ['a,'.repeat(300), /more than 200 columns/],
    [declaringSize(zipSync({ 'xl/workbook.xml': randomBytes(200_000) }), IMPORT_LIMITS.unpackedBytes + 1), /unpacks to more than/],
    [workbook({ Jobs: [['Title']] }).subarray(0, 2000), /damaged/],
    ['Title,Site\n"Leak,Dock\nFan,Mill', /row 2 has a quotation mark/],
    ['%PDF-1.7\n', /is a PDF file/],
    ['\n\n', /is empty/],
  ]) {
    await assert.rejects(uploadSheet(reader, content), cause);
  }
});

function declaringSize(zip, size) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(size, bytes.indexOf('PK\x01\x02') + 24);
  return bytes;
}
