import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LOGO_LIMITS } from '@teamcase/domain/reports';
import sharp from 'sharp';
import { inOrganisation } from '../../src/db/scope.js';
import { OverLimit } from '../../src/gateways/renderer/limits.js';
import { MediaItem } from '../../src/models/mediaItem.js';
import { fileStore, renderers } from '../../src/services/media/files.js';
import { drawing, markedImage, photo, quarters } from '../media/samples.js';
import { setUp } from '../media/setUp.js';
import { caseWithChecklist } from '../support/checklists.js';
import { textOfPdf } from '../support/pdfText.js';
import { MARKUP, sign } from '../support/signatures.js';
import { startTestServer } from '../support/testServer.js';
import { unzip } from '../support/unzip.js';
import { upload, withThumbnail } from '../support/uploads.js';
import { bytesAt, fetchSigned, visit } from './pages.js';

const server = await startTestServer();

const pdfOf = (person, caseId, audience = 'team') => fetchSigned(person, `/cases/${caseId}/report-url?format=pdf&audience=${audience}`);
const picturesInPdf = ({ body }) => [...body.toString('latin1').matchAll(/\/Width (\d+)\s*\/Height (\d+)/g)].map(([, ...sides]) => sides.join('x'));
const textOfPage = ({ text }) => text.replace(/<style>.*?<\/style>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');
const sharedPage = async (owner, caseId) => visit((await owner.post(`/cases/${caseId}/share-links`, { lifetime: '1h', includeMedia: true })).url);

function assertInOrder(text, ...parts) {
  let from = 0;
  for (const part of parts) {
    from = text.indexOf(part, from);
    assert.notEqual(from, -1, `“${part}” is missing or out of order in: ${text}`);
  }
}

test('the PDF, the HTML report and the shared page tell the same inspection, findings first', async () => {
  const { owner } = await setUp(server);
  const { caseId, items } = await caseWithChecklist(owner);
  const [flue, pressure] = items;
  await owner.patch(`/cases/${caseId}/checklist`, { shared: true });
  await owner.patch(`/checklist-items/${flue.id}`, { version: flue.version, value: 'fail', remark: 'The joint leaks fumes' });
  await owner.patch(`/checklist-items/${pressure.id}`, { version: pressure.version, value: 2, remark: 'Steady when hot' });
  await owner.post(`/cases/${caseId}/tasks`, { title: 'Replace the joint', checklistItemId: flue.id });
  const large = await (await markedImage(2400, 1800)).jpeg().toBuffer();
  await upload(owner, caseId, 'joint.jpg', large, { checklistItemId: flue.id, markup: MARKUP });
  await sign(owner, caseId, { name: 'First Signer' });
  await owner.post(`/cases/${caseId}/signatures/reopen`, { reason: 'Signed too early' });
  await sign(owner, caseId, { name: 'Second Signer' });

  // Asked for at once: it waits for the photo's preview.
  const pdf = await pdfOf(owner, caseId, 'client');
  assert.equal(pdf.headers.get('Content-Type'), 'application/pdf');
  assert.equal(pdf.headers.get('Content-Disposition'), 'attachment; filename="C-0002.pdf"');
  assert.deepEqual(picturesInPdf(pdf), ['1600x1200']);
  assert.match(pdf.text, /<pdfaid:part>2</);
  assert.match(textOfPdf(pdf.body), /Page 1 of \d/);

  const pages = [await fetchSigned(owner, `/cases/${caseId}/report-url?audience=client`), await sharedPage(owner, caseId)];
  for (const text of [textOfPdf(pdf.body), ...pages.map(textOfPage)]) {
    assertInOrder(text, 'Yearly service', 'Summary', 'Finding 1', 'Flue is clear', 'The joint leaks fumes', 'Replace the joint', 'Crack, 4 cm');
    assertInOrder(text, 'Crack, 4 cm', 'Checklist:', 'See finding 1', 'Steady when hot', 'Tasks', 'Photos and files', 'Signatures');
    assertInOrder(text, 'First Signer', 'Voided on');
    assertInOrder(text, 'Second Signer', 'For the checklist');
    assert.doesNotMatch(text, /Signed too early/);
  }
  for (const { text } of pages) assert.deepEqual(text.match(/Signature of [\w ]+/g), ['Signature of Second Signer']);

  const zip = unzip((await fetchSigned(owner, `/cases/${caseId}/zip-url`)).body);
  assertInOrder(textOfPdf(zip.get('report.pdf')), 'Internal report', 'Voided on', 'Signed too early');
});

test('a signature for tasks does not sign off a checklist that was added later', async () => {
  const { owner, caseId } = await setUp(server);
  const { template } = await caseWithChecklist(owner);
  await owner.post(`/cases/${caseId}/tasks`, { title: 'Replace the seal', status: 'done' });
  await sign(owner, caseId);
  await owner.post(`/cases/${caseId}/checklist`, { templateId: template.id });
  const read = async () => textOfPage(await fetchSigned(owner, `/cases/${caseId}/report-url`));
  assertInOrder(await read(), 'Summary', 'For the completed tasks');
  assert.doesNotMatch(await read(), /Sign-off/);
  await sign(owner, caseId);
  assert.match(await read(), /Sign-off 1 signature /);
});

test('the PDF draws every promised script in a font of its own, keeps text as text, and says when it cannot', async () => {
  const { owner } = await setUp(server);
  const words = ['Zażółć', 'Утечка', 'Διαρροή', '泵房漏水', '檢查', 'ポンプの点検', '펌프실', 'रिसाव', 'น้ำรั่ว', 'تسرب', 'דליפה', '🔧'];
  const code = ['#panic("x")', '*bold*', '$x$', '<b>', '@ref', '// rest', '"a" -- b', '#read("/etc/hostname")'];
  const title = `${code.slice(0, 4).join(' ')} \u0007\ufeff`;
  const { id } = await owner.post('/cases', { title, description: [...words, ...code, 'A1'.repeat(200)].join('\n') });
  const pdf = await pdfOf(owner, id);
  const text = textOfPdf(pdf.body);
  assert.doesNotMatch(text, /no font/);
  // A reader puts the joined and the right-to-left scripts together in its own way.
  assertInOrder(text, ...code.slice(0, 4), ...words.slice(0, 7), ...code);
  for (const script of ['Devanagari', 'Thai', 'Arabic', 'Hebrew']) assert.match(text, new RegExp(`\\p{Script=${script}}`, 'u'));
  assert(text.replaceAll(' ', '').includes('A1'.repeat(200)));
  for (const font of ['SourceHanSansCN', 'SourceHanSansKR', 'NotoSansThai', 'NotoSansArabic', 'NotoSansHebrew'])
    assert(pdf.text.includes(font), font);

  // Unicode has given this number to no character.
  const unknown = await owner.post('/cases', { title: 'Sign \u{50000}' });
  assertInOrder(textOfPdf((await pdfOf(owner, unknown.id)).body), 'Sign', 'Some characters have no font');
});

test('a PDF lists a photo that the store has lost, and one that is too large leaves the ZIP whole', async (t) => {
  t.mock.method(console, 'error', () => {});
  const { owner, caseId } = await setUp(server);
  const { id } = await withThumbnail(owner, await upload(owner, caseId, 'lost.jpg', await photo()));
  await fileStore().remove((await inOrganisation(owner.member.orgId, () => MediaItem.get(id))).storageKey);
  assertInOrder(textOfPdf((await pdfOf(owner, caseId)).body), '1 file', 'lost.jpg');

  t.mock.method(renderers.slow, 'run', () => Promise.reject(new OverLimit()));
  const { status, body } = await pdfOf(owner, caseId);
  assert.deepEqual([status, body.error.code], [422, 'report_too_large']);
  const zip = unzip((await fetchSigned(owner, `/cases/${caseId}/zip-url`)).body);
  assert(zip.has('report.html') && !zip.has('report.pdf'));
  assert.match(String(zip.get('NO PDF.txt')), /too large for one PDF/);
});

test("the owner's logo heads that organisation's reports and shared pages, until it is removed", async () => {
  const { owner, ben, caseId } = await setUp(server);
  const stranger = (await setUp(server)).owner;
  const setLogo = (person, bytes) => person.put('/organisation/logo', { image: bytes.toString('base64') });
  await assert.rejects(setLogo(ben, await photo()), { code: 'forbidden' });
  const { url } = await setLogo(owner, await photo());
  assert.equal((await sharp(await bytesAt(url)).metadata()).exif, undefined);

  const logo = await setLogo(owner, drawing());
  assert.equal(await quarters(await bytesAt(logo.url)), 'rbbb');
  await assert.rejects(setLogo(owner, Buffer.from('No picture')), { code: 'logo_unreadable' });
  await assert.rejects(setLogo(owner, Buffer.alloc(0)), { code: 'logo_unreadable' });
  await assert.rejects(setLogo(owner, Buffer.alloc(LOGO_LIMITS.bytes + 1)), { code: 'logo_too_large' });
  await assert.rejects(ben.delete('/organisation/logo'), { code: 'forbidden' });
  assert.deepEqual([await ben.get('/organisation/logo'), await stranger.get('/organisation/logo')], [logo, null]);

  const pages = async () => [await fetchSigned(ben, `/cases/${caseId}/report-url`), await sharedPage(owner, caseId)];
  for (const { text } of await pages()) assert.match(text, /class="logo" src="data:image\/png/);
  assert(picturesInPdf(await pdfOf(ben, caseId)).includes('360x240'));

  await owner.delete('/organisation/logo');
  for (const { text } of await pages()) assert.doesNotMatch(text, /class="logo"/);
});
