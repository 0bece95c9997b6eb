import { EraseDataRow } from '../components/settings/EraseDataRow';
import { ExportLogRow } from '../components/settings/ExportLogRow';
import { PrivacySummary } from '../components/settings/PrivacySummary';
import { RowGroup } from '../components/ui/RowGroup';
import { Screen } from '../components/ui/Screen';
import { Section } from '../components/ui/Section';

export default function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <PrivacySummary />
      <Section title="Your choices">
        <RowGroup>
          <ExportLogRow />
          <EraseDataRow />
        </RowGroup>
      </Section>
    </Screen>
  );
}
