// Opens an isolated dev backend on request, so that a test gets its own state, clock and port
// without loading the backend's code. `startBackendHost` runs this file as a child process.
import Fastify from 'fastify';

import { startDevBackend, type DevBackend } from '../devBackend';

const backendsByUrl = new Map<string, DevBackend>();
const host = Fastify();

host.post<{ Body: { publicUrl?: string } }>('/backends', async ({ body }) => {
  const backend = await startDevBackend({ publicUrl: body.publicUrl });
  backendsByUrl.set(backend.url, backend);
  return { url: backend.url };
});

host.delete<{ Querystring: { url: string } }>('/backends', async ({ query }, reply) => {
  const backend = backendsByUrl.get(query.url);
  backendsByUrl.delete(query.url);
  await backend?.close();
  return reply.status(204).send();
});

process.on('disconnect', () => process.exit());
void host.listen({ host: '127.0.0.1', port: 0 }).then((hostUrl) => process.send?.(hostUrl));
