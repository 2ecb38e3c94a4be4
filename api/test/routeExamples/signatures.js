import { randomUUID } from 'node:crypto';

export default async function ({ caseRecord }) {
  const ofCase = { params: { id: caseRecord.id } };
  const drawing = { width: 1000, height: 400, shapes: [{ type: 'line', ink: 'black', points: [100, 300, 400, 80, 900, 250] }] };
  const statement = { checklist: null, tasks: [{ id: randomUUID(), title: 'Replace the seal' }] };
  return {
    'GET /cases/:id/signatures': ofCase,
    'POST /cases/:id/signatures': { ...ofCase, body: { name: 'Dana Reyes', role: 'customer', drawing, statement } },
    'POST /cases/:id/signatures/reopen': { ...ofCase, body: { reason: 'A reading was mistyped' } },
  };
}
