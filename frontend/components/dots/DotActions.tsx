import { router } from 'expo-router';
import { useState } from 'react';

import type { Dot } from '../../domain/dots';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRotationReminder } from '../../hooks/useRotationReminder';
import { useServices } from '../../hooks/useServices';
import { NfcSheet } from '../nfc/NfcSheet';
import { Banner } from '../ui/Banner';
import { ButtonPair } from '../ui/ButtonPair';
import { RowGroup } from '../ui/RowGroup';
import { PauseRow } from './PauseRow';
import { RotateTokenRow } from './RotateTokenRow';

export function DotActions({ dot }: { dot: Dot }) {
  const { tagWriter } = useServices();
  const isOffline = useIsOffline();
  const [isNfcOpen, setIsNfcOpen] = useState(false);
  const { isReminderActive, setReminderActive } = useRotationReminder(dot.id);
  const [isStickerReplaced, setIsStickerReplaced] = useState(false);
  const [rotatedDot, setRotatedDot] = useState<Dot | null>(null);
  // Right after a rotation, the `dot` prop can still have the revoked URL.
  const latestDot = rotatedDot && rotatedDot.tokenVersion > dot.tokenVersion ? rotatedDot : dot;

  function openQrScreen() {
    router.navigate(`/dots/${dot.id}/qr`);
  }

  async function offerNewCode(newDot: Dot) {
    setRotatedDot(newDot);
    setReminderActive(true);
    setIsStickerReplaced(false);
    if (await tagWriter.isSupported()) setIsNfcOpen(true);
    else openQrScreen();
  }

  function completeReminder() {
    if (!isReminderActive) return;
    setReminderActive(false);
    setIsStickerReplaced(true);
  }

  return (
    <>
      {isReminderActive && (
        <Banner
          icon="sync-outline"
          title="Token rotated"
          message="Replace the sticker and any printed code. The old ones no longer ring."
          onDismiss={() => setReminderActive(false)}
        />
      )}
      {isStickerReplaced && (
        <Banner
          tone="success"
          icon="checkmark-circle-outline"
          title="Sticker updated"
          message="Replace any printed code too."
          onDismiss={() => setIsStickerReplaced(false)}
        />
      )}
      <ButtonPair
        first={{
          label: 'Write NFC tag',
          icon: 'radio-outline',
          isDisabled: isOffline,
          onPress: () => setIsNfcOpen(true),
        }}
        second={{ label: 'Show QR', icon: 'qr-code-outline', onPress: openQrScreen }}
      />
      <RowGroup>
        <PauseRow dot={dot} isDisabled={isOffline} />
        <RotateTokenRow
          dot={dot}
          isDisabled={isOffline}
          onRotated={(newDot) => void offerNewCode(newDot)}
        />
      </RowGroup>
      <NfcSheet
        dot={latestDot}
        isOpen={isNfcOpen}
        onClose={() => setIsNfcOpen(false)}
        onWritten={completeReminder}
      />
    </>
  );
}
