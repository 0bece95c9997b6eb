import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import {
  constants,
  createSecureServer,
  type IncomingHttpHeaders,
  type ServerHttp2Stream,
} from 'node:http2';
import type { AddressInfo, Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createApnsCredentials } from './apnsCredentials';
import { createCertificateDirectory, getCertificateFiles } from './certificates';

type ApnsAction =
  | { status: number; reason?: string; timestamp?: number }
  /** Never responds. */
  | 'stall'
  | 'resetStream'
  | 'resetConnection'
  /** Sends GOAWAY, and refuses the request. */
  | 'goaway';

interface ApnsRequest {
  environment: 'production' | 'sandbox';
  deviceToken: string;
  headers: IncomingHttpHeaders;
  payload: any;
  /** Counts the connections of the double from 1. */
  connectionId: number;
  action: ApnsAction;
  isAccepted: boolean;
}

interface ApnsDoubleOptions {
  /** Receives each request in place of `requests`, which then stays empty. */
  onRequest?: (request: ApnsRequest) => void;
}

const BUNDLE_ID = 'app.dingdot';
const MAX_PAYLOAD_BYTES = 4_096;
const AUTHENTICATED_STREAM_LIMIT = 1_000;

function ignoreError() {}

function performAction(stream: ServerHttp2Stream, action: ApnsAction, socket?: Socket) {
  if (action === 'stall' || stream.closed) return;

  if (action === 'resetStream') {
    stream.close(constants.NGHTTP2_INTERNAL_ERROR);
  } else if (action === 'resetConnection') {
    socket?.resetAndDestroy();
  } else if (action === 'goaway') {
    stream.session?.goaway(constants.NGHTTP2_NO_ERROR, 0, Buffer.from('{"reason":"Shutdown"}'));
    stream.close(constants.NGHTTP2_REFUSED_STREAM);
  } else {
    const { status, ...body } = action;
    stream.respond({ ':status': status }, { endStream: !body.reason });
    if (body.reason) stream.end(JSON.stringify(body));
  }
}

/** Starts HTTP/2 servers on loopback that stand in for the two APNs environments. */
export async function startApnsDouble(options: ApnsDoubleOptions = {}) {
  const sharedDirectory = process.env.TEST_CERTIFICATE_DIRECTORY;
  const certificateDirectory = sharedDirectory ?? (await createCertificateDirectory());
  const { certificateFile, keyFile } = getCertificateFiles(certificateDirectory);
  const tlsOptions = { cert: await readFile(certificateFile), key: await readFile(keyFile) };

  const { credentials, isAuthorized } = createApnsCredentials();
  const signingKeyDirectory = await mkdtemp(join(tmpdir(), 'dingdot-apns-'));
  const signingKeyFile = join(signingKeyDirectory, 'AuthKey.p8');
  await writeFile(signingKeyFile, credentials.key);

  const requests: ApnsRequest[] = [];
  const onRequest = options.onRequest ?? ((request) => requests.push(request));
  const queuedActions: ApnsAction[] = [];
  const deviceActions = new Map<string, ApnsAction>();
  const sockets = new Set<Socket>();
  let defaultAction: ApnsAction = { status: 200 };
  let connectionCount = 0;

  function validateRequest(headers: IncomingHttpHeaders, body: Buffer): ApnsAction | undefined {
    if (!isAuthorized(headers.authorization))
      return { status: 403, reason: 'InvalidProviderToken' };
    if (headers[':method'] !== 'POST') return { status: 405, reason: 'MethodNotAllowed' };
    if (!headers[':path']?.startsWith('/3/device/')) return { status: 404, reason: 'BadPath' };
    if (headers['apns-topic'] !== BUNDLE_ID) return { status: 400, reason: 'TopicDisallowed' };
    if (body.length > MAX_PAYLOAD_BYTES) return { status: 413, reason: 'PayloadTooLarge' };
  }

  async function startServer(environment: ApnsRequest['environment']) {
    const server = createSecureServer({ ...tlsOptions, settings: { maxConcurrentStreams: 1 } });
    server.on('connection', (socket: Socket) => {
      sockets.add(socket);
      socket.on('close', () => sockets.delete(socket));
    });
    server.on('session', (session) => {
      const connectionId = ++connectionCount;
      const socket = [...sockets].find(
        ({ remotePort }) => remotePort === session.socket.remotePort,
      );
      let isAuthenticated = false;

      function handleRequest(
        stream: ServerHttp2Stream,
        headers: IncomingHttpHeaders,
        body: Buffer,
      ) {
        if (!isAuthenticated && isAuthorized(headers.authorization)) {
          isAuthenticated = true;
          session.settings({ maxConcurrentStreams: AUTHENTICATED_STREAM_LIMIT });
        }
        const deviceToken = headers[':path']!.replace('/3/device/', '');
        const action =
          validateRequest(headers, body) ??
          queuedActions.shift() ??
          deviceActions.get(deviceToken) ??
          defaultAction;
        const isAccepted = typeof action === 'object' && action.status === 200;
        const payload = JSON.parse(body.toString());
        onRequest({ environment, deviceToken, headers, payload, connectionId, action, isAccepted });
        performAction(stream, action, socket);
      }

      session.on('stream', (stream, headers) => {
        const chunks: Buffer[] = [];
        stream.on('error', ignoreError);
        stream.on('data', (chunk: Buffer) => chunks.push(chunk));
        stream.on('end', () => {
          if (!stream.closed) handleRequest(stream, headers, Buffer.concat(chunks));
        });
      });
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return { server, url: `https://127.0.0.1:${(server.address() as AddressInfo).port}` };
  }

  const production = await startServer('production');
  const sandbox = await startServer('sandbox');

  function resetConnections() {
    for (const socket of sockets) socket.resetAndDestroy();
  }

  return {
    /** The `config` of `createApnsPushSender`. */
    config: {
      ...credentials,
      bundleId: BUNDLE_ID,
      productionUrl: production.url,
      sandboxUrl: sandbox.url,
    },
    /** The environment variables that point a backend process at this double. */
    environmentVariables: {
      APNS_KEY_FILE: signingKeyFile,
      APNS_KEY_ID: credentials.keyId,
      APNS_TEAM_ID: credentials.teamId,
      APNS_PRODUCTION_URL: production.url,
      APNS_SANDBOX_URL: sandbox.url,
      BUNDLE_ID,
      NODE_EXTRA_CA_CERTS: certificateFile,
    },
    requests,
    getAcceptedRequests: () => requests.filter(({ isAccepted }) => isAccepted),
    getOpenConnectionCount: () => sockets.size,

    /** Each action applies to one request, in order, before device and default actions. */
    queueActions: (...actions: ApnsAction[]) => void queuedActions.push(...actions),
    setDeviceAction: (deviceToken: string, action: ApnsAction) =>
      void deviceActions.set(deviceToken, action),
    setDefaultAction: (action: ApnsAction) => void (defaultAction = action),
    resetConnections,

    async close() {
      const closing = [production, sandbox].map(
        ({ server }) => new Promise((resolve) => server.close(resolve)),
      );
      resetConnections();
      await Promise.all(closing);
      await rm(signingKeyDirectory, { recursive: true });
      if (!sharedDirectory) await rm(certificateDirectory, { recursive: true });
    },
  };
}
