import { connect, type OutgoingHttpHeaders } from 'node:http2';

import { MINUTE_MS, SECOND_MS } from '@dingdot/contract/time';

import { parseResponse, requiresNewConnection, type ApnsResponse } from './apnsResponse';

/** Leaves time for a resend on a new connection within `PUSH_LEASE_MS`. */
const RESPONSE_TIMEOUT_MS = 3 * SECOND_MS;
/** PINGs keep NAT mappings alive, and detect a half-open connection before a ring needs it. */
const PING_INTERVAL_MS = MINUTE_MS;

/** One HTTP/2 session. */
export interface ApnsConnection {
  /** False after GOAWAY, an error or a timeout. Requests that are in flight may still complete. */
  isOpen(): boolean;
  /** Rejects if no response arrives. A timeout also destroys the connection. */
  sendRequest(headers: OutgoingHttpHeaders, payload: string): Promise<ApnsResponse>;
  destroy(): void;
}

export function openApnsConnection(url: string, onClose: () => void): ApnsConnection {
  // Aborting destroys the socket at once. `session.destroy()` flushes it first, which never
  // completes during a stalled handshake.
  const socketAbort = new AbortController();
  // APNs allows one stream until a request has authenticated. Node queues requests over the limit,
  // but assumes 100 until the peer's SETTINGS frame arrives.
  const options = { peerMaxConcurrentStreams: 1, signal: socketAbort.signal };
  const session = connect(url, options);

  function destroySocket(): void {
    socketAbort.abort();
  }

  let isPingPending = false;
  const pingTimer = setInterval(() => {
    if (isPingPending || session.destroyed) {
      destroySocket();
      return;
    }
    isPingPending = true;
    session.ping((error) => {
      isPingPending = error !== null;
    });
  }, PING_INTERVAL_MS);

  // The session's streams receive the same error and report it.
  session.on('error', destroySocket);
  session.on('close', () => {
    clearInterval(pingTimer);
    onClose();
  });

  function sendRequest(headers: OutgoingHttpHeaders, payload: string): Promise<ApnsResponse> {
    return new Promise((resolve, reject) => {
      const stream = session.request(headers);
      const timeoutTimer = setTimeout(() => {
        reject(Object.assign(new Error('APNs sent no response'), { code: 'ETIMEDOUT' }));
        destroySocket();
      }, RESPONSE_TIMEOUT_MS);

      let status: number | undefined;
      let body = '';
      stream.on('response', (responseHeaders) => (status = responseHeaders[':status']));
      stream.on('data', (chunk: Buffer) => (body += chunk.toString()));
      stream.on('error', reject);
      stream.on('close', () => {
        clearTimeout(timeoutTimer);
        if (status === undefined) {
          reject(Object.assign(new Error('APNs closed the stream'), { code: 'ECONNRESET' }));
          return;
        }
        const response = parseResponse(status, body);
        if (requiresNewConnection(response)) session.close();
        resolve(response);
      });
      stream.end(payload);
    });
  }

  return {
    isOpen: () => !session.closed && !session.destroyed && !socketAbort.signal.aborted,
    sendRequest,
    destroy: destroySocket,
  };
}
