// An import is a draft while its file is checked, and is then run in the background: see batches.js.
import { randomUUID } from 'node:crypto';
import { errors, Refusal } from '@teamcase/domain/errors';
import { IMPORT_LIMITS, importErrors } from '@teamcase/domain/imports';
import { authorise } from '@teamcase/domain/permissions';
import { Op } from 'sequelize';
import { enqueue } from '../../db/jobQueue.js';
import { asSystem, now } from '../../db/scope.js';
import { OverLimit } from '../../gateways/renderer/limits.js';
import { forgetOldImportData, Import, ImportPart } from '../../models/import.js';
import { Organisation } from '../../models/organisation.js';
import { allowRows } from '../common/allowances.js';
import { signAddress } from '../common/signedAddresses.js';
import { renderers } from '../media/files.js';
import { listMembers } from '../team/members.js';
import { readBytes, storeBytes, storeTexts } from './parts.js';

/** Few enough that other requests hardly wait for the embedded database. */
const BATCH_SIZE = 80;
const LISTED = 50;
const HOUR_MS = 3600_000;
const NEWEST_FIRST = [['createdAt', 'DESC']];

const present = ({ lot, undoneBy: _undoneBy, sheet: _sheet, otherSheets: _otherSheets, ...record }) => ({
  ...record,
  hasLeftOutFile: Boolean(lot) && record.leftOutCount > 0,
});

async function findImport(member, id, options) {
  authorise(member, 'importCases');
  return Import.get(id, options);
}
const lockImport = (member, id) => findImport(member, id, { lock: 'NO KEY UPDATE' });

export const getImport = async (member, id) => present(await findImport(member, id));

export async function listImports(member) {
  authorise(member, 'importCases');
  return (await Import.findAll({ where: { state: { [Op.ne]: 'draft' } }, order: NEWEST_FIRST, limit: LISTED })).map(present);
}

async function readContext(member) {
  authorise(member, 'importCases');
  const [{ timeZone }, members] = await Promise.all([Organisation.get(member.orgId), listMembers()]);
  const team = members.filter(({ active }) => active).map(({ id, displayName, email }) => ({ id, displayName, email }));
  return { members: team, importerId: member.id, timeZone, now: now().getTime() };
}

async function plan(input, pieces) {
  const { refusal, ...result } = await renderers.slow.run('planImport', input, pieces).catch((error) => {
    throw error instanceof OverLimit ? importErrors.importTooHeavy() : error;
  });
  if (refusal) throw new Refusal(...refusal);
  return result;
}

async function receive({ body, contentLength }) {
  if (contentLength > IMPORT_LIMITS.bytes) throw importErrors.importTooLarge();
  const pieces = [];
  let size = 0;
  try {
    for await (const piece of body.iterator({ destroyOnReturn: false })) {
      size += piece.length;
      if (size > IMPORT_LIMITS.bytes) break;
      pieces.push(piece);
    }
  } catch {
    throw errors.malformedRequest({ reason: 'the connection broke before the whole file had arrived.' });
  }
  if (size <= IMPORT_LIMITS.bytes) return Buffer.concat(pieces);
  body.resume();
  throw importErrors.importTooLarge();
}

export async function createImport(asMember, { fileName }, upload) {
  const context = await asMember(readContext);
  renderers.slow.warmUp('planImport');
  const bytes = await receive(upload);
  const { preview } = await plan({ choices: {}, context }, [bytes]);
  const { columns, mapping, rowCount } = preview;
  const id = randomUUID();
  const record = await asMember(async (member) => {
    await allowRows();
    const spare = await Import.findAll({ where: { state: 'draft' }, order: NEWEST_FIRST, offset: IMPORT_LIMITS.drafts - 1 });
    await Import.destroy({ where: { state: 'draft', id: spare.map((draft) => draft.id) } });
    return Import.insert({ id, lot: id, state: 'draft', fileName, columns, mapping, rowCount, createdBy: member.id, createdAt: now() });
  });
  await storeBytes(asMember, { importId: id, lot: id, kind: 'file' }, bytes);
  return { ...present(record), preview };
}

async function planDraft(asMember, id, input) {
  const [{ state }, context] = await asMember((member) => Promise.all([findImport(member, id), readContext(member)]));
  if (state !== 'draft') throw importErrors.importStarted();
  return plan({ ...input, context }, await readBytes(asMember, { importId: id, lot: id, kind: 'file' }));
}

export const previewImport = async (asMember, id, choices) => (await planDraft(asMember, id, { choices })).preview;

async function start(asMember, id, choices) {
  const { preview, batches, leftOutFile } = await planDraft(asMember, id, { choices, batchSize: BATCH_SIZE });
  if (preview.obstacle) throw importErrors.importNotReady({ reason: preview.obstacle });
  const leftOut = leftOutFile && Buffer.from(leftOutFile);
  await asMember(() => allowRows([batches, leftOut?.toString('base64')]));
  const lot = randomUUID();
  await storeTexts(asMember, { importId: id, lot, kind: 'cases' }, batches);
  if (leftOut) await storeBytes(asMember, { importId: id, lot, kind: 'left_out' }, leftOut);

  return asMember(async (member) => {
    const before = await lockImport(member, id);
    const { columns, mapping, rowCount, leftOutCount, sheet, sheets } = preview;
    const otherSheets = sheets.filter((name) => name !== sheet);
    const started = { state: 'running', lot, sheet, otherSheets, columns, mapping, rowCount, leftOutCount, createdBy: member.id };
    if (before.state === 'draft') await enqueue('begin-import', { orgId: member.orgId });
    const after = before.state === 'draft' ? Import.update(before, started) : before;
    await ImportPart.destroy({ where: { importId: id, lot: { [Op.ne]: after.lot } } });
    return present(after);
  });
}

/** Asked again, it answers with the import as it stands. */
export const runImport = (asMember, id, choices) =>
  start(asMember, id, choices).catch(async (error) => {
    const current = await asMember((member) => getImport(member, id));
    if (current.state === 'draft') throw error;
    return current;
  });

/** It also stops an import that is still running. */
export async function undoImport(member, id) {
  const record = await lockImport(member, id);
  if (record.state === 'draft') throw importErrors.importNotStarted();
  if (['undoing', 'undone'].includes(record.state)) return present(record);
  await ImportPart.destroy({ where: { importId: id } });
  return present(Import.update(record, { state: 'undoing', lot: null, undoneBy: member.id }));
}

export async function discardImport(member, id) {
  const record = await lockImport(member, id);
  if (record.state !== 'draft') throw importErrors.importStarted();
  Import.remove(id);
  return present(record);
}

async function findLeftOut(member, id) {
  const record = await findImport(member, id);
  if (!present(record).hasLeftOutFile) throw errors.notFound();
  return { lot: record.lot, fileName: `${record.fileName.replace(/\.\w+$/, '')}-left-out.xlsx` };
}

export async function signLeftOut(member, id) {
  const { fileName } = await findLeftOut(member, id);
  return { ...signAddress(`/imports/${id}/left-out`), fileName };
}

export async function openLeftOut(asMember, id) {
  const { lot, fileName } = await asMember((member) => findLeftOut(member, id));
  return { fileName, chunks: await readBytes(asMember, { importId: id, lot, kind: 'left_out' }) };
}

export const forgetOldImports = () =>
  asSystem(() => {
    const hoursAgo = (hours) => new Date(now() - hours * HOUR_MS);
    forgetOldImportData({ draftsBefore: hoursAgo(IMPORT_LIMITS.draftHours), leftOutBefore: hoursAgo(IMPORT_LIMITS.leftOutDays * 24) });
  });
