import { randomUUID } from 'node:crypto';
import { invalidField } from '@teamcase/domain/errors';
import { authorise } from '@teamcase/domain/permissions';
import { fold } from '@teamcase/domain/typedText';
import { EMPTY_TEMPLATE, TEMPLATE_LIMITS, templateCounts, templateErrors } from '@teamcase/domain/templates';
import { now, takeTurn } from '../../db/scope.js';
import { Template, TemplateContent } from '../../models/template.js';
import { requireVersion } from '../cases/caseAccess.js';
import { announce } from '../common/changes.js';

/** Names, descriptions and counts, in alphabetical order. */
export const listTemplates = async () => (await Template.findAll()).sort((a, b) => a.name.localeCompare(b.name));

export async function getTemplate(templateId) {
  const [template, content] = await Promise.all([Template.get(templateId), TemplateContent.get(templateId)]);
  return { ...template, ...content, internalFolders: content.internalFolders ?? [] };
}

/** The template that a request names in its `templateId` field. */
export async function chosenTemplate(templateId) {
  if (!(await Template.find(templateId))) throw invalidField('templateId', 'This template no longer exists. Choose another.');
  return getTemplate(templateId);
}

/** One change to an organisation's templates at a time, so that the checks of names, number and version hold. */
function beginChange(member) {
  authorise(member, 'manageTemplates');
  takeTurn(`templates ${member.orgId}`);
  return listTemplates();
}

/** Stores a new template, or the changes to the one that stood `before`. */
function store(templates, template, before) {
  if (templates.some(({ id, name }) => id !== template.id && fold(name) === fold(template.name))) {
    throw invalidField('name', 'Another template already has this name.');
  }
  const { folders, internalFolders, tasks, sections, ...summary } = template;
  const put = (table, values) => (before ? table.update(before, values) : table.insert(values));
  const stored = put(Template, { ...summary, ...templateCounts(template), updatedAt: now() });
  put(TemplateContent, { id: template.id, folders, internalFolders, tasks, sections });
  announce({ type: 'template', id: template.id });
  return { ...stored, folders, internalFolders, tasks, sections };
}

export async function createTemplate(member, { id = randomUUID(), ...fields }) {
  const templates = await beginChange(member);
  if (templates.some((template) => template.id === id)) return getTemplate(id);
  if (templates.length >= TEMPLATE_LIMITS.perOrganisation) throw templateErrors.tooManyTemplates();
  return store(templates, { ...EMPTY_TEMPLATE, ...fields, id, version: 1 });
}

export async function updateTemplate(member, templateId, { version, ...values }) {
  const templates = await beginChange(member);
  const before = await getTemplate(templateId);
  requireVersion(before, version);
  return store(templates, { ...before, ...values, version: version + 1 }, before);
}

export async function deleteTemplate(member, templateId) {
  await beginChange(member);
  const template = await Template.get(templateId);
  Template.remove(templateId);
  announce({ type: 'template', id: templateId });
  return template;
}
