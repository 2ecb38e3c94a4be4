import { randomInt } from 'node:crypto';
import getPort from 'get-port';

// A server binds its port seconds after this chose it. The system hands out ports from 32768 up, and could give one of those away meanwhile.
export const freePort = () => getPort({ host: '127.0.0.1', port: Array.from({ length: 5 }, () => randomInt(12_000, 32_768)) });
