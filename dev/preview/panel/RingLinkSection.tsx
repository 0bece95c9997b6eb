import { createDeviceRecords } from '@dingdot/frontend/services/session/deviceRecords';
import { useQuery } from '@tanstack/react-query';

import { PanelSection } from './PanelControls';
import { POLLING_OPTIONS, type SectionProps } from './sectionProps';

export function RingLinkSection({ services, backend }: SectionProps) {
  const { data: tokens = [] } = useQuery({
    ...POLLING_OPTIONS,
    queryKey: ['tokens'],
    queryFn: async () => {
      const identity = await createDeviceRecords(services).identity.read();
      return identity ? backend.listTokens(identity.ownerToken) : [];
    },
  });

  return (
    <PanelSection title="Ring as a visitor">
      {tokens.length === 0 && <p className="row">Add a door in the app to get its ring link.</p>}
      {tokens.map(({ token, label, active, ringUrl }) => (
        <div key={token} className="row">
          <div className="summary">
            <strong>{active ? label : `${label} (paused)`}</strong>
            <small>{ringUrl}</small>
          </div>
          <a
            className="button primary"
            href={ringUrl}
            target="_blank"
            rel="noreferrer"
            aria-label={`Open the ring page of ${label}`}
          >
            Open
          </a>
        </div>
      ))}
    </PanelSection>
  );
}
