import { screen } from '@testing-library/react-native';

import { sendOwnerRequest } from '../support/backendRequests';
import { launchOwnerApp } from '../support/testApp';
import { pressButton } from '../support/userActions';

export function launchAtDotLimit() {
  return launchOwnerApp({ dots: [{ name: 'Front' }] });
}

/** Opens the Paywall from Dots, as a free owner who tries to add a second dot. */
export async function openPaywall() {
  const app = await launchAtDotLimit();
  await pressButton('Add');
  return app;
}

export function isPaywallOpen() {
  return screen.queryAllByText('Dingdot Premium').length > 0;
}

export async function fetchTier(app) {
  return (await sendOwnerRequest(app, 'GET', '/subscription')).tier;
}
