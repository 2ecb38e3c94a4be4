import { indexBacklog } from '../services/search/indexing.js';

// After an upgrade or an import, this leaves half of the time to others.
export default [{ name: 'index-for-search', everySeconds: 4, run: () => indexBacklog({ forMs: 2000 }) }];
