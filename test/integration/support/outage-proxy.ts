import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards TCP to the loopback port of targetUrl. During an outage it resets every connection, open or new. */
export async function startOutageProxy(targetUrl: string) {
  const { port: targetPort } = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isDown = false;

  const server = createServer((socket) => {
    if (isDown) return socket.resetAndDestroy();
    sockets.add(socket);
    pipeline(socket, connect(Number(targetPort), '127.0.0.1'), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  async function runDuringOutage<Result>(callback: () => Promise<Result>) {
    isDown = true;
    for (const socket of sockets) socket.destroy();
    return callback().finally(() => (isDown = false));
  }

  const url = targetUrl.replace(`:${targetPort}`, `:${(server.address() as AddressInfo).port}`);
  return { url, runDuringOutage, stop: () => server.close() };
}
