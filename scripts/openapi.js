import { writeFileSync } from 'node:fs';
import { describeApi, OPENAPI_FILE } from './describeApi.js';

writeFileSync(OPENAPI_FILE, `${JSON.stringify(await describeApi(), null, 2)}\n`);
