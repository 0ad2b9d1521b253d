import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** `down` refuses connections, and `hanging` accepts them and never answers. */
export type Outage = 'down' | 'hanging';

export interface TcpProxy {
  /** The loopback address and port. */
  host: string;
  startOutage(outage: Outage): Promise<void>;
  /** Ends the outage. `upstreamUrl` must be on loopback. */
  forwardTo(upstreamUrl: string): Promise<void>;
  close(): Promise<void>;
}

export async function startTcpProxy(): Promise<TcpProxy> {
  const sockets = new Set<Socket>();
  let upstreamPort: number | null = null;
  const server = createServer((socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket)).on('error', () => socket.destroy());
    if (upstreamPort !== null)
      pipeline(socket, connect(upstreamPort, '127.0.0.1'), socket, () => socket.destroy());
  });

  async function startListening(port: number): Promise<void> {
    if (!server.listening) await once(server.listen(port, '127.0.0.1'), 'listening');
  }

  async function closeProxy(): Promise<void> {
    for (const socket of sockets) socket.destroy();
    if (server.listening) await once(server.close(), 'close');
  }

  await startListening(0);
  const { port } = server.address() as AddressInfo;
  return {
    host: `127.0.0.1:${port}`,
    async startOutage(outage) {
      upstreamPort = null;
      await closeProxy();
      if (outage === 'hanging') await startListening(port);
    },
    async forwardTo(upstreamUrl) {
      upstreamPort = Number(new URL(upstreamUrl).port);
      await startListening(port);
    },
    close: closeProxy,
  };
}
