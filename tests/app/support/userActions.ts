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

/** Starts on the Privacy screen. */
export async function eraseAllData() {
  await pressButton(/^Erase all my data/);
  await pressButton('Erase everything');
}

/** The row behind the confirmation sheet has the same title as its button, but no label. */
export function pressRotateInSheet() {
  fireEvent.press(screen.getByLabelText('Rotate token'));
}

export async function confirmRotation() {
  pressRotateInSheet();
  await waitForIdle();
}
