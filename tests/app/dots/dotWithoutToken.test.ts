import { screen } from '@testing-library/react-native';

import { sendOwnerRequest } from '../support/backendRequests';
import { setUpOwner } from '../support/testApp';
import { pressButton } from '../support/userActions';

/** Launches the app with a dot that iCloud has and the backend has never seen. */
async function launchWithUnknownDot() {
  const app = await setUpOwner({ dots: [{ name: 'Front' }] });
  await sendOwnerRequest(app, 'DELETE', `/dots/${app.tokens[0].dotId}`);
  await app.launch();
  await screen.findByText('Needs a new code');
  return app;
}

test('Create makes a dot without a token active again', async () => {
  await launchWithUnknownDot();

  await pressButton('Create');

  expect(await screen.findByRole('button', { name: 'Front' })).toHaveTextContent(/Active/);
});

test('a failed Create shows the error and keeps the dot', async () => {
  const { backend } = await launchWithUnknownDot();
  await backend.addFault({ mode: 'failing', method: 'POST', path: '/tokens' });

  await pressButton('Create');

  expect(await screen.findByRole('alert')).toHaveTextContent(/try again/i);
  expect(screen.getByText('Needs a new code')).toBeOnTheScreen();
});

test('on free, Create opens the Paywall if the token was revoked', async () => {
  const app = await setUpOwner({ dots: [{ name: 'Front' }] });
  await sendOwnerRequest(app, 'POST', `/tokens/${app.tokens[0].token}/revoke`);
  await app.launch();

  await pressButton('Create');

  expect(await screen.findByText('Dingdot Premium')).toBeOnTheScreen();
});

test('Delete removes a dot without a token after a confirmation', async () => {
  await launchWithUnknownDot();

  await pressButton('Delete');
  await pressButton('Delete dot and rings');

  expect(await screen.findByText('Add your first door')).toBeOnTheScreen();
});
