import { createHash } from 'node:crypto';
import { PRINT_SCRIPT, renderNotice } from '../views/templates.js';

const POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src 'self' data:; base-uri 'none'; form-action 'none'; frame-ancestors 'none'";

/** Keeps an address that holds a secret out of search engines. Every reply already forbids caching and sends no referrer. */
export const UNLISTED = { 'X-Robots-Tag': 'noindex, nofollow, noarchive' };

/** For a page that runs no script. */
export const PAGE_HEADERS = { ...UNLISTED, 'Content-Type': 'text/html; charset=utf-8', 'Content-Security-Policy': POLICY };

/** A report may run one thing: its Print button. */
export const REPORT_HEADERS = {
  ...PAGE_HEADERS,
  'Content-Security-Policy': `${POLICY}; script-src 'unsafe-hashes' 'sha256-${createHash('sha256').update(PRINT_SCRIPT).digest('base64')}'`,
};

/** A refusal, for someone who opened an address in a browser. */
export const sendNotice = (res, status, message, advice) => res.status(status).set(PAGE_HEADERS).send(renderNotice({ message, advice }));
