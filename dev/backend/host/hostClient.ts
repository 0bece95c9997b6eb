import axios from 'axios';

import { createControlClient } from '../controlClient';

/** Opens an empty in-memory backend with its own clock and port. Call `close` when done. */
export async function openTestBackend(options: { publicUrl?: string } = {}) {
  const hostUrl = process.env.DEV_BACKEND_HOST_URL;
  if (!hostUrl) throw new Error('DEV_BACKEND_HOST_URL is not set: call startBackendHost first');

  const host = axios.create({ baseURL: hostUrl, proxy: false });
  const { url } = (await host.post<{ url: string }>('/backends', options)).data;

  return {
    ...createControlClient(url),
    close: async () => {
      await host.delete('/backends', { params: { url } });
    },
  };
}
