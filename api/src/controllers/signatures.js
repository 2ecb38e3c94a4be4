import { newSignatureSchema, reopenSchema, SIGNATURE_LIMITS } from '@teamcase/domain/signatures';
import { Signature } from '../http/replySchemas.js';
import { route } from '../http/route.js';
import { addSignature, listSignatures, reopenSignOff } from '../services/checklists/signatures.js';

export default [
  route('GET /cases/:id/signatures', { summary: "A case's signatures, oldest first", reply: Signature.array() }, ({ params }) =>
    listSignatures(params.id)
  ),
  route(
    'POST /cases/:id/signatures',
    { summary: 'Add a signature, with what was signed', body: newSignatureSchema, bodyLimit: SIGNATURE_LIMITS.bytes, status: 201, reply: Signature },
    ({ member, params, body }) => addSignature(member, params.id, body)
  ),
  route(
    'POST /cases/:id/signatures/reopen',
    { summary: 'Void the signatures, which unlocks what they cover', body: reopenSchema, reply: Signature.array() },
    ({ member, params, body }) => reopenSignOff(member, params.id, body)
  ),
];
