import SignOffScreen from '../SignOff/SignOffScreen';
import TemplateEditorScreen from '../Templates/TemplateEditorScreen';
import TemplatesScreen from '../Templates/TemplatesScreen';
import ChecklistScreen from './ChecklistScreen';

export default [
  { name: 'Checklist', component: ChecklistScreen, path: 'cases/:caseId/checklist', options: { title: 'Checklist' } },
  // A stroke that begins at the edge would otherwise close the screen.
  { name: 'SignOff', component: SignOffScreen, path: 'cases/:caseId/sign-off', options: { title: 'Sign off', gestureEnabled: false } },
  { name: 'Templates', component: TemplatesScreen, path: 'templates', section: 'Settings', options: { title: 'Templates' } },
  {
    name: 'TemplateEditor',
    component: TemplateEditorScreen,
    path: 'template-editor/:templateId?',
    section: 'Settings',
    options: { title: 'Template' },
  },
];
