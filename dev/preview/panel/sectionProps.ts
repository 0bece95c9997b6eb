import type { ControlClient } from '../../backend/controlClient';
import type { PreviewDevice } from '../previewWindow';

export interface SectionProps extends PreviewDevice {
  backend: ControlClient;
  restartApp: () => void;
}

/** The panel keeps polling while a visitor's tab is in front. */
export const POLLING_OPTIONS = {
  refetchInterval: 1_000,
  refetchIntervalInBackground: true,
  retry: false,
};
