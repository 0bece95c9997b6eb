import { DAY_MS, MINUTE_MS } from '@dingdot/contract/time';
import { fireEvent, screen } from '@testing-library/react-native';

import { fetchRingPage, INACTIVE_PAGE, sendOwnerRequest } from '../support/backendRequests';
import { launchDotDetail } from '../support/testApp';
import { pressButton } from '../support/userActions';

test('the pass card shows the token version', async () => {
  await launchDotDetail({ tier: 'premium', dots: [{ name: 'Front', tokenVersion: 2 }] });

  expect(await screen.findByText('Token v2')).toBeOnTheScreen();
});

test('the pass card masks the ring URL', async () => {
  const app = await launchDotDetail({ dots: [{ name: 'Front' }] });
  const { token } = app.tokens[0];

  expect(
    await screen.findByText(`/r/${token.slice(0, 4)}••••${token.slice(-4)}`, { exact: false }),
  ).toBeOnTheScreen();
  expect(screen.queryAllByText(token, { exact: false })).toHaveLength(0);
});

test('Pause makes the ring URL inactive', async () => {
  const { tokens } = await launchDotDetail({ dots: [{ name: 'Front' }] });

  await pressButton('Pause');

  expect(await screen.findByText('Paused')).toBeOnTheScreen();
  expect(await fetchRingPage(tokens[0].ringUrl)).toEqual(INACTIVE_PAGE);
});

test('Resume makes a paused dot active', async () => {
  await launchDotDetail({ dots: [{ name: 'Front', status: 'paused' }] });

  await pressButton(/Resume/);

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('on free, Resume opens the Paywall while another dot is active', async () => {
  const dots = [{ name: 'Front', status: 'paused' as const }, { name: 'Studio' }];
  await launchDotDetail({ tier: 'expired', dots });

  await pressButton(/Resume/);

  expect(await screen.findByText('Dingdot Premium')).toBeOnTheScreen();
});

test('on free, Resume makes a dot active while the other dots are paused', async () => {
  const dots = ['Front', 'Studio'].map((name) => ({ name, status: 'paused' as const }));
  const { tokens } = await launchDotDetail({ tier: 'expired', dots });

  await pressButton(/Resume/);

  expect(await fetchRingPage(tokens[0].ringUrl)).toMatchObject({ status: 200 });
});

test('a failed Pause shows the error and leaves the dot active', async () => {
  const { backend } = await launchDotDetail({ dots: [{ name: 'Front' }] });
  await backend.addFault({ mode: 'failing', method: 'PATCH' });

  await pressButton('Pause');

  expect(await screen.findByRole('alert')).toHaveTextContent(/try again/i);
  expect(screen.getByText('Active')).toBeOnTheScreen();
});

test('a dot that has never rung says so', async () => {
  await launchDotDetail({ dots: [{ name: 'Front' }] });

  expect(await screen.findByText('No rings yet')).toBeOnTheScreen();
});

test('on free, a dot with only older rings has no recent rings', async () => {
  await launchDotDetail({ dots: [{ name: 'Front', events: [{ ageMs: 8 * DAY_MS }] }] });

  expect(await screen.findByText('No recent rings')).toBeOnTheScreen();
});

test('the three newest rings are listed', async () => {
  const events = [1, 2, 3, 4].map((age) => ({ ageMs: age * MINUTE_MS, note: `Note ${age}` }));

  await launchDotDetail({ dots: [{ name: 'Front', events }] });

  const notes = await screen.findAllByText(/^Note/);
  expect(notes.map(({ props }) => props.children)).toEqual(['Note 1', 'Note 2', 'Note 3']);
});

test('"See all" opens the Log filtered to this dot', async () => {
  const dots = [
    { name: 'Front', events: [{ note: 'Parcel' }] },
    { name: 'Studio', events: [{ note: 'Flowers' }] },
  ];
  await launchDotDetail({ tier: 'premium', dots });

  await pressButton('See all');

  expect(await screen.findByRole('heading', { name: 'Log' })).toBeOnTheScreen();
  expect(await screen.findByText('Parcel')).toBeOnTheScreen();
  expect(screen.queryAllByText('Flowers')).toHaveLength(0);
});

test('offline, only Show QR stays enabled, and the reason is shown', async () => {
  const app = await launchDotDetail({ tier: 'premium', dots: [{ name: 'Front' }] });

  await app.goOffline();

  expect(screen.getByText('Reconnect to write a tag or change this dot')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Write NFC tag' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Pause' })).toBeDisabled();
  expect(screen.getByRole('button', { name: /Rotate token/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Show QR' })).toBeEnabled();
});

test('a dot that another device deletes is shown as deleted', async () => {
  const app = await launchDotDetail({ dots: [{ name: 'Front' }] });
  const { dotId } = app.tokens[0];
  const cloudAccount = app.services.cloudStore.getAccount();
  await sendOwnerRequest(app, 'DELETE', `/dots/${dotId}`);
  cloudAccount.removeRecord(cloudAccount.getRecords().find(({ key }) => key.includes(dotId)).key);

  await app.foreground();

  expect(await screen.findByText('This dot was deleted')).toBeOnTheScreen();
});

test("VoiceOver's escape gesture returns to Dots", async () => {
  await launchDotDetail({ dots: [{ name: 'Front' }] });

  fireEvent(await screen.findByText('Token v1'), 'accessibilityEscape');

  expect(await screen.findByRole('heading', { name: 'Dots' })).toBeOnTheScreen();
});
