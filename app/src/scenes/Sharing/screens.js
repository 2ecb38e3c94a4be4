import HandoverScreen from './HandoverScreen';
import ShareLinksScreen from './ShareLinksScreen';

export default [
  { name: 'ShareLinks', component: ShareLinksScreen, path: 'cases/:caseId/share-links', options: { title: 'Share links' } },
  { name: 'Handover', component: HandoverScreen, path: 'cases/:caseId/handover', options: { title: 'Report and export' } },
];
