import { screen } from '@testing-library/react-native';

import { FRONT_DOT, launchSecondDevice, readCloud } from '../support/deviceState';
import { launchOwnerApp } from '../support/testApp';
import { pressButton, typeText } from '../support/userActions';

/** Both devices have synced once, and neither has opened a screen other than Dots. */
async function setUpDevices() {
  const phone = await launchOwnerApp({ dots: [FRONT_DOT] });
  const tablet = await launchSecondDevice(phone);
  return {
    phone,
    tablet,
    dotPath: `/dots/${phone.tokens[0].dotId}`,
    eventPath: `/events/${phone.events[0].id}`,
  };
}

test('a dot created on one device appears on the other with its location', async () => {
  const phone = await launchOwnerApp();
  const tablet = await launchSecondDevice(phone);
  await pressButton('Add');
  await typeText('Name', 'Studio');
  await typeText('Location (optional)', 'Second floor');
  await pressButton('Save');
  tablet.terminate();

  await phone.launch();

  expect(await screen.findByText('Second floor')).toBeOnTheScreen();
});

test('a ring alerts each device once', async () => {
  const { phone, tablet } = await setUpDevices();

  await phone.ring(phone.tokens[0].token);
  await tablet.deliverPushes();

  expect(phone.services.notificationService.getNotifications()).toHaveLength(1);
  expect(tablet.services.notificationService.getNotifications()).toHaveLength(1);
});

test('a ring read on one device is read on the other', async () => {
  const { phone, tablet, eventPath } = await setUpDevices();
  await tablet.launch({ location: eventPath });
  await pressButton('Mark read');

  await phone.launch();

  expect(await screen.findByRole('tab', { name: 'Log' })).toBeOnTheScreen();
  expect(phone.services.notificationService.getBadgeCount()).toBe(0);
});

test('a ring deleted on one device leaves the log of the other', async () => {
  const { phone, tablet, eventPath } = await setUpDevices();
  await tablet.launch({ location: eventPath });
  await pressButton('Delete');
  await pressButton('Delete ring');

  await phone.launch({ location: '/log' });

  expect(await screen.findByText('No rings yet')).toBeOnTheScreen();
});

test('a read queued offline for a ring that the other device deleted blocks no sync', async () => {
  const { phone, tablet, eventPath } = await setUpDevices();
  await phone.launch({ location: eventPath });
  await phone.goOffline();
  await pressButton('Mark read');
  await tablet.launch({ location: eventPath });
  await pressButton('Delete');
  await pressButton('Delete ring');
  await phone.launch({ location: '/log' });

  await phone.goOnline();

  expect(await screen.findByText('No rings yet')).toBeOnTheScreen();
});

test('edits of the location on both devices converge on the last one', async () => {
  const { phone, tablet, dotPath } = await setUpDevices();
  for (const [device, location] of [
    [phone, 'Garden'],
    [tablet, 'Courtyard'],
  ]) {
    await device.launch({ location: `${dotPath}/edit` });
    await typeText('Location (optional)', location);
    await pressButton('Save');
  }

  await phone.launch();

  expect(await screen.findByText('Courtyard')).toBeOnTheScreen();
});

test('a dot deleted on one device is not restored by the cache of the other', async () => {
  const { phone, tablet, dotPath } = await setUpDevices();
  await tablet.launch({ location: `${dotPath}/edit` });
  await pressButton('Delete dot');
  await pressButton('Delete dot and rings');

  await phone.launch();

  expect(screen.queryAllByText('Front')).toHaveLength(0);
  expect(readCloud(phone).dots).toEqual([]);
});
