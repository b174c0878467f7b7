import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import pg from 'pg';
import type { TestDatabase } from './database';

export interface DatabaseProxy {
  /** The same database, reached through the proxy. */
  database: TestDatabase;
  /** How often a client has sent data after receiving some. */
  roundTripCount: number;
  /** Discards all further data on the open connections without closing them, as a firewall does. */
  silenceConnections(): void;
  stop(): void;
}

/** A TCP proxy to a test's database, on a free loopback port. */
export async function startDatabaseProxy(database: TestDatabase): Promise<DatabaseProxy> {
  const { host, port, user = '', password } = new pg.Client({ connectionString: database.url });
  const sockets = new Set<Socket>();
  const silenced = new Set<Socket>();

  function forwardData(source: Socket, target: Socket, onData: () => void): void {
    sockets.add(source.setNoDelay());
    source.on('error', () => undefined).on('close', () => target.destroy());
    source.on('data', (chunk) => {
      if (silenced.has(source)) return;
      onData();
      target.write(chunk);
    });
  }

  const server = createServer((client) => {
    const upstream = host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    let isAwaitingReply = false;
    forwardData(client, upstream, () => {
      if (!isAwaitingReply) proxy.roundTripCount++;
      isAwaitingReply = true;
    });
    forwardData(upstream, client, () => {
      isAwaitingReply = false;
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const login = `${encodeURIComponent(user)}:${encodeURIComponent(password ?? '')}`;
  const url = `postgres://${login}@127.0.0.1:${(server.address() as AddressInfo).port}/${database.name}`;
  const proxy: DatabaseProxy = {
    database: { ...database, url },
    roundTripCount: 0,
    silenceConnections: () => sockets.forEach((socket) => silenced.add(socket)),
    stop() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
  return proxy;
}
