import { createControlClient } from '../../backend/controlClient';
import type { PreviewDevice } from '../previewWindow';
import { CloudSection } from './CloudSection';
import { DeviceSection } from './DeviceSection';
import { PushSection } from './PushSection';
import { RingLinkSection } from './RingLinkSection';
import { StoreSection } from './StoreSection';
import { TagSection } from './TagSection';

interface ControlPanelProps {
  device: PreviewDevice;
  onRestart: () => void;
}

export function ControlPanel({ device, onRestart }: ControlPanelProps) {
  const backend = createControlClient(device.services.apiUrl);
  const props = { ...device, backend, restartApp: onRestart };

  return (
    <>
      <RingLinkSection {...props} />
      <PushSection {...props} />
      <TagSection {...props} />
      <DeviceSection {...props} />
      <CloudSection {...props} />
      <StoreSection {...props} />
    </>
  );
}
