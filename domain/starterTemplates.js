const task = (title, dueInDays) => ({ title, dueInDays, forOwner: true });
const internalTask = (title, dueInDays) => ({ ...task(title, dueInDays), internal: true });
const optional = (type, label, details) => ({ label, type, required: false, ...details });
const required = (type, label, details) => ({ label, type, required: true, ...details });

/** Templates for an organisation to adopt and then make its own. */
export const STARTER_TEMPLATES = {
  inspection: {
    name: 'Site inspection',
    description: 'Walk a site, record what passes and what fails, and hand over a report.',
    folders: ['Overview', 'Findings', 'Permits'],
    tasks: [internalTask('Arrange access to the site', 1), task('Carry out the inspection', 3), internalTask('Send the report', 5)],
    sections: [
      {
        title: 'Arrival',
        items: [required('date', 'Date of the visit'), optional('text', 'Person met on site'), required('photo', 'Front of the site')],
      },
      {
        title: 'Safety',
        items: [
          required('check', 'Escape routes are clear'),
          required('check', 'Fire extinguishers are in date'),
          required('check', 'Emergency lighting works'),
          optional('check', 'First aid kit is stocked'),
        ],
      },
      {
        title: 'Building',
        items: [
          required('check', 'No leaks or damp'),
          optional('check', 'Electrical panels are closed and labelled'),
          optional('number', 'Indoor temperature', { unit: '°C', min: 16, max: 28 }),
        ],
      },
      {
        title: 'Conclusion',
        items: [required('choice', 'Overall condition', { options: ['Good', 'Fair', 'Poor', 'Unsafe'] }), optional('text', 'Recommendations')],
      },
    ],
  },
  service: {
    name: 'Service call',
    description: 'Find the fault, fix it, and show the state before and after.',
    folders: ['Before', 'After', 'Paperwork'],
    tasks: [internalTask('Agree a time with the customer', 0), task('Diagnose and repair', 2), task('Confirm that the fix holds', 7)],
    sections: [
      {
        title: 'Before the work',
        items: [
          optional('text', 'Make, model and serial number'),
          required('photo', 'Equipment as found'),
          required('check', 'Equipment is isolated and safe to work on'),
        ],
      },
      {
        title: 'The work',
        items: [
          required('text', 'Fault found'),
          required('text', 'Work done'),
          optional('text', 'Parts used'),
          optional('number', 'Time on site', { unit: 'hours', min: null, max: null }),
        ],
      },
      {
        title: 'Before leaving',
        items: [
          required('check', 'Equipment passes its test run'),
          required('photo', 'Equipment as left'),
          required('choice', 'Outcome', { options: ['Fixed', 'Temporary fix', 'Waiting for parts', 'Beyond repair'] }),
          optional('date', 'Next service due'),
        ],
      },
    ],
  },
  project: {
    name: 'Internal project',
    description: 'Agree the goal, plan the work, and close with what was learned.',
    folders: ['Plans', 'Quotes', 'Results'],
    tasks: [task('Hold the kick-off meeting', 2), task('Agree the plan and budget', 7), task('Review progress', 21), task('Hand over', 42)],
    sections: [
      {
        title: 'Start',
        items: [required('text', 'Goal'), optional('text', 'Sponsor'), required('date', 'Target date'), optional('check', 'Budget is approved')],
      },
      {
        title: 'Finish',
        items: [
          required('choice', 'Result', { options: ['Delivered', 'Partly delivered', 'Stopped'] }),
          optional('check', 'Documents are filed'),
          optional('text', 'Lessons for next time'),
        ],
      },
    ],
  },
};
