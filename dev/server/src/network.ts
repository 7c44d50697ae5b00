import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Listens on port, releases it and resolves to its number. Port 0 finds a free one; a busy one rejects. */
export async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function findLanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}
