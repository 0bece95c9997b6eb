import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function QuietHoursEffects() {
  return (
    <Section title="During quiet hours">
      <RowGroup>
        <Row
          icon="notifications-outline"
          tone="neutral"
          title="No sound, nothing missed"
          subtitle="Rings are still logged, and delivered to Notification Center without sound."
        />
        <Row
          icon="eye-off-outline"
          tone="neutral"
          title="Visitors can't tell"
          subtitle="Ringing works the same for them."
        />
      </RowGroup>
    </Section>
  );
}
