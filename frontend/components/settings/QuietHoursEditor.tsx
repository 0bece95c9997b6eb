import { useState } from 'react';

import { DEFAULT_QUIET_HOURS, type QuietHours } from '../../domain/quietHours';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSaveMuteSchedule } from '../../hooks/usePreferences';
import { getErrorMessage } from '../../services/errorMessage';
import { OfflineBanner } from '../status/OfflineBanner';
import { Banner } from '../ui/Banner';
import { ButtonPair } from '../ui/ButtonPair';
import { DiscardChangesSheet } from '../ui/DiscardChangesSheet';
import { ErrorBanner } from '../ui/ErrorBanner';
import { playHaptic } from '../ui/haptics';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { DayTimeline } from './DayTimeline';
import { QuietHoursEffects } from './QuietHoursEffects';
import { TimeField } from './TimeField';

const FIELDS = [
  { field: 'start', label: 'Starts', icon: 'moon-outline' },
  { field: 'end', label: 'Ends', icon: 'sunny-outline' },
] as const;

interface Draft extends QuietHours {
  editedField: keyof QuietHours;
}

/** The switch saves at once. Times wait for Save, because a wheel stops on unintended values. */
export function QuietHoursEditor({ savedHours }: { savedHours: QuietHours | null }) {
  const save = useSaveMuteSchedule();
  const isOffline = useIsOffline();
  const [draft, setDraft] = useState<Draft | null>(null);
  const hours = draft ?? (save.isPending ? save.variables : savedHours);
  const hasEqualTimes = draft !== null && draft.start === draft.end;
  const hasChanges =
    draft !== null && FIELDS.some(({ field }) => draft[field] !== savedHours?.[field]);

  function saveHours(newHours: QuietHours | null) {
    save.mutate(newHours, {
      onSuccess: () => {
        setDraft(null);
        playHaptic('success');
      },
      onError: () => playHaptic('error'),
    });
  }

  function toggleQuietHours(isOn: boolean) {
    setDraft(null);
    saveHours(isOn ? DEFAULT_QUIET_HOURS : null);
  }

  function discardDraft() {
    setDraft(null);
    save.reset();
  }

  const footer = draft && (
    <>
      {hasEqualTimes && (
        <Banner tone="danger" icon="time-outline" title="Choose different start and end times" />
      )}
      <ButtonPair
        first={{
          label: 'Save',
          isLoading: save.isPending,
          isDisabled: isOffline || hasEqualTimes,
          onPress: () => saveHours({ start: draft.start, end: draft.end }),
        }}
        second={{ label: 'Cancel', isDisabled: save.isPending, onPress: discardDraft }}
      />
    </>
  );

  return (
    <Screen title="Quiet hours" footer={footer}>
      <OfflineBanner title="Reconnect to change quiet hours" />
      {save.isError && !isOffline && (
        <ErrorBanner title="Couldn't save quiet hours" message={getErrorMessage(save.error)} />
      )}
      <RowGroup>
        <SwitchRow
          icon="volume-mute-outline"
          title="Silence rings"
          subtitle="At the same hours every day"
          value={hours !== null}
          isDisabled={isOffline}
          onValueChange={toggleQuietHours}
        />
      </RowGroup>
      {hours && (
        <Section title="Schedule" footnote="Times follow your iPhone's time zone.">
          <RowGroup>
            <DayTimeline quietHours={hours} />
            {FIELDS.map(({ field, ...fieldProps }) => (
              <TimeField
                key={field}
                {...fieldProps}
                value={hours[field]}
                isEditing={draft?.editedField === field}
                isDisabled={isOffline || save.isPending}
                onPress={() => setDraft({ ...hours, editedField: field })}
                onValueChange={(time) => setDraft({ ...hours, [field]: time, editedField: field })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {!draft && <QuietHoursEffects />}
      <DiscardChangesSheet hasChanges={hasChanges} />
    </Screen>
  );
}
