import { useQuery } from '@tanstack/react-query';
import { format } from 'date-fns/format';

import { PanelSection } from './PanelControls';
import { POLLING_OPTIONS, type SectionProps } from './sectionProps';

const MAX_VISIBLE_PUSHES = 5;

export function PushSection({ services: { notificationService }, backend }: SectionProps) {
  const { data: pushes = [] } = useQuery({
    ...POLLING_OPTIONS,
    queryKey: ['pushes'],
    queryFn: backend.listPushes,
  });
  const latestPushes = pushes
    .filter(({ deviceTokens }) => deviceTokens.includes(notificationService.getDeviceToken()))
    .slice(-MAX_VISIBLE_PUSHES)
    .reverse();

  return (
    <PanelSection title="Pushes sent">
      {latestPushes.length === 0 && <p className="row">None yet. Each ring sends one.</p>}
      {latestPushes.map(({ id, title, body, sentAt, isMuted, eventId, dotId }) => (
        <div key={id} className="row">
          <div className="summary">
            <strong>{title}</strong>
            <small>{body}</small>
          </div>
          <small>
            {format(sentAt, 'p')}
            {isMuted && ', silent'}
          </small>
          {eventId && dotId && (
            <button onClick={() => notificationService.respondToNotification({ eventId, dotId })}>
              Tap
            </button>
          )}
        </div>
      ))}
    </PanelSection>
  );
}
