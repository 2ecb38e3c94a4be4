import TemplateEditorScreen from '../Templates/TemplateEditorScreen';
import TemplatesScreen from '../Templates/TemplatesScreen';
import ChecklistScreen from './ChecklistScreen';

export default [
  { name: 'Checklist', component: ChecklistScreen, path: 'cases/:caseId/checklist', options: { title: 'Checklist' } },
  { name: 'Templates', component: TemplatesScreen, path: 'templates', options: { title: 'Templates' } },
  { name: 'TemplateEditor', component: TemplateEditorScreen, path: 'template-editor/:templateId?', options: { title: 'Template' } },
];
