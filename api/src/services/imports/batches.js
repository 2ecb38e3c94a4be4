// Runs and undoes imports. A batch commits together with its removal from the waiting parts, so a restart repeats and loses nothing.
import { currentScope, inOrganisation } from '../../db/scope.js';
import { lockNextRefNumber } from '../../models/case.js';
import * as imports from '../../models/import.js';
import { Member } from '../../models/member.js';
import { Organisation } from '../../models/organisation.js';
import { readBacklog } from '../../models/searchBacklog.js';
import { trashCases } from '../cases/caseRemoval.js';
import { inTurns } from '../common/inTurns.js';
import { indexNextCases } from '../search/indexing.js';
import { isActiveMember } from '../team/members.js';
import { addCases } from './addCases.js';

const { Import, ImportPart } = imports;
const UNDONE_AT_ONCE = 25;
const LONG_BACKLOG = 75;

/** The cases of someone who has left since the import began go to the organisation's owner. */
async function withPresentOwners(rows, orgId) {
  const ids = [...new Set(rows.map((row) => row.ownerMemberId))];
  const [{ ownerId }, ...areActive] = await Promise.all([Organisation.get(orgId), ...ids.map(isActiveMember)]);
  return rows.map((row) => (areActive[ids.indexOf(row.ownerMemberId)] ? row : { ...row, ownerMemberId: ownerId }));
}

function withKeys({ identity, writtenIdentity, ...row }) {
  const keyOf = (purpose, text) => (text ? currentScope().keyring.hash(purpose, text).slice(0, 22) : null);
  return { ...row, rowKey: keyOf('imported row', identity), writtenKey: keyOf('imported row as written', writtenIdentity) };
}

/** An equal row that came from another sheet of this workbook is another row. */
async function notImportedYet(rows, { otherSheets }) {
  const found = await imports.findKnownKeys(rows);
  const earlier = await Import.findEach(found.map(({ importId }) => importId));
  const known = new Set(found.filter(({ importId }) => !otherSheets?.includes(earlier.get(importId).sheet)).map(({ key }) => key));
  return rows.filter(({ rowKey, writtenKey }) => !known.has(rowKey) && !known.has(writtenKey));
}

async function runBatch(record) {
  const { id: importId, lot, orgId } = record;
  const where = { importId, lot, kind: 'cases' };
  const [part, waiting] = await Promise.all([ImportPart.findOne({ where, order: ['position'] }), ImportPart.count({ where })]);

  const rows = JSON.parse(part.content).map(withKeys);
  const firstRefNumber = await lockNextRefNumber();
  const fresh = await withPresentOwners(await notImportedYet(rows, record), orgId);
  if (fresh.length > 0) imports.linkImportedCases(importId, addCases(record.createdBy, firstRefNumber, fresh), fresh);
  ImportPart.remove(part.id);
  Import.update(record, {
    state: waiting > 1 ? 'running' : 'done',
    createdCount: record.createdCount + fresh.length,
    repeatedCount: record.repeatedCount + rows.length - fresh.length,
  });
  await imports.analyseYoungTables();
}

async function undoBatch(record) {
  const [member, { cases, more }] = await Promise.all([Member.get(record.undoneBy), imports.lockImportedCases(record.id, UNDONE_AT_ONCE)]);
  if (cases.length > 0) trashCases({ ...member, via: 'import' }, cases);
  Import.update(record, { undoneCount: record.undoneCount + cases.length, state: more ? 'undoing' : 'undone' });
}

async function nextBatch() {
  const record = await imports.lockNextImport();
  if (!record) return false;
  // Every search reads the whole backlog, so an import must not run ahead of the index.
  if ((await readBacklog()).length >= LONG_BACKLOG) await indexNextCases();
  else await (record.state === 'running' ? runBatch : undoBatch)(record);
  return true;
}

export const workOffImports = (options) => inTurns('importing', imports.organisationsImporting, nextBatch, options);

/** Does the first batch at once, so that a small import need not wait for the regular job. */
export const beginImport = ({ orgId }) => inOrganisation(orgId, nextBatch);
