import { Agent } from 'node:http';
import { setTimeout } from 'node:timers/promises';

import axios from 'axios';

/** One sync step starts the next through a few timers, so idle must hold for several turns. */
const IDLE_TURN_COUNT = 6;

const sendHttpRequest = axios.getAdapter('http');
let pendingRequestCount = 0;
let timeoutOverrideMs: number | null = null;

// Clients copy these defaults when they are created.
axios.defaults.proxy = false;
// The adapter adds listeners to a socket for each request, so a reused socket triggers a warning.
axios.defaults.httpAgent = new Agent({ keepAlive: false });
axios.defaults.adapter = async (config) => {
  pendingRequestCount += 1;
  try {
    const timeout = config.timeout && (timeoutOverrideMs ?? config.timeout);
    return await sendHttpRequest({ ...config, timeout });
  } finally {
    pendingRequestCount -= 1;
  }
};

afterEach(() => {
  timeoutOverrideMs = null;
});

/** Replaces the app's request timeout until the end of the test. */
export function setRequestTimeout(timeoutMs: number | null) {
  timeoutOverrideMs = timeoutMs;
}

/** Resolves once the app has no request in flight and has rendered the last response. */
export async function waitForIdle() {
  let idleTurnCount = 0;
  while (idleTurnCount < IDLE_TURN_COUNT) {
    await setTimeout(1);
    idleTurnCount = pendingRequestCount === 0 ? idleTurnCount + 1 : 0;
  }
}
