import type { FakeServices } from '../fakes/fakeServices';

/** What the window that runs the app offers to the control panel and to browser tests. */
export interface PreviewDevice {
  services: FakeServices;
  /** Sends the app to the background and back, so that it notices changed settings. */
  reactivateApp: () => void;
}

declare global {
  interface Window {
    previewDevice?: PreviewDevice;
    /** A browser test sets these before the page loads. */
    launchOptions?: { apiUrl: string; beforeLaunch?: (services: FakeServices) => void };
  }
}

/** The app's window posts this message to its parent once `previewDevice` is set. */
export const DEVICE_READY_MESSAGE = 'deviceReady';
