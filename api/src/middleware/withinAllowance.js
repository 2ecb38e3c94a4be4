import { allowRows } from '../services/common/allowances.js';

const EDITS_IN_BULK = ['/cases/:id/checklist/answers', '/tasks/bulk'];

// Roles stay changeable, so that a full organisation can still be handed over.
const addsRows = ({ access, streams, method, status, path }) =>
  access === 'member' && !streams && (status === 201 || method === 'PATCH' || EDITS_IN_BULK.includes(path)) && !path.startsWith('/members');

/** Holds a route that creates or edits to the organisation's storage. */
export function withinAllowance(definition) {
  if (!addsRows(definition)) return definition;
  async function handle(request) {
    await allowRows(request.body);
    return definition.handle(request);
  }
  return { ...definition, handle };
}
