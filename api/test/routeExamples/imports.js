import { inOrganisation } from '../../src/db/scope.js';
import { Import, ImportPart } from '../../src/models/import.js';

const FILE = Buffer.from('Job,Date\nLeak,2020-03-20\n,2020-03-21\n');
const choices = { mapping: { title: 'Job', createdAt: 'Date' }, dateOrder: 'dmy', matches: { status: { Billed: 'closed' } } };

export default async function ({ owner }) {
  // Stored directly, since the tests make many teams, and reading a file starts a process.
  async function stored(state, kind) {
    const id = crypto.randomUUID();
    const layout = { fileName: 'jobs.csv', columns: ['Job', 'Date'], mapping: choices.mapping, rowCount: 2, leftOutCount: Number(state === 'done') };
    await inOrganisation(owner.member.orgId, () => {
      Import.insert({ id, lot: id, state, ...layout, createdBy: owner.id, createdAt: new Date() });
      ImportPart.insert({ id, importId: id, lot: id, kind, position: 0, content: FILE.toString('base64') });
    });
    return { params: { id } };
  }
  const done = await stored('done', 'left_out');
  return {
    'POST /imports': { query: 'fileName=jobs.csv', body: FILE },
    'GET /imports': {},
    'GET /imports/:id': done,
    'POST /imports/:id/preview': { ...(await stored('draft', 'file')), body: choices },
    'POST /imports/:id/run': { ...(await stored('draft', 'file')), body: choices },
    'POST /imports/:id/undo': await stored('done', 'left_out'),
    'DELETE /imports/:id': await stored('draft', 'file'),
    'GET /imports/:id/left-out-url': done,
    'GET /imports/:id/left-out': done,
  };
}
