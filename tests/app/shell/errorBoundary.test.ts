import { screen } from '@testing-library/react-native';

import { setUpOwner } from '../support/testApp';
import { pressButton } from '../support/userActions';

afterEach(() => jest.restoreAllMocks());

async function launchWithOneCrash() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = await setUpOwner({ dots: [{ name: 'Front' }] });
  jest.spyOn(app.services.billing, 'subscribeToTransactions').mockImplementationOnce(() => {
    throw new Error('Injected failure in subscribeToTransactions');
  });
  await app.launch();
}

test('an unexpected error shows the error screen', async () => {
  await launchWithOneCrash();

  expect(await screen.findByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('Try again after an unexpected error shows the app', async () => {
  await launchWithOneCrash();

  await pressButton('Try again');

  expect(await screen.findByText('Front')).toBeOnTheScreen();
});
