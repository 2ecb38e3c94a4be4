import { newFolderSchema, updateFolderSchema } from '@teamcase/domain/media';
import { Folder } from '../http/replySchemas.js';
import { route } from '../http/route.js';
import { createFolder, deleteFolder, listFolders, updateFolder } from '../services/media/folders.js';

export default [
  route('GET /cases/:id/folders', { summary: "A case's folders", reply: Folder.array() }, ({ params }) => listFolders(params.id)),
  route('POST /cases/:id/folders', { summary: 'Add a folder', body: newFolderSchema, status: 201, reply: Folder }, ({ member, params, body }) =>
    createFolder(member, params.id, body)
  ),
  route(
    'PATCH /folders/:id',
    { summary: 'Rename a folder, or mark it internal', body: updateFolderSchema, reply: Folder },
    ({ member, params, body }) => updateFolder(member, params.id, body)
  ),
  route('DELETE /folders/:id', { summary: 'Delete a folder and keep its items', reply: Folder }, ({ member, params }) =>
    deleteFolder(member, params.id)
  ),
];
