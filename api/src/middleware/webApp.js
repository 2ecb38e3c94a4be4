import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';
import helmet from 'helmet';
import { config } from '../config.js';

const dist = path.resolve(import.meta.dirname, '../../../app/web/dist');
const hashedFiles = path.join(dist, 'assets');

// Where the app was built to send crash reports, if anywhere.
const originsFile = path.join(dist, 'origins.json');
const outsideOrigins = existsSync(originsFile) ? JSON.parse(readFileSync(originsFile, 'utf8')) : [];

const publicOrigin = () => new URL(config.publicUrl).origin;
// Safari does not count a WebSocket to the page's own host as 'self'.
const liveOrigin = () => publicOrigin().replace(/^http/, 'ws');

const contentSecurityPolicy = helmet.contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    scriptSrc: ["'self'"],
    // react-native-web and styled-components write their style sheets at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", publicOrigin, 'blob:', 'data:'],
    mediaSrc: ["'self'", publicOrigin, 'blob:'],
    connectSrc: ["'self'", publicOrigin, liveOrigin, 'blob:', ...outsideOrigins],
    fontSrc: ["'self'"],
    manifestSrc: ["'self'"],
    workerSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
});

function setHeaders(response, file) {
  response.set('Cache-Control', file.startsWith(hashedFiles) ? 'public, max-age=31536000, immutable' : 'no-cache');
}

// Every screen has an address of its own, and the app finds the screen from it.
function sendPage(request, response, next) {
  if (request.path.startsWith('/assets/')) return next();
  response.sendFile('index.html', { root: dist, headers: { 'Cache-Control': 'no-cache' } }, (error) => {
    if (error && !response.headersSent) response.status(503).type('text').send('The browser app has not been built. Run "npm run build".');
  });
}

export default Router()
  .use(contentSecurityPolicy)
  .use(expressStaticGzip(dist, { enableBrotli: true, orderPreference: ['br'], serveStatic: { setHeaders } }))
  .get('/{*address}', sendPage);
