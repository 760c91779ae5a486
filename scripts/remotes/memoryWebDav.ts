import type { Send } from '../../src/store/sync/remotes/http';

/** One WebDAV folder in memory, for tests that need thousands of requests or a faulty server. */
export class MemoryWebDav {
  files: Map<string, string> | null = null;

  send: Send = async (url, { method, body = '' }) => {
    const name = url.slice(url.lastIndexOf('/') + 1);
    const reply = (status: number, text = ''): ReturnType<Send> =>
      Promise.resolve({ status, text, headers: new Headers() });
    if (method === 'MKCOL') {
      if (this.files) return reply(405);
      this.files = new Map();
      return reply(201);
    }
    const { files } = this;
    if (!files) return reply(method === 'PUT' ? 409 : 404);
    if (method === 'PUT') return reply(files.set(name, body) && 201);
    if (method === 'DELETE') return reply(files.delete(name) ? 204 : 404);
    if (method === 'GET') return reply(files.has(name) ? 200 : 404, files.get(name));
    const rows = [['', ''] as const, ...files].map(
      ([file, text]) =>
        `<d:response><d:href>/dav/${file}</d:href><d:propstat><d:prop><d:getcontentlength>${Buffer.byteLength(text)}</d:getcontentlength></d:prop></d:propstat></d:response>`,
    );
    return reply(207, `<d:multistatus xmlns:d="DAV:">${rows.join('')}</d:multistatus>`);
  };
}
