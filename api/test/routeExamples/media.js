import { pdf, photo, video } from '../media/samples.js';
import { prepared, startUpload, upload } from '../support/uploads.js';

export default async function ({ owner, caseRecord }) {
  const bytes = Buffer.from('Pressure: 3.5 bar');
  const folder = await owner.post(`/cases/${caseRecord.id}/folders`, { name: 'Readings' });
  const item = await upload(owner, caseRecord.id, 'pressure.txt', bytes, { folderId: folder.id });
  const unfinished = await startUpload(owner, caseRecord.id, 'later.txt', bytes);
  const clip = await upload(owner, caseRecord.id, 'leak.mp4', video(100));
  const permit = await prepared(owner, await upload(owner, caseRecord.id, 'permit.pdf', pdf()));
  const firstPage = { params: { id: permit.id }, query: 'page=1' };
  const ofCase = { params: { id: caseRecord.id } };
  const ofItem = { params: { id: item.id } };
  const ofFolder = { params: { id: folder.id } };
  const file = { fileName: 'valve.jpg', mimeType: 'image/jpeg', sizeBytes: 1000, capturedAt: '2026-07-20T09:30:00Z' };
  return {
    'GET /cases/:id/media': { ...ofCase, query: `kind=document&folderId=${folder.id}` },
    'POST /cases/:id/media': { ...ofCase, body: { ...file, caption: 'The valve', folderId: folder.id, taskId: null, checklistItemId: null } },
    'PUT /media/:id/content': { params: { id: unfinished.id }, body: bytes },
    'POST /cases/:id/media/move': { ...ofCase, body: { mediaIds: [item.id], folderId: null } },
    'POST /cases/:id/media/mark': { ...ofCase, body: { mediaIds: [item.id], internal: true } },
    'GET /media/:id': ofItem,
    'PATCH /media/:id': { ...ofItem, body: { caption: 'At noon', folderId: folder.id, taskId: null } },
    'DELETE /media/:id': ofItem,
    'GET /media/:id/download-url': { ...ofItem, query: 'variant=original' },
    'PUT /media/:id/frame': { params: { id: clip.id }, body: { jpeg: (await photo()).toString('base64') } },
    'GET /media/:id/page-url': firstPage,
    'GET /media/:id/page': firstPage,
    'GET /files/:id/:variant': { params: { id: item.id, variant: 'original' } },
    'GET /cases/:id/folders': ofCase,
    'POST /cases/:id/folders': { ...ofCase, body: { name: 'Before' } },
    'PATCH /folders/:id': { ...ofFolder, body: { name: 'After' } },
    'DELETE /folders/:id': ofFolder,
  };
}
