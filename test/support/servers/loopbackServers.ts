import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type { Sms } from '@crewstamp/backend/services/external/smsSender';

/** A 256x256 PNG of one colour. */
export const TILE_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAQAAAAEAAQMAAABmvDolAAAAA1BMVEXm6eFSpAuDAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAH0lEQVRo3u3BAQ0AAADCoPdPbQ43oAAAAAAAAAAAvg0hAAABfxmcpwAAAABJRU5ErkJggg==',
  'base64',
);

export interface LoopbackServer {
  url: string;
  close(): Promise<void>;
}

export interface TileServer extends LoopbackServer {
  requestedPaths: string[];
}

export interface SmsGateway extends LoopbackServer {
  messages: Sms[];
}

export async function startLoopbackServer(listener: RequestListener): Promise<LoopbackServer> {
  // An idle timeout can close a connection just as a client reuses it.
  const server = createServer({ keepAliveTimeout: 0 }, listener);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export async function startTileServer(): Promise<TileServer> {
  const requestedPaths: string[] = [];
  const server = await startLoopbackServer((request, response) => {
    requestedPaths.push(request.url!);
    response.writeHead(200, { 'Content-Type': 'image/png' }).end(TILE_PNG);
  });
  return { ...server, requestedPaths };
}

export async function startSmsGateway(): Promise<SmsGateway> {
  const messages: Sms[] = [];
  const server = await startLoopbackServer(async (request, response) => {
    messages.push((await json(request)) as Sms);
    response.end();
  });
  return { ...server, messages };
}
