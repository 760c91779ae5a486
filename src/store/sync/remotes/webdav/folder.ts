import { XMLParser } from 'fast-xml-parser';
import { retryAfterOf, type Reply, type Request, type Send } from '../http';
import { SyncError, type SyncProblem } from '../remote';

export interface WebDavLogin {
  /** As `readAddress` gives it. */
  url: string;
  user: string;
  password: string;
}

/** The app keeps to this folder, inside the one that the user names. */
const FOLDER = 'civil-code-reference/';

const ASK_SIZES =
  '<?xml version="1.0"?><propfind xmlns="DAV:"><prop><getcontentlength/></prop></propfind>';

const PROBLEMS: Record<number, SyncProblem | undefined> = {
  401: 'refused',
  403: 'refused',
  404: 'notWebDav',
  405: 'notWebDav',
  409: 'notWebDav',
  429: 'throttled',
  501: 'notWebDav',
  503: 'throttled',
  507: 'full',
};

interface Listing {
  multistatus?: {
    response?: { href?: string; propstat?: { prop?: { getcontentlength?: string } }[] }[];
  };
}

const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  processEntities: false,
  isArray: (name) => name === 'response' || name === 'propstat',
});

/** The app's folder on a WebDAV server. */
export class Folder {
  private readonly authorization: string;

  constructor(
    private readonly login: WebDavLogin,
    private readonly send: Send,
  ) {
    const bytes = new TextEncoder().encode(`${login.user}:${login.password}`);
    this.authorization = `Basic ${btoa(String.fromCharCode(...bytes))}`;
  }

  /** Each file's size, by name. A folder that is missing is made. */
  async list(): Promise<Map<string, number>> {
    const headers = { Depth: '1', 'Content-Type': 'application/xml' };
    const reply = await this.ask('', { method: 'PROPFIND', headers, body: ASK_SIZES }, [404]);
    if (reply.status === 404) {
      // 405 says that another device has just made it.
      await this.ask('', { method: 'MKCOL' }, [405]);
      return new Map();
    }
    // A portal's page, or a cut reply, must not pass for an empty folder.
    const isWhole = /multistatus>\s*$/.test(reply.text);
    const responses = isWhole && (parser.parse(reply.text) as Listing).multistatus?.response;
    if (!responses) throw new SyncError('notWebDav');
    return new Map(
      responses.map(({ href, propstat = [] }) => [
        String(href).split('/').pop() ?? '',
        Number(propstat.find(({ prop }) => prop?.getcontentlength)?.prop?.getcontentlength ?? 0),
      ]),
    );
  }

  /** Null if the file has gone since it was listed. */
  async read(name: string): Promise<string | null> {
    const { status, text } = await this.ask(name, { method: 'GET' }, [404]);
    return status === 404 ? null : text;
  }

  async write(name: string, body: string): Promise<void> {
    await this.ask(name, { method: 'PUT', headers: { 'Content-Type': 'application/json' }, body });
  }

  async remove(name: string): Promise<void> {
    await this.ask(name, { method: 'DELETE' }, [404]);
  }

  private async ask(name: string, request: Request, allowed: number[] = []): Promise<Reply> {
    const headers = { ...request.headers, Authorization: this.authorization };
    const reply = await this.send(this.login.url + FOLDER + name, { ...request, headers });
    const { status } = reply;
    if (status < 300 || allowed.includes(status)) return reply;
    throw new SyncError(
      PROBLEMS[status] ?? (status < 500 ? 'rejected' : 'unreachable'),
      retryAfterOf(reply),
    );
  }
}
