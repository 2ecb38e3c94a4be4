// Turns a dossier's contents into all that a reader is shown, in its final words. The shared page, the HTML report and the PDF only lay
// it out. Who may see what has been decided before.
import { STATUS_LABELS } from '@teamcase/domain/activity';
import { CASE_FIELD_LABELS } from '@teamcase/domain/cases';
import { findingOf, formatAnswer, formatRange, itemsOf, progressOf } from '@teamcase/domain/checklists';
import { formatPlainDate, isOverdue, wallClock } from '@teamcase/domain/dates';
import { renderDrawing } from '@teamcase/domain/drawing';
import { formatSize } from '@teamcase/domain/fileSize';
import { isValid, SIGNER_ROLE_LABELS } from '@teamcase/domain/signatures';
import { counted, groupBy, joined } from './wording.js';

// A longer answer leaves its column and takes the width of the page.
const SHORT_ANSWER = /^.{0,60}$/u;

const TONES = { open: 'info', todo: 'info', in_progress: 'primary', on_hold: 'warning', done: 'primary' };
const VERDICT_TONES = { pass: 'primary', fail: 'danger', na: 'muted' };
const statusBadge = (status) => ({ label: STATUS_LABELS[status], tone: TONES[status] ?? 'muted' });
const URGENT = { label: 'Urgent', tone: 'warning' };
const INTERNAL = { label: 'Internal', tone: 'muted' };
const present = (...values) => values.filter(Boolean);

function clockIn(timeZone) {
  const dayOf = (moment) => wallClock(timeZone, moment).date;
  function dateAndTime(moment) {
    const { date, time } = wallClock(timeZone, moment);
    return `${formatPlainDate(date)}, ${time}`;
  }
  function writtenAndArrived(writtenAt, arrivedAt) {
    const [written, arrived] = [writtenAt ?? arrivedAt, arrivedAt].map(dateAndTime);
    return written === arrived ? arrived : `${written} (arrived ${arrived})`;
  }
  return { dayOf, dateAndTime, writtenAndArrived, date: (moment) => formatPlainDate(dayOf(moment)) };
}

const viewFacts = (record, clock) =>
  [
    { label: CASE_FIELD_LABELS.locationText, value: record.locationText },
    { label: CASE_FIELD_LABELS.externalRef, value: record.externalRef },
    { label: CASE_FIELD_LABELS.ownerMemberId, value: record.owner },
    { label: 'Created', value: clock.dateAndTime(record.createdAt) },
    { label: 'Last updated', value: clock.dateAndTime(record.updatedAt) },
  ].filter(({ value }) => value);

function viewTasks({ tasks, madeAt }, clock) {
  const today = clock.dayOf(madeAt);
  const count = (status) => tasks.filter((task) => task.status === status).length;
  const wanted = tasks.length - count('cancelled');
  return {
    summary: wanted > 0 ? `${count('done')} of ${wanted} done` : '',
    rows: tasks.map((task) => ({
      title: task.title,
      notes: task.notes,
      marks: present(task.urgent && URGENT, task.internal && INTERNAL),
      status: statusBadge(task.status),
      assignee: task.assignee,
      due: task.dueDate && formatPlainDate(task.dueDate),
      overdue: isOverdue(task, today),
      completedOn: task.completedAt && clock.date(task.completedAt),
    })),
  };
}

const isPhoto = (file) => file.kind === 'image' && file.src;

function badgeOf(item, answer) {
  if (!answer) return item.required ? { label: 'Required, not answered', tone: 'warning' } : { label: 'Not answered', tone: 'muted' };
  if (item.type === 'check') return { label: answer, tone: VERDICT_TONES[item.value] };
  return findingOf(item) && { label: findingOf(item), tone: 'danger' };
}

const taskLine = ({ title, status, assignee, dueDate }) => ({
  title,
  status: statusBadge(status),
  details: joined(assignee, dueDate && `Due ${formatPlainDate(dueDate)}`),
});

/** `{ checklist, findings }`. A finding's remark, tasks and photos are told once, with the finding, and its row points there. */
function viewChecklist(checklist, { tasks, files, clock }) {
  if (!checklist) return { checklist: null, findings: [] };
  const [tasksByItem, photosByItem] = [tasks, files.filter(isPhoto)].map((records) => groupBy(records, (record) => record.checklistItemId));
  const findings = [];
  function viewItem(item, section) {
    const answer = formatAnswer(item);
    const typed = item.type !== 'check' && answer;
    const row = {
      label: item.label,
      range: formatRange(item),
      badge: badgeOf(item, answer),
      [SHORT_ANSWER.test(answer) ? 'answer' : 'longAnswer']: typed,
      answeredBy: answer && item.answeredBy,
      answeredAt: answer && item.answeredAt && clock.writtenAndArrived(item.writtenAt, item.answeredAt),
    };
    const evidence = { remark: item.remark, tasks: tasksByItem.get(item.id)?.map(taskLine), photos: photosByItem.get(item.id) };
    if (!findingOf(item)) return { ...row, ...evidence, hasMore: present(row.longAnswer, ...Object.values(evidence)).length > 0 };
    const number = findings.length + 1;
    const photos = evidence.photos?.map((photo) => ({ ...photo, src: photo.large }));
    const details = joined(section, row.range && `Allowed: ${row.range}`, row.answeredBy, row.answeredAt);
    findings.push({ ...row, ...evidence, photos, number, details });
    return { ...row, finding: number };
  }
  const sections = checklist.sections.map(({ title, items }) => ({ title, items: items.map((item) => viewItem(item, title)) }));
  const { answered, total } = progressOf(itemsOf(checklist));
  return {
    checklist: { name: checklist.name, summary: joined(`${answered} of ${total} answered`, counted(findings.length, 'finding')), sections },
    findings,
  };
}

/** The figures that a reader looks for first. Only an inspection has them. */
function viewSummary({ checklist, signatures: all }, tasks) {
  if (!checklist) return null;
  const { answered, total, findings, missing } = progressOf(itemsOf(checklist));
  // One that was given for tasks, before the checklist was added, says nothing about these answers.
  const signatures = all.filter(({ covers }) => covers === 'checklist');
  const signed = signatures.filter(isValid).length;
  return present(
    // An unfinished inspection must not look like a passed one.
    {
      label: 'Findings',
      value: findings || (answered < total ? 'None so far' : 'None'),
      tone: findings ? 'danger' : answered < total ? 'muted' : 'primary',
    },
    { label: 'Checklist', value: `${answered} of ${total} answered`, tone: missing > 0 ? 'warning' : 'muted' },
    tasks.summary && { label: 'Tasks', value: tasks.summary, tone: 'muted' },
    signatures.length > 0 && { label: 'Sign-off', value: counted(signed, 'signature') || 'None in force', tone: signed ? 'primary' : 'warning' }
  ).map((figure) => ({ ...figure, value: String(figure.value) }));
}

function viewMedia(files, folders) {
  const byFolder = groupBy(files, (file) => folders.find(({ id }) => id === file.folderId)?.id);
  const loose = { name: folders.length > 0 ? 'Not in a folder' : null };
  const groups = [...folders, loose]
    .filter(({ id }) => byFolder.has(id))
    .map(({ id, name }) => ({ name, photos: byFolder.get(id).filter(isPhoto), others: byFolder.get(id).filter((file) => !isPhoto(file)) }));
  const photoCount = files.filter(isPhoto).length;
  return { groups, summary: joined(counted(photoCount, 'photo'), counted(files.length - photoCount, 'file')) };
}

function viewSignature(signature, { checklist, taskTitles, clock }) {
  const { name, role, state, signedAt, collectedBy, drawing, voidedAt, voidReason, covers, taskIds } = signature;
  const completed = taskIds.map((id) => taskTitles.get(id)).join('; ');
  const subject = covers === 'checklist' ? `the checklist “${checklist?.name}”` : `the completed tasks${completed && `: ${completed}`}`;
  return {
    name,
    role: SIGNER_ROLE_LABELS[role],
    drawing: drawing && renderDrawing(drawing),
    signed: joined(`Signed ${clock.dateAndTime(signedAt)}`, collectedBy && `Collected by ${collectedBy}`),
    standing: { voided: 'Voided', unmatched: 'Not in force' }[state],
    remark: {
      valid: `For ${subject}`,
      voided: voidedAt && `Voided on ${clock.dateAndTime(voidedAt)}${voidReason ? `: ${voidReason}` : ''}`,
      unmatched: 'What was signed differs from what this report shows.',
    }[state],
  };
}

/** The ids of the files that are shown large, with a finding. */
export function largePictures({ checklist, files }) {
  const findings = new Set(itemsOf(checklist).flatMap((item) => (findingOf(item) ? [item.id] : [])));
  return new Set(files.filter((file) => findings.has(file.checklistItemId)).map(({ id }) => id));
}

/**
 * `pictureOf(file, 'thumbnail' | 'preview')` and `linkTo(file)` give the addresses of a file's pictures and of the file itself, or nothing.
 * `logo` is passed on as it is. A shared page has an `expiresAt`; without one, this is a report.
 */
export function describeReport(contents, { pictureOf, linkTo = () => null, logo, expiresAt }) {
  const { organisation, audience, case: record } = contents;
  const clock = clockIn(organisation.timeZone);
  const taskTitles = new Map(contents.tasks.map(({ id, title }) => [id, title]));
  const aboutTask = ({ taskId }) => taskTitles.has(taskId) && `Task: ${taskTitles.get(taskId)}`;

  const files = contents.files.map((file) => ({
    ...file,
    name: file.caption ?? file.fileName,
    ending: /\.(\w{1,4})$/.exec(file.fileName)?.[1],
    size: formatSize(file.sizeBytes),
    details: joined(clock.dateAndTime(file.capturedAt), file.uploadedBy, aboutTask(file), file.internal && INTERNAL.label),
    markup: file.markup && renderDrawing(file.markup),
    src: pictureOf(file, 'thumbnail'),
    large: pictureOf(file, 'preview'),
    href: linkTo(file),
    lazy: Boolean(expiresAt),
  }));
  const tasks = viewTasks(contents, clock);
  const validity = expiresAt ? `This link works until ${clock.dateAndTime(expiresAt)}.` : `Report made on ${clock.dateAndTime(contents.madeAt)}.`;

  return {
    organisation: organisation.name,
    logo,
    internal: audience === 'team',
    isReport: !expiresAt,
    kind: expiresAt ? 'Read-only' : { team: 'Internal report', client: 'Case report' }[audience],
    date: clock.date(contents.madeAt),
    case: record,
    badges: present(statusBadge(record.status), record.urgent && URGENT),
    facts: viewFacts(record, clock),
    summary: viewSummary(contents, tasks),
    ...viewChecklist(contents.checklist, { tasks: contents.tasks, files, clock }),
    tasks,
    notes: contents.notes.map((note) => ({
      author: note.author,
      body: note.body,
      details: joined(
        clock.writtenAndArrived(note.writtenAt, note.createdAt),
        note.editedAt && (note.editor ? `Edited by ${note.editor}` : 'Edited'),
        aboutTask(note)
      ),
    })),
    media: viewMedia(files, contents.folders),
    signatures: contents.signatures.map((signature) => viewSignature(signature, { checklist: contents.checklist, taskTitles, clock })),
    closing: `${validity} Times are in ${organisation.timeZone.replaceAll('_', ' ')}.`,
  };
}
