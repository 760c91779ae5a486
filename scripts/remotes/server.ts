import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { Request, Send } from '../../src/store/sync/remotes/http';

export interface Traffic {
  requests: number;
  sent: number;
  received: number;
}

/** Counts what passes through `send`, in bytes of the bodies. */
export function metered(send: Send): Send & { traffic: Traffic } {
  const traffic = { requests: 0, sent: 0, received: 0 };
  const counting: Send = async (url, request) => {
    traffic.requests++;
    traffic.sent += Buffer.byteLength(request.body ?? '');
    const reply = await send(url, request);
    traffic.received += Buffer.byteLength(reply.text);
    return reply;
  };
  return Object.assign(counting, { traffic });
}

const CORS = {
  'access-control-allow-origin': '*',
  'access-control-allow-methods': 'GET, POST, PUT, DELETE, PROPFIND, MKCOL',
  'access-control-allow-headers': 'authorization, content-type, depth',
  'access-control-expose-headers': 'retry-after, x-apple-cloudkit-web-auth-token',
  'access-control-max-age': '600',
};

/** Answers on a free loopback port as `answer` does, and lets any web page ask. */
export async function serve(answer: Send): Promise<{ url: string; stop: () => void }> {
  const server = createServer((incoming, response) => {
    const { method = 'GET', url = '/' } = incoming;
    if (method === 'OPTIONS') return void response.writeHead(204, CORS).end();
    const names = ['authorization', 'content-type', 'depth'].filter(
      (name) => incoming.headers[name],
    );
    const headers = Object.fromEntries(names.map((name) => [name, String(incoming.headers[name])]));
    text(incoming)
      .then((body) => answer(url, { method, headers, body: body || undefined } satisfies Request))
      .then((reply) => {
        const passed = [...reply.headers].filter(([name]) =>
          /^(x-|retry-|location|content-type)/.test(name),
        );
        response
          .writeHead(reply.status, { ...Object.fromEntries(passed), ...CORS })
          .end(reply.text);
      })
      .catch(() => response.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
