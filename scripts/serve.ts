import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import { inProject } from './project';

type Served = { url: string; stop: () => Promise<void> };

/** An HTTP server on a free loopback port. */
export async function listen(handler: RequestListener): Promise<Served> {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => new Promise(resolve => server.close(() => resolve()).closeAllConnections()),
  };
}

export const serveBuild = (folder: string) =>
  listen(sirv(inProject(folder), { single: true, dev: true, etag: true }));
