import type { MutationStatus } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import type { Dot, DotInput } from '../../domain/dots';
import { dotSchema } from '../../domain/dotSchema';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSubscription } from '../../hooks/useSubscription';
import { getErrorMessage } from '../../services/errorMessage';
import { OfflineBanner } from '../status/OfflineBanner';
import { Button } from '../ui/Button';
import { DiscardChangesSheet } from '../ui/DiscardChangesSheet';
import { ErrorBanner } from '../ui/ErrorBanner';
import { playHaptic } from '../ui/haptics';
import { Screen } from '../ui/Screen';
import { DeleteDotSheet } from './DeleteDotSheet';
import { DotFields } from './DotFields';

interface Props {
  /** Undefined for a new dot. */
  dot?: Dot;
  saveState: { status: MutationStatus; error: Error | null };
  onSave: (input: DotInput) => void;
}

export function DotEditor({ dot, saveState: { status, error }, onSave }: Props) {
  const { isPremium } = useSubscription();
  const isOffline = useIsOffline();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const isSaving = status === 'pending' || status === 'success';

  const form = useFormik<DotInput>({
    initialValues: {
      name: dot?.name ?? '',
      locationLabel: dot?.locationLabel ?? '',
      acceptNotes: dot?.acceptNotes ?? true,
      acceptPhotos: dot?.acceptPhotos ?? false,
    },
    validationSchema: dotSchema,
    onSubmit: (values) => {
      Keyboard.dismiss();
      // Premium can end while the editor is open, which hides the photo switch.
      onSave({ ...values, acceptPhotos: isPremium && values.acceptPhotos });
    },
  });

  useEffect(() => {
    if (status === 'success' || status === 'error') playHaptic(status);
  }, [status]);

  return (
    <Screen
      kind="modal"
      title={dot ? 'Edit dot' : 'New dot'}
      footer={
        <>
          <OfflineBanner title="Reconnect to save" />
          {error && !isOffline && (
            <ErrorBanner title="Couldn't save" message={getErrorMessage(error)} />
          )}
          <Button
            label="Save"
            isLoading={isSaving}
            isDisabled={isOffline}
            onPress={form.handleSubmit}
          />
        </>
      }
    >
      <DotFields form={form} isNewDot={!dot} isDisabled={isSaving} />
      {dot && (
        <>
          <Button
            label="Delete dot"
            variant="destructiveText"
            icon="trash-outline"
            isDisabled={isOffline || isSaving}
            onPress={() => setIsDeleteOpen(true)}
            style={styles.deleteButton}
          />
          <DeleteDotSheet dot={dot} isOpen={isDeleteOpen} onClose={() => setIsDeleteOpen(false)} />
        </>
      )}
      <DiscardChangesSheet hasChanges={form.dirty && status !== 'success' && !isDeleteOpen} />
    </Screen>
  );
}

const styles = StyleSheet.create({ deleteButton: { alignSelf: 'center' } });
