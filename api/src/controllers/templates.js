import { createTemplateSchema, TEMPLATE_LIMITS, updateTemplateSchema } from '@teamcase/domain/templates';
import { Template, TemplateSummary } from '../http/replySchemas.js';
import { route } from '../http/route.js';
import { createTemplate, deleteTemplate, getTemplate, listTemplates, updateTemplate } from '../services/checklists/templates.js';

const bodyLimit = TEMPLATE_LIMITS.bytes;

export default [
  route('GET /templates', { summary: 'List templates, without their contents', reply: TemplateSummary.array() }, () => listTemplates()),
  route(
    'POST /templates',
    { summary: 'Create a template', body: createTemplateSchema, bodyLimit, status: 201, reply: Template },
    ({ member, body }) => createTemplate(member, body)
  ),
  route('GET /templates/:id', { summary: 'Read a template', reply: Template }, ({ params }) => getTemplate(params.id)),
  route('PATCH /templates/:id', { summary: 'Edit a template', body: updateTemplateSchema, bodyLimit, reply: Template }, ({ member, params, body }) =>
    updateTemplate(member, params.id, body)
  ),
  route('DELETE /templates/:id', { summary: 'Delete a template', reply: TemplateSummary }, ({ member, params }) => deleteTemplate(member, params.id)),
];
