import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useIsOffline } from '../../hooks/useIsOffline';
import { getFailureKind } from '../../services/api/apiError';
import { getErrorMessage } from '../../services/errorMessage';
import { radii, sizes } from '../../theme/tokens';
import { OfflineBanner } from '../status/OfflineBanner';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { RadioRow } from '../ui/RadioRow';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { SheetHeading } from '../ui/SheetHeading';
import type { TestRingForm } from './useTestRingForm';

export function TestRingPicker({ form, onCancel }: { form: TestRingForm; onCancel: () => void }) {
  const { activeDots, selectedDot, photo, photoPick, ring } = form;
  const isOffline = useIsOffline();

  return (
    <>
      <SheetHeading title="Send test ring" message="It arrives just like a visitor's ring." />
      <RowGroup role="radiogroup">
        {activeDots.map((dot) => (
          <RadioRow
            key={dot.id}
            title={dot.name}
            subtitle={dot.locationLabel ?? undefined}
            isSelected={dot === selectedDot}
            isDisabled={ring.isPending}
            onPress={() => form.selectDot(dot.id)}
          />
        ))}
      </RowGroup>
      {selectedDot?.acceptPhotos && (
        <RowGroup>
          <Row
            icon={photo ? 'close-outline' : 'image-outline'}
            title={photo ? 'Remove photo' : 'Add photo'}
            subtitle={photo ? 'Photo attached' : 'Optional'}
            accessory={photo && <Image source={{ uri: photo.uri }} style={styles.thumbnail} />}
            isDisabled={ring.isPending}
            onPress={photo ? photoPick.reset : photoPick.mutate}
          />
        </RowGroup>
      )}
      {photoPick.isError && (
        <Banner tone="danger" icon="image-outline" title="Couldn't read that photo. Try another." />
      )}
      {ring.isError && !isOffline && (
        <Banner
          tone="danger"
          icon={
            getFailureKind(ring.error) === 'rateLimited' ? 'time-outline' : 'alert-circle-outline'
          }
          title={getErrorMessage(ring.error)}
        />
      )}
      <OfflineBanner title="Reconnect to send a test ring" />
      <Button
        label="Ring"
        icon="notifications-outline"
        isLoading={ring.isPending}
        isDisabled={isOffline}
        onPress={form.sendRing}
      />
      <Button label="Cancel" variant="secondary" isDisabled={ring.isPending} onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: sizes.iconTile, height: sizes.iconTile, borderRadius: radii.tile },
});
