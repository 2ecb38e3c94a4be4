import { CHECK_LABELS, itemsOf, readAnswer, remarkSchema } from '@teamcase/domain/checklists';
import { formatPlainDate } from '@teamcase/domain/dates';
import { destroy, edit } from '../requests';

const pathOf = ({ caseId }) => `/cases/${caseId}/checklist`;
const lane = ({ caseId }) => `checklist/${caseId}`;
const show = ({ put }, checklist, { caseId }) => put.checklist({ caseId, checklist: checklist ?? null });

const itemEdit = {
  offline: 'queue',
  lane,
  route: ({ id, caseId }) => ['Checklist', { caseId, itemId: id }],
  send(attempt) {
    const read = async () => itemsOf(await attempt.api.get(pathOf(attempt))).find(({ id }) => id === attempt.id);
    return edit(attempt, `/checklist-items/${attempt.id}`, { read, extra: { writtenAt: attempt.writtenAt } });
  },
  show: ({ put }, item, { caseId }) => put.answers({ caseId, items: [item] }),
};

/** Its value is what was typed or tapped, and `item` holds what reading that takes: `{ type, unit, options }`. */
export const answerItem = {
  ...itemEdit,
  name: 'answerItem',
  labels: { value: 'Answer' },
  describe: ({ subject }) => `Answer to “${subject}”`,
  inWords(_name, value, { item }) {
    if (value === null || value === '') return 'No answer';
    if (item?.type === 'date' && !readAnswer(item, value).error) return formatPlainDate(value);
    return (item?.type === 'check' && CHECK_LABELS[value]) || [value, item?.unit].filter((part) => part != null).join(' ');
  },
  parse({ item, values }) {
    // Without its item, the server does the reading.
    const { value, error } = item ? readAnswer(item, values.value) : values;
    return error ? { fields: { value: error } } : { values: { value } };
  },
};

export const remarkItem = {
  ...itemEdit,
  name: 'remarkItem',
  schema: remarkSchema,
  labels: { remark: 'Remark' },
  describe: ({ subject }) => `Remark on “${subject}”`,
};

export const addChecklist = {
  name: 'addChecklist',
  lane,
  describe: ({ subject }) => `Add the checklist “${subject}”`,
  send: (attempt) => attempt.api.post(pathOf(attempt), { id: attempt.id, templateId: attempt.templateId }),
  show,
};

export const shareChecklist = {
  name: 'shareChecklist',
  lane,
  describe: ({ values }) => (values.shared ? 'Show the checklist on shared pages' : 'Hide the checklist from shared pages'),
  send: (attempt) => attempt.api.patch(pathOf(attempt), attempt.values),
  show,
};

export const removeChecklist = {
  name: 'removeChecklist',
  lane,
  describe: () => 'Remove the checklist',
  async send(attempt) {
    // A repeat must not take away the checklist that someone has added since.
    const current = attempt.sent && (await attempt.api.get(pathOf(attempt)));
    if (current && current.id !== attempt.id) return current;
    await destroy(attempt, pathOf(attempt));
  },
  show,
};
