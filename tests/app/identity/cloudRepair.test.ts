import { screen } from '@testing-library/react-native';

import { FRONT_DOT, readCloud } from '../support/deviceState';
import { launchOwnerApp } from '../support/testApp';
import { confirmRotation, pressButton, typeText } from '../support/userActions';

async function createStudioDot() {
  await pressButton('Add');
  await typeText('Name', 'Studio');
  await typeText('Location (optional)', 'Second floor');
  await pressButton('Save');
}

async function openFrontEditor() {
  await pressButton(/Street entrance/);
  await pressButton('Edit');
}

async function deleteFrontDot() {
  await openFrontEditor();
  await pressButton('Delete dot');
  await pressButton('Delete dot and rings');
}

const CHANGES = [
  {
    change: 'a new dot',
    performChange: createStudioDot,
    expectedRecords: [{ name: 'Front' }, { name: 'Studio', locationLabel: 'Second floor' }],
  },
  {
    change: 'an edit',
    performChange: async () => {
      await openFrontEditor();
      await typeText('Name', 'Shop');
      await typeText('Location (optional)', 'Corner');
      await pressButton('Save');
    },
    expectedRecords: [{ name: 'Shop', locationLabel: 'Corner' }],
  },
  {
    change: 'a pause',
    performChange: async () => {
      await pressButton(/Street entrance/);
      await pressButton(/^Pause/);
    },
    expectedRecords: [{ status: 'paused' }],
  },
  {
    change: 'a rotation',
    performChange: async () => {
      await pressButton(/Street entrance/);
      await pressButton(/^Rotate token/);
      await confirmRotation();
    },
    expectedRecords: [{ tokenVersion: 2 }],
  },
  { change: 'a deletion', performChange: deleteFrontDot, expectedRecords: [] },
];

const launchPhone = () => launchOwnerApp({ tier: 'premium', dots: [FRONT_DOT] });

function failCloudWrites({ services }) {
  for (const operation of ['saveRecord', 'createRecordIfAbsent', 'deleteRecord']) {
    services.cloudStore.faults.fail(operation);
  }
}

test.each(CHANGES)(
  '$change that reached only the backend is written to iCloud after a restart',
  async ({ performChange, expectedRecords }) => {
    const phone = await launchPhone();
    failCloudWrites(phone);
    await performChange();
    phone.terminate();
    phone.services.cloudStore.faults.clear();

    await phone.launch();

    expect(readCloud(phone).dots).toMatchObject(expectedRecords);
  },
);

test('a dot created while iCloud is full rings', async () => {
  const phone = await launchOwnerApp();
  phone.services.cloudStore.getAccount().setFull(true);
  await createStudioDot();
  const [{ token }] = await phone.backend.listTokens(phone.ownerToken);

  await phone.ring(token);

  expect(phone.services.notificationService.getNotifications()).toMatchObject([
    { title: 'Studio' },
  ]);
});

test('a save does not wait for a slow iCloud', async () => {
  const phone = await launchOwnerApp();
  phone.services.cloudStore.faults.hang('listRecords');

  await createStudioDot();

  expect(await screen.findByRole('button', { name: 'Show QR' })).toBeOnTheScreen();
});

test('a deleted dot stays hidden while its record cannot be deleted', async () => {
  const phone = await launchPhone();
  failCloudWrites(phone);

  await deleteFrontDot();
  await phone.foreground();

  expect(screen.queryAllByText('Front')).toHaveLength(0);
});

test('a save that the backend refuses writes nothing to iCloud', async () => {
  const phone = await launchOwnerApp();
  await phone.backend.addFault({ mode: 'failing', method: 'POST', path: '/tokens' });

  await createStudioDot();

  expect(readCloud(phone).dots).toEqual([]);
});

test("a ring updates its dot's lastRingAt in iCloud", async () => {
  const phone = await launchPhone();

  await phone.ring(phone.tokens[0].token);

  expect(readCloud(phone).dots[0].lastRingAt).toBe(phone.services.clock.now().toISOString());
});

test('an expiry updates the subscription cache in iCloud', async () => {
  const phone = await launchPhone();
  const tierBeforeExpiry = readCloud(phone).subscription.tier;
  phone.services.billing.account.expireSubscription();

  await phone.foreground();

  expect([tierBeforeExpiry, readCloud(phone).subscription.tier]).toEqual(['premium', 'free']);
});

test('a failed store lookup leaves the tier unchanged', async () => {
  const phone = await launchPhone();
  phone.services.billing.account.expireSubscription();
  phone.services.billing.faults.fail('entitlement');

  await phone.foreground();

  expect(readCloud(phone).subscription.tier).toBe('premium');
});

test('a refresh without changes writes neither to iCloud nor to the device cache', async () => {
  const phone = await launchPhone();
  const countWrites = () => [
    phone.services.cloudStore.faults.getCallCount('saveRecord'),
    phone.services.cacheStore.faults.getCallCount('setItem'),
  ];
  const writeCounts = countWrites();
  await phone.advanceClock(60_000);

  await phone.foreground();

  expect(countWrites()).toEqual(writeCounts);
});
