import { STARTER_TEMPLATES } from '@teamcase/domain/starterTemplates';

export default async function ({ owner, caseRecord }) {
  const template = await owner.post('/templates', STARTER_TEMPLATES.inspection);
  const checklist = await owner.post(`/cases/${caseRecord.id}/checklist`, { templateId: template.id });
  const note = await owner.post(`/cases/${caseRecord.id}/notes`, { body: 'The key is at reception' });
  const [item] = checklist.sections[1].items;
  const ofCase = { params: { id: caseRecord.id } };
  const ofTemplate = { params: { id: template.id } };
  const ofNote = { params: { id: note.id } };
  const templateFields = {
    name: 'Boiler check',
    description: 'Yearly',
    folders: ['Before'],
    tasks: [{ title: 'Book a visit', dueInDays: 2, forOwner: true }],
    sections: [{ title: 'Readings', items: [{ label: 'Pressure', type: 'number', required: true, unit: 'bar', min: 1, max: 2 }] }],
  };
  return {
    'GET /cases/:id/notes': ofCase,
    'POST /cases/:id/notes': { ...ofCase, body: { body: 'Mind the step' } },
    'GET /notes/:id': ofNote,
    'PATCH /notes/:id': { ...ofNote, body: { version: 1, body: 'The key is next door', pinned: true, shared: true } },
    'DELETE /notes/:id': ofNote,
    'GET /templates': {},
    'POST /templates': { body: templateFields },
    'GET /templates/:id': ofTemplate,
    'PATCH /templates/:id': { ...ofTemplate, body: { version: 1, ...templateFields, name: 'Boiler service' } },
    'DELETE /templates/:id': ofTemplate,
    'GET /cases/:id/checklist': ofCase,
    'POST /cases/:id/checklist': { ...ofCase, body: { templateId: template.id } },
    'PATCH /cases/:id/checklist': { ...ofCase, body: { shared: true } },
    'DELETE /cases/:id/checklist': ofCase,
    'POST /cases/:id/checklist/answers': { ...ofCase, body: { answers: [{ id: item.id, version: 1, value: 'pass' }] } },
    'PATCH /checklist-items/:id': { params: { id: item.id }, body: { version: 1, value: 'fail' } },
  };
}
