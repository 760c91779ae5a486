import sirv, { type RequestHandler } from 'sirv';

/** Serves a build of the web app, with its page as the answer to every address inside the app. */
export function serveFolder(folder: string): RequestHandler {
  // `dev` looks at the folder on each request, so that a new build is served without a restart.
  return sirv(folder, { single: true, etag: true, dev: true });
}
