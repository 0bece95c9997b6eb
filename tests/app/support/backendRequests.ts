import axios from 'axios';

/** Matches the result of `fetchRingPage` for a URL that no longer rings. */
export const INACTIVE_PAGE = {
  status: 404,
  html: expect.stringContaining('This doorbell is no longer active'),
};

/** Resolves with the response that a visitor gets at `ringUrl`. */
export async function fetchRingPage(ringUrl: string) {
  const { status, data } = await axios.get(ringUrl, { validateStatus: null });
  return { status, html: data };
}

/** Sends an owner request to the backend, bypassing the app and iCloud. */
export async function sendOwnerRequest(
  { backend, ownerToken },
  method: string,
  path: string,
  data?: object,
) {
  const headers = { Authorization: `Bearer ${ownerToken}` };
  return (await axios({ method, url: backend.url + path, headers, data })).data;
}

export async function listStoredEvents(app) {
  return (await sendOwnerRequest(app, 'GET', '/events')).events;
}
