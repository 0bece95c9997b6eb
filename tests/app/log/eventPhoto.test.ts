import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../support/userActions';
import { launchEventDetail } from './logFixtures';

const FULL_SIZE_PHOTO = "Visitor's photo at full size";

/** The native image view does not load anything in tests, so they send its events. */
function emitPhotoEvent(eventName: 'load' | 'error', source = { width: 1600, height: 1200 }) {
  fireEvent(screen.getByLabelText("Visitor's photo"), eventName, { nativeEvent: { source } });
}

describe("a ring's photo", () => {
  test('shows that it is loading', async () => {
    await launchEventDetail({ photo: 'parcel' });

    expect(screen.getByRole('button', { name: 'Loading photo', busy: true })).toBeOnTheScreen();
  });

  test('is not cropped if it is a portrait', async () => {
    await launchEventDetail({ photo: 'parcel' });

    emitPhotoEvent('load', { width: 1200, height: 1600 });

    expect(screen.getByLabelText("Visitor's photo")).toHaveProp('contentFit', 'contain');
  });

  test('opens at full size once it has loaded', async () => {
    const app = await launchEventDetail({ photo: 'parcel' });
    emitPhotoEvent('load');

    await pressButton('View photo at full size');

    const [{ uri }] = screen.getByLabelText(FULL_SIZE_PHOTO).props.source;
    expect(uri).toBe(`${app.backend.url}/events/${app.events[0].id}/photo`);
  });

  test('leaves full size on "Close"', async () => {
    await launchEventDetail({ photo: 'parcel' });
    emitPhotoEvent('load');
    await pressButton('View photo at full size');

    await pressButton('Close');

    expect(screen.queryAllByLabelText(FULL_SIZE_PHOTO)).toHaveLength(0);
  });

  test('says that it failed to load', async () => {
    await launchEventDetail({ photo: 'parcel' });

    emitPhotoEvent('error');

    expect(screen.getByText("Couldn't load the photo")).toBeOnTheScreen();
  });

  test('loads again on "Try again"', async () => {
    await launchEventDetail({ photo: 'parcel' });
    emitPhotoEvent('error');

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Loading photo' })).toBeOnTheScreen();
  });

  test('loads again by itself when the connection returns', async () => {
    const app = await launchEventDetail({ photo: 'parcel' });
    await app.goOffline();
    emitPhotoEvent('error');
    await screen.findByText("The photo will load when you're back online");

    await app.goOnline();

    expect(screen.getByRole('button', { name: 'Loading photo' })).toBeOnTheScreen();
  });
});
