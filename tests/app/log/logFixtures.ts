import { screen } from '@testing-library/react-native';

import { setUpOwner } from '../support/testApp';

/** Returns the VoiceOver label of each mounted row, in tree order. Only rows have a time in it. */
export function getRowLabels(): string[] {
  const rows = screen.queryAllByRole('button', { name: /^[^:]+, \d\d?:\d\d\b/ });
  return rows.map((row) => row.props.accessibilityLabel);
}

/** Launches the app at the detail of a Premium owner's only ring. */
export async function launchEventDetail(event) {
  const dots = [{ name: 'Front', acceptPhotos: true, events: [event] }];
  const app = await setUpOwner({ tier: 'premium', dots });
  await app.launch({ location: `/events/${app.events[0].id}` });
  return app;
}
