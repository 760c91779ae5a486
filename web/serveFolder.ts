import type { RequestListener } from 'node:http';
import send from 'send';

/** A missing file here is a 404. Any other address is one of the app's own. */
const FILES_ONLY = /^\/(assets|audio|content|packs)\//;
/** Their names change with their contents. */
const IMMUTABLE = /^\/(assets|packs)\//;

/** Serves a build of the web app and the content published beside it, as they are at each request. */
export function serveFolder(folder: string): RequestListener {
  return (request, response) => {
    if (request.method !== 'GET' && request.method !== 'HEAD') {
      return void response.writeHead(405, { Allow: 'GET, HEAD' }).end();
    }
    const [address = '/'] = request.url?.split('?') ?? [];

    const serve = (path: string, fallback?: string): void => {
      const caching = IMMUTABLE.test(path) ? { maxAge: '1y', immutable: true } : {};
      send(request, path, { root: folder, index: false, ...caching })
        .on('file', (_, { size }: { size: number }) => {
          // RFC 9110 gives the whole file for a suffix longer than it, which `send` would refuse.
          const [, suffix] = /^bytes=-(\d+)$/.exec(request.headers.range ?? '') ?? [];
          if (Number(suffix) > size) request.headers.range = 'bytes=0-';
        })
        .on('headers', () => {
          if (path === '/content/latest') response.setHeader('Content-Type', 'application/json');
        })
        .on('directory', () => refuse(404, fallback))
        .on('error', ({ status }: { status: number }) => refuse(status, fallback))
        .pipe(response);
    };
    const refuse = (status: number, fallback?: string): void => {
      if (response.headersSent) return void response.destroy();
      if (fallback && (status === 404 || status === 400)) return serve(fallback);
      response.writeHead(status, { 'Cache-Control': 'no-store' }).end();
    };
    serve(address, FILES_ONLY.test(address) ? undefined : '/index.html');
  };
}
