import type { OutgoingHttpHeaders } from 'node:http2';

import type { Logger } from '../core/logger';
import { openApnsConnection, type ApnsConnection } from './apnsConnection';
import type { ProviderTokenCache } from './apnsProviderToken';
import { classifyResponse, type ApnsResponse } from './apnsResponse';

export interface ApnsNotification {
  headers: OutgoingHttpHeaders;
  payload: string;
}

/** The client of one APNs environment. It connects on demand. */
export interface ApnsClient {
  /** Resends once if that can help. Resolves with the last response, or null if none arrived. */
  sendNotification(
    deviceToken: string,
    notification: ApnsNotification,
  ): Promise<ApnsResponse | null>;
  /** True once APNs has accepted a notification, which proves the topic and the URL correct. */
  isConfigurationConfirmed(): boolean;
  close(): void;
}

export function createApnsClient(
  url: string,
  providerTokens: ProviderTokenCache,
  logger: Logger,
): ApnsClient {
  /** Includes the replaced connections that still have requests in flight. */
  const connections = new Set<ApnsConnection>();
  let currentConnection: ApnsConnection | undefined;
  let isConfigurationConfirmed = false;
  let isClosed = false;

  function getConnection(): ApnsConnection {
    if (currentConnection?.isOpen()) return currentConnection;

    const connection = openApnsConnection(url, () => connections.delete(connection));
    connections.add(connection);
    currentConnection = connection;
    return connection;
  }

  async function sendRequest(deviceToken: string, { headers, payload }: ApnsNotification) {
    const providerToken = await providerTokens.getToken();
    if (isClosed) return null;

    try {
      const response = await getConnection().sendRequest(
        {
          ':method': 'POST',
          ':path': `/3/device/${deviceToken}`,
          authorization: `bearer ${providerToken}`,
          ...headers,
        },
        payload,
      );
      if (response.status === 200) isConfigurationConfirmed = true;
      if (response.reason === 'ExpiredProviderToken') providerTokens.invalidateToken(providerToken);
      return response;
    } catch (error) {
      logger.warn({ err: error }, 'APNs request received no response');
      return null;
    }
  }

  return {
    async sendNotification(deviceToken, notification) {
      const response = await sendRequest(deviceToken, notification);
      const outcome = classifyResponse(response);
      const canResend = outcome.kind === 'transient' && outcome.canResend;
      return canResend ? sendRequest(deviceToken, notification) : response;
    },

    isConfigurationConfirmed: () => isConfigurationConfirmed,

    close() {
      isClosed = true;
      for (const connection of connections) connection.destroy();
    },
  };
}
