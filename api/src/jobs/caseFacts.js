import { workOutPendingFacts } from '../services/cases/caseFacts.js';

export default [{ name: 'work-out-case-facts', everySeconds: 4, run: () => workOutPendingFacts({ forMs: 1500 }) }];
