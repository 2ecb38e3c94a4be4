import { makeDueOccurrences } from '../services/schedules/occurrences.js';

export default [{ name: 'make-due-occurrences', everySeconds: 5, run: makeDueOccurrences }];
