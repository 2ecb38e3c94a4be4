// Release 1.0.0 kept `{ key, label, route, values, savedAt, tabId }` for each form, on a shelf of its own. Each becomes drafts here.
import { v5 as nameToId } from 'uuid';
import { CHECK_LABELS } from '@teamcase/domain/checklists';
import { deviceStore } from '../device/deviceStore';
import { differing, fingerprint, fingerprintsOf, pick } from './edits';

export const oldShelfOf = (memberId) => deviceStore(memberId, 'drafts', { keystrokeSafe: true });

const idFor = (text) => nameToId(text, nameToId.URL);
const quotedIn = (label) => /“(.*)”/s.exec(label)?.[1];

const created = (kind, { base, values }, input) => [{ kind, input: { id: base.id, values, imported: true, ...input } }];

function edited(kind, { base, values }, input) {
  const names = differing(values, base.values);
  return [{ kind, input: { id: base.id, version: base.version, values: pick(values, names), base: fingerprintsOf(base.values, names), ...input } }];
}

function quickTasks({ text, unsent }, caseId, row) {
  const typed = text.trim() ? [{ id: idFor(row), slot: `quick/${caseId}`, title: text }] : [];
  return [...unsent, ...typed].map(({ id, slot, title }) => ({ kind: 'createTask', input: { id, caseId, slot, values: { title } } }));
}

function answers(form, caseId) {
  return Object.entries(form.answers).map(([id, { typed, version, unconfirmed, summary }]) => {
    const isCheck = typed in CHECK_LABELS && summary.endsWith(`: ${CHECK_LABELS[typed]}`);
    const subject = summary.slice(0, -`: ${(isCheck ? CHECK_LABELS[typed] : typed) ?? ''}`.length);
    const input = { id, caseId, version, subject, values: { value: typed }, base: {}, item: isCheck ? { type: 'check' } : undefined };
    return { kind: 'answerItem', input, sent: unconfirmed.length > 0 ? { value: unconfirmed.map(fingerprint) } : undefined };
  });
}

function entriesOf({ key, label, route, values: form }, row) {
  const [area, second, third] = key.split('/');
  const { caseId, taskId, starter } = route.params ?? {};
  const isNew = form.base?.version === undefined;
  const subject = quotedIn(label);
  const convert = {
    case: () => (isNew ? created('createCase', form) : edited('updateCase', form, { caseId })),
    task() {
      if (second === 'finding') return created('createTask', form, { caseId, subject, slot: third, checklistItemId: third });
      return isNew ? created('createTask', form, { caseId }) : edited('updateTask', form, { caseId, subject });
    },
    note: () => (isNew ? created('createNote', form, { caseId, taskId, slot: third }) : edited('updateNote', form, { caseId, taskId })),
    template() {
      if (isNew) return created('createTemplate', form, { slot: second, starter });
      return edited('updateTemplate', form, { subject, before: pick(form.base.values, differing(form.values, form.base.values)) });
    },
    folder: () => (second === caseId ? created('createFolder', form, { caseId, slot: caseId }) : edited('renameFolder', form, { caseId })),
    caption: () => edited('captionMedia', form, { caseId, subject: label.replace('Caption of ', '') }),
    invite: () => created('invite', form, { slot: 'new' }),
    profile: () => edited('updateProfile', form),
    organisation: () => edited('updateOrganisation', form),
    'quick-task': () => quickTasks(form, caseId, row),
    checklist: () => answers(form, caseId),
  };
  return convert[area]();
}

/** A draft stays a draft. Rows are named after the old ones, so that an import that is cut short adds nothing twice. */
export async function importOldDrafts(memberId, shelf) {
  const oldShelf = oldShelfOf(memberId);
  for (const [row, draft] of await oldShelf.entries()) {
    const { savedAt, tabId, label } = draft;
    const refCode = /C-\d+$/.exec(label)?.[0];
    const entries = entriesOf(draft, row).map((entry, index) => {
      const input = { refCode, ...entry.input };
      return [idFor(`${row}/${index}`), { ...entry, input, state: 'draft', order: savedAt + index, savedAt, tabId }];
    });
    // A browser that has no room for both copies keeps the old one, for the next start.
    const results = await Promise.allSettled(entries.map(([id, entry]) => shelf.set(id, entry)));
    if (results.every(({ status }) => status === 'fulfilled')) await oldShelf.remove(row);
  }
}
