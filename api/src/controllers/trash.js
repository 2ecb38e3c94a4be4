import { emptyTrashSchema, trashQuerySchema } from '@teamcase/domain/trash';
import { Count, TrashEntry } from '../http/replySchemas.js';
import { route } from '../http/route.js';
import { deleteForGood, emptyTrash, listTrash, restoreFromTrash } from '../services/trash/trash.js';

export default [
  route(
    'GET /trash',
    { summary: 'What was deleted, latest first: by anyone for admins, otherwise by you', query: trashQuerySchema, paged: true, reply: TrashEntry },
    ({ member, query }) => listTrash(member, query)
  ),
  route('POST /trash/:id/restore', { summary: 'Bring a deleted record back', reply: TrashEntry }, ({ member, params }) =>
    restoreFromTrash(member, params.id)
  ),
  route('DELETE /trash/:id', { summary: 'Delete a record for good', reply: TrashEntry }, ({ member, params }) => deleteForGood(member, params.id)),
  route('DELETE /trash', { summary: 'Empty the trash', query: emptyTrashSchema, streams: true, reply: Count }, ({ asMember, query }) =>
    emptyTrash(asMember, query)
  ),
];
