import { SIGNER_ROLE_LABELS, signerSchema } from '@teamcase/domain/signatures';

// The checklist's lane, so that a signature follows the answers that it is for.
const lane = ({ caseId }) => `checklist/${caseId}`;

export const addSignature = {
  name: 'addSignature',
  offline: 'queue',
  lane,
  schema: signerSchema,
  labels: { name: 'Name', role: 'Role' },
  inWords: (name, value) => (name === 'role' ? SIGNER_ROLE_LABELS[value] : value),
  describe: () => 'Signature',
  route: ({ caseId }) => ['CaseDetail', { caseId, tab: 'info' }],
  preview: ({ id, caseId, values, statement }, { savedAt }) => ({
    of: 'signature',
    id,
    add: { id, caseId, ...values, statement, state: 'unmatched', signedAt: savedAt },
  }),
  send: ({ api, id, caseId, values, statement, writtenAt }) => api.post(`/cases/${caseId}/signatures`, { id, ...values, statement, writtenAt }),
  show: ({ put }, signature) => put.signature(signature),
};

/** Its `id` is that of a signature which the admin saw standing. */
export const reopenSignOff = {
  name: 'reopenSignOff',
  lane,
  describe: () => 'Reopen the sign-off',
  send: ({ api, id, caseId, values }) => api.post(`/cases/${caseId}/signatures/reopen`, { ...values, signatureId: id }),
  show: ({ put }, signatures) => signatures.forEach(put.signature),
};
