import { screen } from '@testing-library/react-native';
import axios from 'axios';

import { setUpOwner } from '../support/testApp';

/** Returns the VoiceOver label of each mounted row, in tree order. Only rows have a time in it. */
export function getRowLabels(): string[] {
  const rows = screen.queryAllByRole('button', { name: /^[^:]+, \d\d?:\d\d\b/ });
  return rows.map((row) => row.props.accessibilityLabel);
}

/** Calls the backend as another device of the same owner does. */
export async function sendOwnerRequest({ backend, ownerToken }, method: string, path: string) {
  const headers = { Authorization: `Bearer ${ownerToken}` };
  return (await axios.request({ baseURL: backend.url, url: path, method, headers })).data;
}

export async function listStoredEvents(app) {
  return (await sendOwnerRequest(app, 'GET', '/events')).events;
}

/** Launches the app at the detail of a Premium owner's only ring. */
export async function launchEventDetail(event) {
  const dots = [{ name: 'Front', acceptPhotos: true, events: [event] }];
  const app = await setUpOwner({ tier: 'premium', dots });
  await app.launch({ location: `/events/${app.events[0].id}` });
  return app;
}
