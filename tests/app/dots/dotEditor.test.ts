import { fireEvent, screen } from '@testing-library/react-native';

import { fetchRingPage, INACTIVE_PAGE, listStoredEvents } from '../support/backendRequests';
import { launchDotDetail, launchOwnerApp } from '../support/testApp';
import { pressButton, typeText } from '../support/userActions';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

async function openNewDotEditor(options = {}) {
  const app = await launchOwnerApp(options);
  await pressButton('Add');
  return { ...app, listTokens: () => app.backend.listTokens(app.ownerToken) };
}

async function openEditor(options = {}) {
  const app = await launchDotDetail({ dots: [{ name: 'Front' }], ...options });
  await pressButton('Edit');
  return app;
}

describe('saving', () => {
  test('a new dot leads to its detail screen', async () => {
    await openNewDotEditor();
    await typeText('Name', 'Front');
    await typeText('Location (optional)', 'Street entrance');

    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Front' })).toBeOnTheScreen();
    expect(screen.getByText('Street entrance')).toBeOnTheScreen();
  });

  test('an edit returns to the detail screen, which shows the change', async () => {
    await openEditor();
    await typeText('Name', 'Side door');

    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Side door' })).toBeOnTheScreen();
  });

  test('on Premium, both switches reach the token', async () => {
    const app = await openNewDotEditor({ tier: 'premium' });
    await typeText('Name', 'Front');
    await pressButton(/Accept visitor notes/, 'switch');
    await pressButton(/Accept photos/, 'switch');

    await pressButton('Save');

    expect(await app.listTokens()).toMatchObject([{ notesAllowed: false, photosAllowed: true }]);
  });

  test('a save in progress cannot be repeated', async () => {
    const { backend } = await openNewDotEditor();
    await backend.addFault({ mode: 'hanging', method: 'POST', path: '/tokens' });
    await typeText('Name', 'Front');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByRole('button', { name: 'Save', busy: true })).toBeDisabled();
  });

  test('a failed save shows the error and keeps the typed text', async () => {
    const { backend } = await openNewDotEditor();
    await backend.addFault({ mode: 'failing', method: 'POST', path: '/tokens' });
    await typeText('Name', 'Front');

    await pressButton('Save');

    expect(await screen.findByText("Couldn't save")).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Front');
  });

  test('a retry after a lost response creates no second dot', async () => {
    const app = await openNewDotEditor({ tier: 'premium' });
    await app.backend.addFault({ mode: 'responseLost', method: 'POST', path: '/tokens', count: 1 });
    await typeText('Name', 'Front');
    await pressButton('Save');

    await pressButton('Save');

    await screen.findByRole('heading', { name: 'Front' });
    expect(await app.listTokens()).toHaveLength(1);
  });

  test('offline, Save and Delete are disabled with the reason', async () => {
    const app = await openEditor();

    await app.goOffline();

    expect(screen.getByText('Reconnect to save')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Delete dot' })).toBeDisabled();
  });
});

describe('validation', () => {
  test.each([
    ['Name', '', 'Give this door a name.'],
    ['Name', ' \u200B ', 'Give this door a name.'],
    ['Name', 'a'.repeat(41), 'Use 40 characters or fewer.'],
    ['Location (optional)', 'a'.repeat(61), 'Use 60 characters or fewer.'],
  ])('%s "%s" is refused with "%s"', async (label, text, expectedError) => {
    const app = await openNewDotEditor();
    await typeText('Name', 'Front');
    await typeText(label, text);

    await pressButton('Save');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(await app.listTokens()).toEqual([]);
  });

  test('40 emoji between spaces are a valid name', async () => {
    const app = await openNewDotEditor();
    await typeText('Name', ` ${FAMILY_EMOJI.repeat(40)} `);

    await pressButton('Save');

    expect(await app.listTokens()).toMatchObject([{ label: FAMILY_EMOJI.repeat(40) }]);
  });

  test('the free tier has no photo switch', async () => {
    await openNewDotEditor();

    expect(screen.getByRole('switch', { name: /Accept visitor notes/ })).toBeChecked();
    expect(screen.queryAllByRole('switch', { name: /Accept photos/ })).toHaveLength(0);
  });
});

describe('closing', () => {
  test('without changes asks nothing', async () => {
    await openNewDotEditor();

    await pressButton('Close');

    expect(await screen.findByText('Add your first door')).toBeOnTheScreen();
  });

  test('with changes keeps them after "Keep editing"', async () => {
    await openNewDotEditor();
    await typeText('Name', 'Front');
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Front');
  });

  test('with changes leaves after "Discard"', async () => {
    await openNewDotEditor();
    await typeText('Name', 'Front');
    await pressButton('Close');

    await pressButton('Discard');

    expect(await screen.findByText('Add your first door')).toBeOnTheScreen();
  });

  test('by a swipe down asks before it discards changes', async () => {
    await openNewDotEditor();
    await typeText('Name', 'Front');

    fireEvent(screen.getByRole('heading', { name: 'New dot' }), 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    });

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('Acceptance check 11: the dot and its events are gone and its URL is inactive', async () => {
    const events = [{ note: 'Parcel' }, { note: 'Groceries' }];
    const app = await openEditor({ dots: [{ name: 'Front', events }] });

    await pressButton('Delete dot');
    await pressButton('Delete dot and rings');

    expect(await screen.findByText('Add your first door')).toBeOnTheScreen();
    await pressButton('Log', 'tab');
    expect(await screen.findByText('No rings yet')).toBeOnTheScreen();
    expect(await listStoredEvents(app)).toMatchObject([{ deleted: true }, { deleted: true }]);
    expect(await fetchRingPage(app.tokens[0].ringUrl)).toEqual(INACTIVE_PAGE);
  });

  test('a dot with unsaved changes asks only once', async () => {
    await openEditor();
    await typeText('Name', 'Side door');

    await pressButton('Delete dot');
    await pressButton('Delete dot and rings');

    expect(await screen.findByText('Add your first door')).toBeOnTheScreen();
  });

  test('Cancel keeps the dot', async () => {
    const { backend, ownerToken } = await openEditor();
    await pressButton('Delete dot');

    await pressButton('Cancel');

    expect(screen.queryAllByText('Delete “Front”?')).toHaveLength(0);
    expect(await backend.listTokens(ownerToken)).toHaveLength(1);
  });

  test('a failure is shown in the confirmation', async () => {
    const { backend } = await openEditor();
    await backend.addFault({ mode: 'failing', method: 'DELETE' });
    await pressButton('Delete dot');

    await pressButton('Delete dot and rings');

    expect(await screen.findByText(/try again/i)).toBeOnTheScreen();
    expect(screen.getByText('Delete “Front”?')).toBeOnTheScreen();
  });
});
