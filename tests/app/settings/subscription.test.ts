import { screen } from '@testing-library/react-native';

import { launchOwnerApp, setUpOwner } from '../support/testApp';
import { pressButton } from '../support/userActions';

const location = '/settings';

test('the free tier shows its limits and opens the Paywall', async () => {
  await launchOwnerApp({ location });

  await pressButton('1 dot, 7 days of history');

  expect(await screen.findByText('Dingdot Premium')).toBeOnTheScreen();
});

test('Premium shows as active with its renewal date', async () => {
  await launchOwnerApp({ location, tier: 'premium' });

  expect(screen.getByText('Renews June 10, 2027')).toBeOnTheScreen();
  expect(screen.getByText('Active')).toBeOnTheScreen();
});

test('a renewal cancelled in Manage subscription shows as expiring with its end date', async () => {
  const { services } = await launchOwnerApp({ location, tier: 'premium' });
  services.billing.account.cancelRenewal();

  await pressButton('Manage subscription');

  expect(await screen.findByText('Ends June 10, 2027')).toBeOnTheScreen();
  expect(screen.getByText('Expiring')).toBeOnTheScreen();
});

test('a subscription that failed to load is not shown as free', async () => {
  const app = await setUpOwner();
  await app.backend.addFault({ mode: 'failing', path: '/subscription', error: 'internal_error' });

  await app.launch({ location });

  expect(screen.getByText("Couldn't load it. Pull down to try again.")).toBeOnTheScreen();
  expect(screen.queryAllByText('Free')).toHaveLength(0);
});

test('Manage subscription reports a store failure', async () => {
  const { services } = await launchOwnerApp({ location });
  services.billing.faults.fail('manageSubscription');

  await pressButton('Manage subscription');

  expect(await screen.findByText("Couldn't open the App Store. Try again.")).toBeOnTheScreen();
});

test("Restore purchases activates the store account's subscription", async () => {
  const { services } = await launchOwnerApp({ location });
  services.billing.account.startSubscription('monthly');

  await pressButton('Restore purchases');

  expect(await screen.findByText('Premium is restored')).toBeOnTheScreen();
  expect(screen.getByText('Renews July 10, 2026')).toBeOnTheScreen();
});

test('Restore purchases says so if there is nothing to restore', async () => {
  await launchOwnerApp({ location });

  await pressButton('Restore purchases');

  expect(await screen.findByText('No subscription to restore')).toBeOnTheScreen();
});
