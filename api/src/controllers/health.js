import { route } from '../http/route.js';
import { checkHealth } from '../services/upkeep/health.js';

export default [route('GET /healthz', { summary: 'Answers 200 when the database does', access: 'public' }, checkHealth)];
