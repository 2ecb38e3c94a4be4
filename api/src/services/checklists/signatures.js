import { randomUUID } from 'node:crypto';
import { authorise } from '@teamcase/domain/permissions';
import { SIGNATURE_LIMITS, signatureErrors } from '@teamcase/domain/signatures';
import { now } from '../../db/scope.js';
import { Case } from '../../models/case.js';
import { Signature, signaturesOfCase } from '../../models/signature.js';
import { recordActivity } from '../cases/activity.js';
import { findRepeat, lockCase } from '../cases/caseAccess.js';
import { requireInCase } from '../common/lookUps.js';
import { timeWritten } from '../common/timeWritten.js';
import { announceSignatures, settleSignatures } from './signatureLocks.js';

const presentSignature = ({ forChecklist, ...signature }) => signature;

/** Oldest first, in every state. */
export async function listSignatures(caseId) {
  const [, signatures] = await Promise.all([Case.get(caseId), signaturesOfCase(caseId)]);
  return signatures.map(presentSignature);
}

/** A signature is kept whatever the case now holds, since the signer has usually left by the time it arrives. */
export async function addSignature(member, caseId, { id = randomUUID(), writtenAt, ...signed }) {
  const [caseRecord, earlier, count] = await Promise.all([
    lockCase(caseId),
    findRepeat(Signature, id, caseId),
    Signature.count({ where: { caseId } }),
  ]);
  if (earlier) return presentSignature(earlier);
  authorise(member, 'editCase', caseRecord);
  if (count >= SIGNATURE_LIMITS.perCase) throw signatureErrors.tooManySignatures();

  const origin = { collectedBy: member.id, signedAt: timeWritten(writtenAt) ?? now(), receivedAt: now() };
  const signature = Signature.insert({ ...signed, ...origin, id, caseId, state: 'unmatched', forChecklist: !!signed.statement.checklist });
  recordActivity(member, caseId, 'signature_added', { signatureId: id, subject: signed.name });
  announceSignatures(caseId);
  await settleSignatures([signature]);
  return presentSignature(await Signature.get(id));
}

/** Voids every signature. If `signatureId` names one that is void already, this is a repeat, and must spare those made since. */
export async function reopenSignOff(member, caseId, { reason, signatureId }) {
  const [caseRecord, signatures] = await Promise.all([lockCase(caseId), signaturesOfCase(caseId)]);
  authorise(member, 'reopenSignOff', caseRecord);
  const seen = await requireInCase(Signature, 'signatureId', signatureId, caseId);
  const standing = seen?.state === 'voided' ? [] : signatures.filter(({ state }) => state !== 'voided');
  for (const signature of standing) Signature.update(signature, { state: 'voided', voidedBy: member.id, voidedAt: now(), voidReason: reason });
  if (standing.length > 0) {
    recordActivity(member, caseId, 'sign_off_reopened', { subject: reason, count: standing.length });
    announceSignatures(caseId);
  }
  return listSignatures(caseId);
}
