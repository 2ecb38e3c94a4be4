import { route } from '../http/route.js';
import { listMembers } from '../services/members.js';

export default [route('GET /members', { summary: 'The team, former members included' }, listMembers)];
