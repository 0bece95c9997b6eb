import { MAX_LOCATION_LENGTH, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@dingdot/contract/limits';
import { router } from 'expo-router';
import type { FormikProps } from 'formik';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import type { DotInput } from '../../domain/dots';
import { countCleanCharacters } from '../../domain/dotSchema';
import { useSubscription } from '../../hooks/useSubscription';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { TextField } from '../ui/TextField';

interface Props {
  form: FormikProps<DotInput>;
  isNewDot: boolean;
  isDisabled: boolean;
}

export function DotFields({ form, isNewDot, isDisabled }: Props) {
  const { isPremium } = useSubscription();
  const locationInputRef = useRef<TextInput>(null);
  const { values, errors } = form;
  const nameLength = countCleanCharacters(values.name);
  // A name that is too long is reported while typing; an empty one only after Save.
  const nameError = nameLength > 0 || form.submitCount > 0 ? errors.name : undefined;

  return (
    <>
      <TextField
        label="Name"
        placeholder="Front door, Shop, Gate…"
        hint="Visitors see this name. It also titles your alerts."
        error={nameError}
        counter={{ count: nameLength, max: MAX_NAME_LENGTH }}
        value={values.name}
        onChangeText={form.handleChange('name')}
        editable={!isDisabled}
        autoFocus={isNewDot}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => locationInputRef.current?.focus()}
      />
      <TextField
        ref={locationInputRef}
        label="Location (optional)"
        placeholder="Street, floor or entrance"
        hint="Only you see this. It stays in your iCloud."
        error={errors.locationLabel}
        counter={{ count: countCleanCharacters(values.locationLabel), max: MAX_LOCATION_LENGTH }}
        value={values.locationLabel}
        onChangeText={form.handleChange('locationLabel')}
        editable={!isDisabled}
        returnKeyType="done"
      />
      <Section title="Visitors">
        <RowGroup>
          <SwitchRow
            icon="chatbubble-outline"
            title="Accept visitor notes"
            subtitle={`Up to ${MAX_NOTE_LENGTH} characters`}
            value={values.acceptNotes}
            onValueChange={(value) => void form.setFieldValue('acceptNotes', value)}
            isDisabled={isDisabled}
          />
          {isPremium ? (
            <SwitchRow
              icon="image-outline"
              title="Accept photos"
              subtitle="One picture with a ring"
              value={values.acceptPhotos}
              onValueChange={(value) => void form.setFieldValue('acceptPhotos', value)}
              isDisabled={isDisabled}
            />
          ) : (
            <Row
              icon="sparkles-outline"
              title="Photos from visitors"
              subtitle="Available with Premium"
              onPress={() => router.navigate('/paywall')}
              isDisabled={isDisabled}
            />
          )}
        </RowGroup>
      </Section>
    </>
  );
}
