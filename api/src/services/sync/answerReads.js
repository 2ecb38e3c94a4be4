import { errors, invalidField, Refusal } from '@teamcase/domain/errors';
import { PAGE_SIZE, parse } from '@teamcase/domain/fields';
import { SAME_ID } from '@teamcase/domain/sync';
import { recordsOfPage } from '../../http/replyJson.js';
import { revisionsOf } from '../../models/caseRevision.js';
import { leaveAddressesOut } from '../common/signedAddresses.js';
import { leaveOutHeld } from './pieces.js';

// A reply of this size takes about two seconds on a weak link, once compressed.
export const newRoom = () => ({ characters: 500_000, records: 20_000 });

const isReadable = ({ method, access, streams, produces }) => method === 'GET' && access === 'member' && !streams && !produces;

const caseIdOf = ({ route, id }) => (route.startsWith('/cases/:id') ? id : undefined);

function withIds(reads) {
  let lastId;
  return reads.map((read) => ({ ...read, id: (lastId = read.id === SAME_ID ? lastId : read.id) }));
}

async function runRoute(routes, member, { route: path, id, query, rows: wanted = PAGE_SIZE.default }) {
  const route = routes.find((candidate) => candidate.path === path && isReadable(candidate));
  if (!route) throw errors.notFound();
  if (path.includes(':') && !id) throw invalidField('id', 'This route needs an id.');
  const run = (page) => route.handle({ member, params: { id }, query: route.query && parse(route.query, { ...query, ...page }) });
  if (!route.paged) return run();

  const rows = [];
  let cursor;
  do {
    const page = await run({ cursor, limit: String(Math.min(PAGE_SIZE.max, wanted - rows.length)) });
    rows.push(...recordsOfPage(page));
    cursor = page.nextCursor;
  } while (cursor && rows.length < wanted);
  return { rows, more: !!cursor };
}

function toAnswer(error) {
  if (!(error instanceof Refusal)) throw error;
  return { error: { status: error.status, code: error.code, message: error.message } };
}

/**
 * Answers the first reads `asked` for, as many as there is room for, each as its own route would. Neighbours that read the same case share a
 * transaction with its revision. Between transactions the database is free for others.
 */
export async function answerReads(routes, asMember, asked, room = newRoom()) {
  const reads = withIds(asked);
  const answers = [];
  const next = () => room.characters > 0 && room.records > 0 && reads[answers.length];

  async function answerNext(member) {
    leaveAddressesOut();
    const caseId = caseIdOf(next());
    const revision = caseId && (await revisionsOf([caseId])).get(caseId);
    do {
      const read = next();
      const answer = (value) => ({ value: leaveOutHeld(value ?? null, read.held ?? '', room), revision });
      answers.push(await runRoute(routes, member, read).then(answer, toAnswer));
    } while (caseId && next() && caseIdOf(next()) === caseId);
  }

  while (next()) await asMember(answerNext);
  return answers;
}
