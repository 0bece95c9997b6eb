import { act, screen, waitFor } from '@testing-library/react-native';

import { readCloud } from '../support/deviceState';
import { launchOwnerApp } from '../support/testApp';
import { pressButton, typeText } from '../support/userActions';
import { fetchTier, isPaywallOpen, openPaywall } from './paywallFixtures';

const FAILURE_TEXT = "The purchase didn't go through";

test('buying from the dot limit returns to Dots and allows a second dot', async () => {
  const { backend, ownerToken } = await openPaywall();

  await pressButton('Buy yearly');
  expect(await screen.findByRole('heading', { name: 'Dots' })).toBeOnTheScreen();
  await pressButton('Add');
  await typeText('Name', 'Studio');
  await pressButton('Save');

  expect(await backend.listTokens(ownerToken)).toMatchObject([
    { label: 'Front' },
    { label: 'Studio', active: true },
  ]);
});

test('buying from Settings returns to Settings, which shows Premium', async () => {
  await launchOwnerApp({ location: '/settings' });
  await pressButton(/^Free/);

  await pressButton('Buy yearly');

  expect(await screen.findByText('Renews June 10, 2027')).toBeOnTheScreen();
  expect(isPaywallOpen()).toBe(false);
});

test('buying the monthly plan fills the subscription cache in iCloud', async () => {
  const app = await openPaywall();
  await pressButton(/Monthly/, 'radio');

  await pressButton('Buy monthly');

  expect(readCloud(app).subscription).toEqual({
    tier: 'premium',
    productId: 'app.dingdot.premium.monthly',
    expiresAt: '2026-07-10T13:41:00.000Z',
    verifiedAt: '2026-06-10T13:41:00.000Z',
  });
});

test('during a purchase, no second purchase, restore or plan change can start', async () => {
  const { services } = await openPaywall();
  services.billing.faults.hang('purchase');

  await pressButton('Buy yearly');

  expect(screen.getByRole('button', { name: 'Buy yearly', busy: true })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: /Monthly/ })).toBeDisabled();
});

test('a cancelled purchase changes nothing and shows no error', async () => {
  const app = await openPaywall();
  app.services.billing.setPurchaseOutcome('cancelled');

  await pressButton('Buy yearly');

  expect(screen.getByRole('button', { name: 'Buy yearly' })).toBeEnabled();
  expect(screen.queryAllByText(FAILURE_TEXT)).toHaveLength(0);
  expect(await fetchTier(app)).toBe('free');
});

test('a refused purchase says so and leaves the tier unchanged', async () => {
  const app = await openPaywall();
  app.services.billing.setPurchaseOutcome('refused');

  await pressButton('Buy yearly');

  expect(await screen.findByText(FAILURE_TEXT)).toBeOnTheScreen();
  expect(await fetchTier(app)).toBe('free');
});

test('a pending purchase waits for approval, and the approval closes the Paywall', async () => {
  const app = await openPaywall();
  app.services.billing.setPurchaseOutcome('pending');
  await pressButton('Buy yearly');
  expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();

  act(() => app.services.billing.approvePendingPurchase());

  await waitFor(() => expect(isPaywallOpen()).toBe(false));
  expect(await fetchTier(app)).toBe('premium');
});

describe('a purchase that the store completed', () => {
  test('succeeds while the backend is unreachable, and reaches it later', async () => {
    const app = await openPaywall();
    await app.backend.addFault({ mode: 'unreachable', path: '/subscription' });

    await pressButton('Buy yearly');
    expect(await screen.findByText('Welcome to Premium')).toBeOnTheScreen();
    await app.backend.clearFaults();
    await app.foreground();

    expect(await fetchTier(app)).toBe('premium');
  });

  test('is not shown as a failed payment while the backend refuses it', async () => {
    const { backend } = await openPaywall();
    const fault = { method: 'PUT', path: '/subscription', error: 'invalid_transaction' } as const;
    await backend.addFault({ mode: 'failing', ...fault });

    await pressButton('Buy yearly');

    expect(await screen.findByText('Your purchase went through')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /^Buy/ })).toHaveLength(0);
  });

  test('is activated by Check again after a failed lookup', async () => {
    const app = await openPaywall();
    app.services.billing.faults.fail('entitlement');
    await pressButton('Buy yearly');
    app.services.billing.faults.clear();

    await pressButton('Check again');

    await waitFor(() => expect(isPaywallOpen()).toBe(false));
    expect(await fetchTier(app)).toBe('premium');
  });
});

describe('Restore', () => {
  test('activates a subscription of the store account and closes the Paywall', async () => {
    const app = await openPaywall();
    app.services.billing.account.startSubscription();

    await pressButton('Restore');

    await waitFor(() => expect(isPaywallOpen()).toBe(false));
    expect(await fetchTier(app)).toBe('premium');
  });

  test('says so if there is nothing to restore', async () => {
    await openPaywall();

    await pressButton('Restore');

    expect(await screen.findByText('No subscription to restore')).toBeOnTheScreen();
  });

  test('names the account limit if the subscription already serves five owners', async () => {
    const { services, backend } = await openPaywall();
    services.billing.account.startSubscription();
    const purchase = services.billing.account.getEntitlement().latestPurchase;
    await Promise.all(Array.from({ length: 5 }, () => backend.seedOwner({ purchase, dots: [] })));

    await pressButton('Restore');

    expect(await screen.findByText(/in use on too many iCloud accounts/)).toBeOnTheScreen();
  });

  test('reports a store failure', async () => {
    const { services } = await openPaywall();
    services.billing.faults.fail('restore');

    await pressButton('Restore');

    expect(await screen.findByText("Couldn't restore purchases. Try again.")).toBeOnTheScreen();
  });
});
