// Ends the renderer's process when it outgrows its memory. It is a thread of its own, because a decoder may block the main one.
import { workerData } from 'node:worker_threads';

const CHECK_EVERY_MS = 10;

setInterval(() => process.memoryUsage.rss() > workerData.memoryLimit && process.kill(process.pid, 'SIGKILL'), CHECK_EVERY_MS);
