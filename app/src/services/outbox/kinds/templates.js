import { TEMPLATE_FIELD_LABELS, templateSchema } from '@teamcase/domain/templates';
import { mergeTemplate } from '../../templates/mergeTemplate';
import { create, destroy, edit } from '../requests';

const pathOf = ({ id }) => `/templates/${id}`;
const namesIn = (part) => (typeof part === 'string' ? part : [part.title ?? part.label, ...(part.items ?? []).map(namesIn)].join(', '));

const form = {
  offline: 'draft',
  schema: templateSchema,
  labels: TEMPLATE_FIELD_LABELS,
  inWords: (_name, value) => (Array.isArray(value) ? value.map(namesIn).join('; ') : value),
  show: ({ put }, template) => put.template(template),
};

export const createTemplate = {
  ...form,
  name: 'createTemplate',
  describe: () => 'New template',
  route: ({ starter }) => ['TemplateEditor', { starter }],
  send: (attempt) => create(attempt, '/templates', pathOf(attempt)),
};

export const updateTemplate = {
  ...form,
  name: 'updateTemplate',
  keepsBefore: true,
  merge: mergeTemplate,
  describe: ({ subject }) => `Changes to the template “${subject}”`,
  route: ({ id }) => ['TemplateEditor', { templateId: id }],
  send: (attempt) => edit(attempt, pathOf(attempt)),
};

export const deleteTemplate = {
  name: 'deleteTemplate',
  describe: ({ subject }) => `Delete the template “${subject}”`,
  send: (attempt) => destroy(attempt, pathOf(attempt)),
  show: ({ remove }, _template, { id }) => remove.template({ id }),
};
