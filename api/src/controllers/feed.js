import { feedQuerySchema } from '@teamcase/domain/feed';
import { FeedEntry } from '../http/replySchemas.js';
import { route } from '../http/route.js';
import { listFeed } from '../services/cases/feed.js';

export default [
  route(
    'GET /activity',
    { summary: "The team's activity across cases, newest first", query: feedQuerySchema, paged: true, reply: FeedEntry },
    ({ query }) => listFeed(query)
  ),
];
