import CaseDetailScreen from './CaseDetailScreen';
import CaseEditorScreen from './CaseEditorScreen';

export default [
  { name: 'CaseDetail', component: CaseDetailScreen, path: 'cases/:caseId', options: { title: 'Case' } },
  { name: 'CaseEditor', component: CaseEditorScreen, path: 'case-editor/:caseId?', options: { title: 'Case editor' } },
];
