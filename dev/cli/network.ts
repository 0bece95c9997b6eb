import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

export function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new Error('--lan needs a network connection with an IPv4 address.');
  return lanInterface.address;
}

/** Returns the port in the environment variable `variable`, after checking that it is free. */
export async function getFreePort(variable: string, defaultPort: number, host: string) {
  const port = Number(process.env[variable] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${variable} must be an integer from 1 to 65535.`);
  }

  const server = createServer().listen(port, host);
  await once(server, 'listening').catch((cause: unknown) => {
    const command = `${variable}=${port + 1} npm run dev`;
    throw new Error(`Port ${port} is not available. Free it, or run: ${command}`, { cause });
  });
  await once(server.close(), 'close');
  return port;
}
