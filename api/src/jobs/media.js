import { renderers } from '../services/media/files.js';
import { makePreviews, previewJob, resumePreparing } from '../services/media/previews.js';
import { purgeAbandonedUploads, REMOVE_FILES_JOB, removeFiles } from '../services/media/removal.js';

export default [
  // Few retries, since a file that crashes the renderer holds up the others each time.
  ...Object.keys(renderers).map((lane) => ({
    name: previewJob(lane),
    run: (data) => makePreviews(lane, data),
    options: { retryLimit: 5, retryDelay: 10 },
  })),
  { name: 'resume-preparing-files', everySeconds: 30, run: resumePreparing },
  // With the waits doubling, this outlasts a file store that is away for days.
  { name: REMOVE_FILES_JOB, run: removeFiles, options: { retryLimit: 16 } },
  { name: 'purge-abandoned-uploads', everySeconds: 3600, run: purgeAbandonedUploads },
];
