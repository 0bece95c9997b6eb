import type { ErrorBody } from '@dingdot/contract/errors';
import { REQUEST_TIMEOUT_MS } from '@dingdot/contract/limits';
import axios, { type AxiosRequestConfig } from 'axios';

import { ApiError, classifyFailure } from './apiError';
import type { ConnectionStore } from './connectionStore';

/** Resolves with the response body, or rejects with an `ApiError`. */
export type SendRequest = <Body = void>(config: AxiosRequestConfig) => Promise<Body>;

/** Each request also records in `connectionStore` whether the backend answered. */
export function createHttpClient(apiUrl: string, connectionStore: ConnectionStore): SendRequest {
  const client = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

  return async <Body>(config: AxiosRequestConfig) => {
    if (!connectionStore.getState().hasNetwork) throw new ApiError('offline');

    try {
      const response = await client.request<Body>(config);
      connectionStore.setState({ isBackendReachable: true });
      return response.data;
    } catch (error) {
      if (axios.isCancel(error) || !axios.isAxiosError<ErrorBody>(error)) throw error;
      const kind = classifyFailure(error.response);
      connectionStore.setState({ isBackendReachable: kind !== 'offline' });
      // The axios error is not kept as the cause, because it holds the owner token.
      throw new ApiError(kind);
    }
  };
}

export function getAuthorizationHeaders(ownerToken: string): Record<string, string> {
  return { Authorization: `Bearer ${ownerToken}` };
}

export function authorizeRequests(sendRequest: SendRequest, ownerToken: string): SendRequest {
  return (config) => sendRequest({ ...config, headers: getAuthorizationHeaders(ownerToken) });
}
