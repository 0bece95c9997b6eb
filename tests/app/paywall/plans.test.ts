import { act, screen } from '@testing-library/react-native';

import { launchOwnerApp } from '../support/testApp';
import { pressButton } from '../support/userActions';
import { launchAtDotLimit, openPaywall } from './paywallFixtures';

const TEN_DOTS = Array.from({ length: 10 }, (_, index) => ({ name: `Unit ${index + 1}` }));

test('the Paywall lists the benefits', async () => {
  await openPaywall();

  for (const benefit of [
    'Up to 10 dots',
    'Photos from visitors',
    'Unlimited history',
    'Token rotation',
  ]) {
    expect(screen.getByText(benefit)).toBeOnTheScreen();
  }
});

test("the plans show the store's prices and the saving computed from them", async () => {
  const { services } = await launchAtDotLimit();
  services.billing.setProducts([
    { id: 'monthly', period: 'monthly', price: 3, displayPrice: '3,00 €' },
    { id: 'yearly', period: 'yearly', price: 18, displayPrice: '18,00 €' },
  ]);

  await pressButton('Add');

  const yearlyPlan = await screen.findByRole('radio', { checked: true });
  expect(yearlyPlan).toHaveTextContent(/Yearly.*Save 50%.*18,00 € a year/);
  expect(screen.getByRole('radio', { name: /Monthly/ })).toHaveTextContent(/3,00 € a month/);
});

test('the renewal terms state the price of the selected plan', async () => {
  await openPaywall();

  await pressButton(/Monthly/, 'radio');

  expect(screen.getByText(/^\$1\.99 a month, billed.*Renews automatically/)).toBeOnTheScreen();
});

test.each([
  ['Terms', '/terms'],
  ['Privacy', '/privacy'],
])("the %s link opens the backend's %s page", async (label, path) => {
  const { services, backend } = await openPaywall();

  await pressButton(label, 'link');

  expect(services.systemSettings.getOpenedUrls()).toEqual([backend.url + path]);
});

test('a placeholder shows until the prices arrive', async () => {
  const { services } = await launchAtDotLimit();
  services.billing.faults.hang('products');
  await pressButton('Add');
  expect(await screen.findByRole('progressbar', { name: 'Loading plans' })).toBeOnTheScreen();

  act(() => services.billing.faults.release('products'));

  expect(await screen.findByRole('button', { name: 'Buy yearly' })).toBeEnabled();
});

test('a store without products shows that the plans are unavailable', async () => {
  const { services } = await launchAtDotLimit();
  services.billing.setProducts([]);

  await pressButton('Add');

  expect(await screen.findByText('Plans are unavailable')).toBeOnTheScreen();
});

test('Try again loads the plans after a store failure', async () => {
  const { services } = await launchAtDotLimit();
  services.billing.faults.fail('products', { count: 1 });
  await pressButton('Add');

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Buy yearly' })).toBeEnabled();
});

test('offline, Buy and Restore are disabled with the reason', async () => {
  const app = await openPaywall();

  await app.goOffline();

  expect(screen.getByText('Reconnect to buy or restore')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Buy yearly' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
});

test('a Paywall opened offline loads the plans after reconnecting', async () => {
  const app = await launchOwnerApp({ location: '/settings' });
  await app.goOffline();
  await pressButton(/^Free/);
  await screen.findByText('Plans are unavailable');

  await app.goOnline();

  expect(await screen.findByRole('button', { name: 'Buy yearly' })).toBeEnabled();
});

test('at ten dots on Premium, the Paywall states the limit and offers no purchase', async () => {
  await launchOwnerApp({ tier: 'premium', dots: TEN_DOTS });

  await pressButton('Add');

  expect(await screen.findByText('You have all 10 dots')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /^Buy/ })).toHaveLength(0);
});

test('a former subscriber with ten dots is told the limit and can renew', async () => {
  await launchOwnerApp({ tier: 'expired', dots: TEN_DOTS });

  await pressButton('Renew Premium');

  expect(await screen.findByText('You already have the limit of 10 dots')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Buy yearly' })).toBeEnabled();
});

test('a subscriber who follows a link to the Paywall is offered no second purchase', async () => {
  await launchOwnerApp({ tier: 'premium', location: '/paywall' });

  expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /^Buy/ })).toHaveLength(0);
});
