import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Serves an exported web build on a free local port until the process ends, and returns its address. */
export async function serve(folder: string): Promise<string> {
  const server = createServer(sirv(folder, { single: true })).listen(0, '127.0.0.1');
  await once(server.unref(), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
