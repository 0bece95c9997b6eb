import { fireEvent, screen } from '@testing-library/react-native';

import { waitForIdle } from './requestTracker';

/** Presses the element once it is present and enabled, then waits for the requests it starts. */
export async function pressButton(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await waitForIdle();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitForIdle();
}

export async function completeOnboarding() {
  await pressButton('Get started');
  await pressButton('Continue');
}
