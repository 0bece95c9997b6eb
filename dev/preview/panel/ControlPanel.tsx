import type { ReactNode } from 'react';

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
  /** Further sections for the first column. */
  children: ReactNode;
}

export function ControlPanel({ device, onRestart, children }: ControlPanelProps) {
  const backend = createControlClient(device.services.apiUrl);
  const props = { ...device, backend, restartApp: onRestart };

  return (
    <div className="panel-columns">
      <div>
        <RingLinkSection {...props} />
        <PushSection {...props} />
        <TagSection {...props} />
        {children}
      </div>
      <div>
        <DeviceSection {...props} />
        <CloudSection {...props} />
        <StoreSection {...props} />
      </div>
    </div>
  );
}
