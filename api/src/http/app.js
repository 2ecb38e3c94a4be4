import { errors } from '@teamcase/domain/errors';
import express from 'express';
import helmet from 'helmet';
import morgan from 'morgan';
import { config } from '../config.js';
import { describeRequest, replyWithError } from '../middleware/replyWithError.js';
import webApp from '../middleware/webApp.js';
import { createRouter } from './router.js';

const requestLine = (tokens, req, res) =>
  `${tokens.date(req, res, 'iso')} ${describeRequest(req)} ${tokens.status(req, res) ?? '-'} ${tokens['response-time'](req, res, 1) ?? '-'} ms`;

export function createApp(routes) {
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.set('etag', false);
  app.locals.routes = routes;
  app.disable('x-powered-by');
  if (config.logRequests) app.use(morgan(requestLine));

  // Pages relax this policy for themselves. Anything else that a browser opens here can load and run nothing.
  const contentSecurityPolicy = { useDefaults: false, directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] } };
  // The app may be open at 127.0.0.1 while signed addresses name localhost, and only a signature opens a file anyway.
  app.use(helmet({ contentSecurityPolicy, crossOriginResourcePolicy: false }));

  app.get('/', (req, res) => res.redirect('/app/'));
  app.use('/app', webApp);
  app.use((req, res, next) => {
    res.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(createRouter(routes));
  app.use((req, res, next) => next(errors.notFound()));
  app.use(replyWithError);
  return app;
}
