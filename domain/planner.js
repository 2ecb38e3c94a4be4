import * as z from 'zod';
import { plainDate } from './fields.js';
import { shiftDate } from './recurrence.js';

export const MAX_PLANNED_TASKS = 5000;

export const weekQuerySchema = z.object({ from: plainDate('From') });

/** Seven days, starting with `from`. */
export const weekFrom = (from) => Array.from({ length: 7 }, (_, days) => shiftDate(from, days));
