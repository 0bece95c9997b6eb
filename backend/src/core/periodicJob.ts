import type { FastifyInstance } from 'fastify';
import { setTimeout as sleep } from 'node:timers/promises';

interface PeriodicJob {
  name: string;
  intervalMs: number;
  /** Returns early once `signal` is aborted. */
  run(signal: AbortSignal): Promise<void>;
}

/** Runs `job` from the server's start until it closes. Runs do not overlap. */
export function schedulePeriodicJob(server: FastifyInstance, job: PeriodicJob): void {
  const controller = new AbortController();
  const { signal } = controller;
  let loop: Promise<void> | undefined;

  async function runUntilAborted() {
    while (!signal.aborted) {
      await job.run(signal).catch((err: unknown) => {
        server.log.error({ err, job: job.name }, 'Periodic job failed');
      });
      await sleep(job.intervalMs, undefined, { signal }).catch(() => undefined);
    }
  }

  server.addHook('onReady', () => {
    loop = runUntilAborted();
  });
  server.addHook('onClose', async () => {
    controller.abort();
    await loop;
  });
}
