import { createNoteSchema, noteQuerySchema, updateNoteSchema } from '@teamcase/domain/notes';
import { Note } from '../http/replySchemas.js';
import { route } from '../http/route.js';
import { createNote, deleteNote, getNote, listNotes, updateNote } from '../services/cases/notes.js';

export default [
  route(
    'GET /cases/:id/notes',
    { summary: "A case's notes: the pinned one, then newest first", query: noteQuerySchema, paged: true, reply: Note },
    ({ params, query }) => listNotes(params.id, query)
  ),
  route(
    'POST /cases/:id/notes',
    { summary: 'Add a note to a case or one of its tasks', body: createNoteSchema, status: 201, reply: Note },
    ({ member, params, body }) => createNote(member, params.id, body)
  ),
  route('GET /notes/:id', { summary: 'Read a note', reply: Note }, ({ params }) => getNote(params.id)),
  route('PATCH /notes/:id', { summary: 'Edit, pin or share a note', body: updateNoteSchema, reply: Note }, ({ member, params, body }) =>
    updateNote(member, params.id, body)
  ),
  route('DELETE /notes/:id', { summary: 'Move a note to the trash', reply: Note }, ({ member, params }) => deleteNote(member, params.id)),
];
