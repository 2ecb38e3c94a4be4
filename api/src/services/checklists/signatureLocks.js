// What a write to something that can be signed must do, on its locked case: ask first whether it is signed, and afterwards let the
// signatures that were waiting for it take effect. A device can therefore send answers, photos and signatures in any order.
import { checklistStatement, isValid, locksTask, signatureErrors, stillHolds, tasksStatement } from '@teamcase/domain/signatures';
import { checklistOfCase, itemsOfCase } from '../../models/checklist.js';
import { readyMedia } from '../../models/mediaItem.js';
import { Signature, standingSignatures } from '../../models/signature.js';
import { Task } from '../../models/task.js';
import { announce } from '../common/changes.js';

export const announceSignatures = (caseId) => announce({ type: 'signature', id: caseId, caseId });

export const checklistSignatures = (caseId) => standingSignatures(caseId, { forChecklist: true });

export const isChecklistSigned = async (caseId) => (await checklistSignatures(caseId)).some(isValid);

export async function requireUnsignedChecklist(caseId) {
  if (await isChecklistSigned(caseId)) throw signatureErrors.signedOff();
}

export async function requireUnsignedPhoto({ caseId, checklistItemId, state }) {
  if (checklistItemId && state === 'ready') await requireUnsignedChecklist(caseId);
}

export async function requireUnsignedTask({ id, caseId, status }) {
  const signatures = status === 'done' ? await standingSignatures(caseId, { forChecklist: false }) : [];
  if (signatures.some((signature) => locksTask(signature, id))) throw signatureErrors.signedOff();
}

async function presentStatement(caseId, forChecklist) {
  if (!forChecklist) return tasksStatement(await Task.findAll({ where: { caseId, status: 'done' } }));
  const [checklist, items, media] = await Promise.all([checklistOfCase(caseId), itemsOfCase(caseId), readyMedia(caseId)]);
  return checklist ? checklistStatement(checklist, items, media) : tasksStatement([]);
}

/** Makes valid those of `signatures`, all of one case and kind, whose statement the case now bears out. */
export async function settleSignatures(signatures) {
  const waiting = signatures.filter(({ state }) => state === 'unmatched');
  if (waiting.length === 0) return;
  const [{ caseId, forChecklist }] = waiting;
  const present = await presentStatement(caseId, forChecklist);
  for (const signature of waiting.filter(({ statement }) => stillHolds(statement, present))) {
    Signature.update(signature, { state: 'valid', statement: forChecklist ? present : signature.statement });
    announceSignatures(caseId);
  }
}

export const settleChecklist = async (caseId) => settleSignatures(await checklistSignatures(caseId));

export async function settleTask({ caseId, status }) {
  if (status === 'done') await settleSignatures(await standingSignatures(caseId, { forChecklist: false }));
}
