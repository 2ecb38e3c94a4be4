import { caseErrors, isArchived } from './cases.js';
import { errors } from './errors.js';

export const isOwner = (member) => member.role === 'owner';
export const isAdmin = (member) => member.role === 'admin' || isOwner(member);

const ownsCase = (member, caseRecord) => isAdmin(member) || caseRecord.ownerMemberId === member.id;
const editsCase = (member, caseRecord) => ownsCase(member, caseRecord) || caseRecord.assigneeMemberIds.includes(member.id);

const anyMember = { who: 'members', allows: () => true };
const admins = { who: 'admins and the owner', allows: isAdmin };
const organisationOwner = { who: "the organisation's owner", allows: isOwner };
const caseOwner = { who: "the case's owner and admins", allows: ownsCase };
const caseEditors = { who: "the case's owner, people with a task in it, and admins", allows: editsCase };

// Each rule is called as (member, case, item). An archived case refuses everything that is not marked `whenArchived`.
const RULES = {
  addToCase: anyMember,
  editCase: caseEditors,
  changeCaseOwner: caseOwner,
  archiveCase: caseOwner,
  repeatCase: caseOwner,
  // Takes a schedule in place of the case.
  editSchedule: { ...caseOwner, who: "the schedule's owner and admins" },
  shareCase: caseOwner,
  manageShareLinks: { ...caseOwner, whenArchived: true },
  restoreCase: { ...admins, whenArchived: true },
  deleteCase: { ...admins, whenArchived: true },
  reopenSignOff: admins,
  editTask: {
    who: "the task's assignee or creator, the case's owner and admins",
    allows: (member, caseRecord, task) => ownsCase(member, caseRecord) || [task.assigneeMemberId, task.createdBy].includes(member.id),
  },
  deleteTask: {
    who: "admins, and the task's creator while it is still to do,",
    allows: (member, caseRecord, task) => isAdmin(member) || (task.createdBy === member.id && task.status === 'todo'),
  },
  editMedia: { who: 'its uploader and admins', allows: (member, caseRecord, item) => isAdmin(member) || item.uploadedBy === member.id },
  editNote: { who: 'its author and admins', allows: (member, caseRecord, note) => isAdmin(member) || note.createdBy === member.id },
  restoreFromTrash: {
    who: 'admins, and whoever deleted it,',
    allows: (member, caseRecord, entry) => isAdmin(member) || entry.deletedBy === member.id,
  },
  manageTrash: admins,
  importCases: admins,
  manageTemplates: admins,
  manageUsers: admins,
  manageAdmins: organisationOwner,
  manageOrganisation: organisationOwner,
};

export const ACTIONS = Object.keys(RULES);

const isFrozen = (rule, caseRecord) => Boolean(caseRecord) && isArchived(caseRecord) && !rule.whenArchived;

/** Whether to offer an action: `can(member, 'editTask', caseRecord, task)`. */
export function can(member, action, caseRecord, item) {
  const rule = RULES[action];
  return !isFrozen(rule, caseRecord) && rule.allows(member, caseRecord, item);
}

/** The same question on the server, where "no" is a refusal that says why. */
export function authorise(member, action, caseRecord, item) {
  const rule = RULES[action];
  if (!rule.allows(member, caseRecord, item)) throw errors.forbidden({ who: rule.who });
  if (isFrozen(rule, caseRecord)) throw caseErrors.caseArchived();
}

/** The action that inviting or removing someone in this role takes. */
export const actionToManage = (role) => (role === 'user' ? 'manageUsers' : 'manageAdmins');
