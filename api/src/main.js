import { serve } from './startup/serve.js';

await serve();
