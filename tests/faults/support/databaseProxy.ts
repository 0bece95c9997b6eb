import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A TCP proxy between a backend and PostgreSQL, with which a test simulates an outage. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isAvailable = true;

  const server = createServer({ noDelay: true }, (client) => {
    if (!isAvailable) return client.resetAndDestroy();
    const upstream = connect({
      host: target.hostname,
      port: Number(target.port || 5432),
      noDelay: true,
    });
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(socket);
      socket.pipe(peer);
      socket.on('error', () => peer.destroy());
      socket.on('close', () => {
        sockets.delete(socket);
        peer.destroy();
      });
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setAvailable(value: boolean) {
    isAvailable = value;
    if (!isAvailable) for (const socket of sockets) socket.destroy();
  }

  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: Object.assign(new URL(databaseUrl), { host }).href,
    setAvailable,
    close() {
      setAvailable(false);
      server.close();
    },
  };
}
