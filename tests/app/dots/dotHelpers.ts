import { fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';

import { waitForIdle } from '../support/requestTracker';
import { setUpOwner } from '../support/testApp';

/** Launches the app on the detail screen of the first dot. */
export async function launchDotScreen(options: Parameters<typeof setUpOwner>[0]) {
  const app = await setUpOwner(options);
  await app.launch({ location: `/dots/${app.tokens[0].dotId}` });
  return app;
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitForIdle();
}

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
export async function sendOwnerRequest(app, method: string, path: string) {
  const headers = { Authorization: `Bearer ${app.ownerToken}` };
  return (await axios({ method, url: app.backend.url + path, headers })).data;
}
