import MediaViewerScreen from './MediaViewerScreen';

// Swiping in from the edge would otherwise close the viewer instead of showing the previous item.
const options = { title: 'Photos and files', gestureEnabled: false };

export default [{ name: 'MediaViewer', component: MediaViewerScreen, path: 'cases/:caseId/media/:mediaId', options }];
