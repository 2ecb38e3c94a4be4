import { randomUUID } from 'node:crypto';

export const BOILER_ITEMS = [
  { label: 'Flue is clear', type: 'check', required: true },
  { label: 'Pressure', type: 'number', required: true, unit: 'bar', min: 1, max: 2.5 },
  { label: 'Remarks', type: 'text' },
  { label: 'Rating plate', type: 'photo', required: true },
];

/** A case that starts from a new template of these items. `read()` resolves to the items as they now stand. */
export async function caseWithChecklist(admin, items = BOILER_ITEMS, fields = {}) {
  const template = await admin.post('/templates', { name: `Boiler check ${randomUUID().slice(0, 4)}`, sections: [{ title: 'Boiler', items }] });
  const { id: caseId } = await admin.post('/cases', { title: 'Yearly service', templateId: template.id, ...fields });
  const read = async () => (await admin.get(`/cases/${caseId}/checklist`)).sections[0].items;
  return { caseId, template, read, items: await read() };
}

export const answer = (person, { id, version }, value) => person.patch(`/checklist-items/${id}`, { version, value });
