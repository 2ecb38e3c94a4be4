import { importFile, uploadSheet } from '../support/imports.js';

const FILE = Buffer.from('Job,Date\nOld leak,2020-03-20\n,2020-03-21\n');
const choices = { mapping: { title: 'Job', createdAt: 'Date' }, dateOrder: 'dmy', matches: { status: { Billed: 'closed' } } };

const about = ({ id }) => ({ params: { id } });

export default async function ({ owner }) {
  const [done, toUndo] = [about(await importFile(owner, FILE)), about(await importFile(owner, FILE))];
  const [toPreview, toRun, toDiscard] = await Promise.all([1, 2, 3].map(() => uploadSheet(owner, FILE).then(about)));
  return {
    'POST /imports': { query: 'fileName=jobs.csv', body: FILE },
    'GET /imports': {},
    'GET /imports/:id': done,
    'POST /imports/:id/preview': { ...toPreview, body: choices },
    'POST /imports/:id/run': { ...toRun, body: choices },
    'POST /imports/:id/undo': toUndo,
    'DELETE /imports/:id': toDiscard,
    'GET /imports/:id/left-out-url': done,
    'GET /imports/:id/left-out': done,
  };
}
