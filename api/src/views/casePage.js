// Turns a dossier's contents into what the templates show. The shared page and the report are this one view.
import { STATUS_LABELS } from '@teamcase/domain/activity';
import { CASE_FIELD_LABELS } from '@teamcase/domain/cases';
import { findingOf, formatAnswer, formatRange, itemsOf, progressOf } from '@teamcase/domain/checklists';
import { formatPlainDate, isOverdue, wallClock } from '@teamcase/domain/dates';
import { formatSize } from '@teamcase/domain/fileSize';
import { renderCase } from './templates.js';
import { counted, groupBy, joined } from './wording.js';

function writtenAndArrived(clock, writtenAt, arrivedAt) {
  const [written, arrived] = [writtenAt ?? arrivedAt, arrivedAt].map((time) => clock.dateAndTime(time));
  return written === arrived ? arrived : `${written} (arrived ${arrived})`;
}

const TONES = { open: 'info', todo: 'info', in_progress: 'primary', on_hold: 'warning', done: 'primary' };
const VERDICT_TONES = { pass: 'primary', fail: 'danger', na: 'muted' };
const statusBadge = (status) => ({ label: STATUS_LABELS[status], tone: TONES[status] ?? 'muted' });

function clockIn(timeZone) {
  const dayOf = (moment) => wallClock(timeZone, moment).date;
  return {
    dayOf,
    date: (moment) => formatPlainDate(dayOf(moment)),
    dateAndTime(moment) {
      const { date, time } = wallClock(timeZone, moment);
      return `${formatPlainDate(date)}, ${time}`;
    },
  };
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
      ...task,
      status: statusBadge(task.status),
      due: task.dueDate && formatPlainDate(task.dueDate),
      overdue: isOverdue(task, today),
      completedOn: task.completedAt && clock.date(task.completedAt),
    })),
  };
}

const isPhoto = (file) => file.kind === 'image' && file.src;

function viewChecklist(checklist, { tasks, files, clock }) {
  const [tasksByItem, photosByItem] = [tasks, files.filter(isPhoto)].map((records) => groupBy(records, (record) => record.checklistItemId));
  const viewItem = (item) => ({
    label: item.label,
    range: formatRange(item),
    answer: formatAnswer(item),
    verdict: item.type === 'check' && VERDICT_TONES[item.value],
    outOfRange: item.type === 'number' && findingOf(item),
    required: item.required,
    answeredBy: item.answeredBy,
    answeredAt: item.answeredAt && writtenAndArrived(clock, item.writtenAt, item.answeredAt),
    tasks: tasksByItem.get(item.id)?.map(({ title, status }) => ({ title, status: STATUS_LABELS[status] })),
    photos: photosByItem.get(item.id),
  });
  const { answered, total, findings } = progressOf(itemsOf(checklist));
  return {
    name: checklist.name,
    summary: joined(`${answered} of ${total} answered`, counted(findings, 'finding')),
    sections: checklist.sections.map(({ title, items }) => ({ title, items: items.map(viewItem) })),
  };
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

/**
 * `pictureOf(file)` and `linkTo(file)` give the addresses of a file's thumbnail and of the file itself, or nothing. A shared page has an
 * `expiresAt`; without one, this is a report.
 */
export function renderCasePage(contents, { pictureOf, linkTo, expiresAt }) {
  const { organisation, audience, tasks } = contents;
  const clock = clockIn(organisation.timeZone);
  const taskTitles = new Map(tasks.map(({ id, title }) => [id, title]));
  const aboutTask = ({ taskId }) => taskTitles.has(taskId) && `Task: ${taskTitles.get(taskId)}`;

  const files = contents.files.map((file) => ({
    ...file,
    name: file.caption ?? file.fileName,
    ending: /\.(\w{1,4})$/.exec(file.fileName)?.[1],
    size: formatSize(file.sizeBytes),
    details: joined(clock.dateAndTime(file.capturedAt), file.uploadedBy, aboutTask(file)),
    src: pictureOf(file),
    href: linkTo(file),
    lazy: Boolean(expiresAt),
  }));

  return renderCase({
    organisation: organisation.name,
    timeZone: organisation.timeZone.replaceAll('_', ' '),
    internal: audience === 'team',
    kind: expiresAt ? 'Read-only' : { team: 'Internal report', client: 'Case report' }[audience],
    madeAt: clock.dateAndTime(contents.madeAt),
    availableUntil: expiresAt && clock.dateAndTime(expiresAt),
    case: contents.case,
    status: statusBadge(contents.case.status),
    facts: viewFacts(contents.case, clock),
    tasks: viewTasks(contents, clock),
    checklist: contents.checklist && viewChecklist(contents.checklist, { tasks, files, clock }),
    notes: contents.notes.map((note) => ({
      ...note,
      details: joined(writtenAndArrived(clock, note.writtenAt, note.createdAt), note.editedAt && 'Edited', aboutTask(note)),
    })),
    media: viewMedia(files, contents.folders),
  });
}
