// The records in replies, for the OpenAPI file. Nothing checks a reply against them at run time; api/test/openapi.test.js does.
import { CASE_FIELDS, CASE_STATUSES } from '@teamcase/domain/cases';
import { ITEM_TYPE_LABELS } from '@teamcase/domain/checklists';
import { drawingSchema } from '@teamcase/domain/drawing';
import { MEDIA_FIELDS, MEDIA_KINDS, MEDIA_STATES } from '@teamcase/domain/media';
import { INVITE_MAIL_PROBLEMS, INVITE_ROLES, ROLES } from '@teamcase/domain/members';
import { NOTE_FIELDS } from '@teamcase/domain/notes';
import { MOST_UNREAD, NOTIFICATION_KINDS } from '@teamcase/domain/notifications';
import { sealedNames } from '@teamcase/domain/recordFields';
import { MATCH_LABELS } from '@teamcase/domain/search';
import { SIGNATURE_STATES, SIGNER_ROLE_LABELS, statementSchema } from '@teamcase/domain/signatures';
import { SITE_LIMITS } from '@teamcase/domain/sites';
import { TASK_FIELDS, TASK_STATUSES } from '@teamcase/domain/tasks';
import { TRASH_TYPE_LABELS } from '@teamcase/domain/trash';
import * as z from 'zod';

const record = (name, shape) => z.object(shape).meta({ id: name });

const id = z.guid();
const text = z.string();
const count = z.int();
const flag = z.boolean();
const time = z.iso.datetime();
const date = z.iso.date();
const internal = flag.describe('Its own mark. Its folder, task or checklist can keep it from clients too.');
const inOrganisation = { id, orgId: id };
const inCase = { ...inOrganisation, caseId: id };
const textsOf = (fields) => Object.fromEntries(sealedNames(fields).map((name) => [name, fields[name].initial === null ? text.nullable() : text]));
const itemType = z.enum(Object.keys(ITEM_TYPE_LABELS));

export const Tokens = record('Tokens', {
  accessToken: text,
  refreshToken: text.optional().describe('Left out when it travels in a cookie.'),
});

export const Organisation = record('Organisation', { id, name: text, timeZone: text, ownerId: id.describe("A member's id."), createdAt: time });

export const Logo = record('Logo', { id, url: text.describe('A PNG, as a data: address.'), width: z.int(), height: z.int() });

export const Member = record('Member', {
  ...inOrganisation,
  userId: id.nullable().describe('Null once the person has deleted their account. Their `email` is then empty.'),
  email: text,
  displayName: text,
  role: z.enum(ROLES),
  joinedAt: time,
  active: flag.describe('False for someone who has left.'),
});

export const Membership = record('Membership', { ...Member.shape, organisation: Organisation });

export const Invite = record('Invite', {
  ...inOrganisation,
  email: text,
  role: z.enum(INVITE_ROLES),
  invitedBy: id,
  status: z.enum(['pending', 'accepted', 'declined', 'cancelled', 'expired']),
  mailProblem: z.enum(INVITE_MAIL_PROBLEMS).nullable().describe('Set when its latest mail is waiting for another try, or was refused for good.'),
  createdAt: time,
  expiresAt: time,
});

export const SignUp = record('SignUp', { inviteOnly: flag });

export const Founding = record('Founding', { refusal: z.object({ code: text, message: text }).nullable() });

export const Account = record('Account', {
  user: z.object({ id, email: text }),
  memberships: z.array(Membership),
  invites: z.array(z.object({ id, role: z.enum(INVITE_ROLES), expiresAt: time, organisationName: text, invitedByName: text })),
});

export const Case = record('Case', {
  ...inOrganisation,
  refCode: text.describe('Such as C-0042.'),
  refNumber: count,
  ...textsOf(CASE_FIELDS),
  status: z.enum(CASE_STATUSES),
  statusBeforeArchive: z.enum(CASE_STATUSES).nullable(),
  urgent: flag,
  ownerMemberId: id,
  createdBy: id,
  createdAt: time,
  updatedAt: time,
  version: count,
  taskCount: count.describe('Without cancelled tasks.'),
  openTaskCount: count,
  nextDueDate: date.nullable().describe('Of the earliest open task.'),
  assigneeMemberIds: z.array(id),
  openAssigneeMemberIds: z.array(id),
  unansweredRequiredCount: count,
  findingCount: count.describe('Checklist answers that failed or are out of range.'),
  closedAt: time.nullable().describe('Cleared by reopening, and kept through archiving.'),
  siteId: text.nullable().describe('The same for all cases at one location, however it is spelt.'),
  scheduleId: id.nullable().describe('The schedule that made it, or that was made from it.'),
  occurrenceDate: date.nullable().describe('The date for which a schedule made it.'),
  coverMediaId: id.nullable(),
  cover: z.object({ mediaId: id, thumbnailUrl: text }).nullable(),
  matchedIn: z
    .array(z.enum(Object.keys(MATCH_LABELS)))
    .optional()
    .describe('Only in a search.'),
});

export const MissingCases = record('MissingCases', { ids: z.array(id) });

export const CaseCounts = record('CaseCounts', {
  counts: z.record(z.enum(CASE_STATUSES), count),
  exact: flag.describe('False when the counts are lower bounds.'),
});

export const ActivityEntry = record('ActivityEntry', {
  ...inCase,
  ordinal: count,
  actorMemberId: id,
  via: z.enum(['import', 'schedule']).nullable().describe("Set for what was done in the actor's name."),
  type: text.describe('Such as case_created, status_changed, task_assigned, media_added or link_created.'),
  payload: z.looseObject({}).describe('May hold `subject`, the name of the thing, and `changes`, as `{ field: { from, to } }`.'),
  at: time,
});

export const FeedEntry = record('FeedEntry', { ...ActivityEntry.shape, case: z.object({ id, refCode: text, title: text }) });

export const Notification = record('Notification', {
  id,
  key: text.describe('What a device remembers having shown.'),
  type: z.enum(Object.keys(NOTIFICATION_KINDS)),
  actorMemberId: id.nullable().describe('Null for a reminder, and for what a schedule did.'),
  caseId: id.nullable(),
  taskId: id.nullable(),
  noteId: id.nullable(),
  checklistItemId: id.nullable(),
  count: count.describe('How many things one act concerned. Only the ids that they share are set.'),
  title: text,
  body: text,
  quote: text.nullable().describe('The beginning of the note.'),
  createdAt: time,
  readAt: time.nullable(),
});

export const Unread = record('Unread', { count: count.describe(`It stops at ${MOST_UNREAD}.`) });

export const Task = record('Task', {
  ...inCase,
  ...textsOf(TASK_FIELDS),
  assigneeMemberId: id.nullable(),
  dueDate: date.nullable(),
  status: z.enum(TASK_STATUSES),
  urgent: flag,
  internal,
  position: z.number(),
  checklistItemId: id.nullable(),
  pending: flag.describe('Open, in a case that is not archived.'),
  completedAt: time.nullable(),
  createdBy: id,
  createdAt: time,
  updatedAt: time,
  version: count,
});

export const OpenTask = record('OpenTask', {
  ...Task.shape,
  case: Case.pick({ id: true, refCode: true, title: true, locationText: true, ownerMemberId: true, status: true }),
});

export const Note = record('Note', {
  ...inCase,
  taskId: id.nullable(),
  ...textsOf(NOTE_FIELDS),
  ordinal: count,
  pinned: flag,
  shared: flag,
  sharedBy: id.nullable(),
  createdBy: id,
  createdAt: time,
  writtenAt: time.nullable(),
  editedAt: time.nullable(),
  editedBy: id.nullable(),
  mentionedMemberIds: z.array(id),
  mentionedAs: z.record(id, text).describe('For each mentioned member, the name that follows an @ in `body`.'),
  version: count,
});

export const Folder = record('Folder', { ...inCase, name: text, internal, position: count, itemCount: count, createdAt: time });

const Drawing = record('Drawing', drawingSchema('Drawing').shape);

export const MediaItem = record('MediaItem', {
  ...inCase,
  folderId: id.nullable(),
  taskId: id.nullable(),
  checklistItemId: id.nullable(),
  kind: z.enum(MEDIA_KINDS),
  state: z.enum(MEDIA_STATES),
  ...textsOf(MEDIA_FIELDS),
  markup: Drawing.nullable(),
  mimeType: text,
  sizeBytes: count,
  receivedBytes: count.describe('Where an unfinished upload resumes.'),
  width: count.nullable(),
  height: count.nullable(),
  pageCount: count.nullable().describe('Of a PDF.'),
  internal,
  preparing: flag.describe('True until its pictures, or its copy for clients, have been made or given up.'),
  clientsCanDownload: flag.describe('False for an image or video of which there is no copy without metadata.'),
  storageKey: text,
  thumbnailKey: text.nullable(),
  thumbnailUrl: text.nullable(),
  previewUrl: text.nullable(),
  urlsExpireAt: time.nullable(),
  capturedAt: time,
  uploadedBy: id,
  uploadedAt: time,
});

export const SignedAddress = record('SignedAddress', { url: text, expiresAt: time, fileName: text.optional().describe('Of a ZIP or CSV file.') });

export const ShareLink = record('ShareLink', {
  ...inCase,
  includeMedia: flag,
  createdBy: id,
  createdAt: time,
  expiresAt: time,
  revokedAt: time.nullable(),
  viewCount: count,
  url: text.optional().describe('Only in the reply that creates the link.'),
});

export const ChecklistItem = record('ChecklistItem', {
  id,
  label: text,
  type: itemType,
  required: flag,
  unit: text.nullable(),
  min: z.number().nullable(),
  max: z.number().nullable(),
  options: z.array(text).nullable(),
  value: z.union([text, z.number()]).nullable(),
  remark: text,
  photoCount: count,
  answeredBy: id.nullable(),
  answeredAt: time.nullable(),
  writtenAt: time.nullable(),
  version: count,
});

const sectionsOf = (item) => z.array(z.object({ title: text, items: z.array(item) }));

export const Checklist = record('Checklist', { ...inCase, name: text, shared: flag, sections: sectionsOf(ChecklistItem) });

export const Signature = record('Signature', {
  ...inCase,
  name: text,
  role: z.enum(Object.keys(SIGNER_ROLE_LABELS)),
  drawing: Drawing,
  statement: statementSchema.describe('What the signer was shown.'),
  state: z.enum(SIGNATURE_STATES).describe('It is `unmatched` while the case does not hold exactly what the statement says.'),
  collectedBy: id,
  signedAt: time,
  receivedAt: time,
  voidedBy: id.nullable(),
  voidedAt: time.nullable(),
  voidReason: text.nullable(),
});

export const TemplateSummary = record('TemplateSummary', {
  ...inOrganisation,
  name: text,
  description: text,
  folderCount: count,
  taskCount: count,
  itemCount: count,
  updatedAt: time,
  version: count,
});

const question = ChecklistItem.pick({ label: true, type: true, required: true, unit: true, min: true, max: true, options: true });

export const Template = record('Template', {
  ...TemplateSummary.shape,
  folders: z.array(text),
  internalFolders: z.array(text),
  tasks: z.array(z.object({ title: text, dueInDays: count.nullable(), forOwner: flag, internal: flag.optional() })),
  sections: sectionsOf(question.partial({ unit: true, min: true, max: true, options: true })),
});

export const TrashEntry = record('TrashEntry', {
  ...inCase,
  type: z.enum(Object.keys(TRASH_TYPE_LABELS)),
  recordId: id,
  name: text.describe("A title, a file's name or the beginning of a note."),
  deletedBy: id,
  deletedAt: time,
  purgeAt: time.describe('When it goes for good.'),
  case: Case.pick({ id: true, refCode: true, title: true, status: true }),
});

export const Count = record('Count', { count });

export const Suggestion = record('Suggestion', {
  id: id.describe('Of the last case with this value.'),
  locationText: text.nullable(),
  externalRef: text.nullable(),
});

export const EarlierCase = record('EarlierCase', {
  ...{ id, refCode: text, title: text, status: z.enum(CASE_STATUSES), createdAt: time, findingCount: count },
  findings: z.array(z.object({ label: text, answer: text, remark: text })).describe(`The first ${SITE_LIMITS.findings}.`),
  pinnedNote: z
    .object({ body: text.describe(`Its first ${SITE_LIMITS.noteLength} characters.`), mentionedAs: z.record(z.string(), text) })
    .nullable(),
});
