import { useServices } from '../../hooks/useServices';
import { useSessionActions } from '../../hooks/useSession';
import type { SessionFailure } from '../../services/session/sessionStore';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { OnboardingStep } from './OnboardingStep';

interface FailureContent {
  icon: IconName;
  title: string;
  message: string;
  isFixedInSettings?: boolean;
}

const CONTENT_BY_FAILURE: Record<SessionFailure, FailureContent> = {
  cloudUnavailable: {
    icon: 'cloud-offline-outline',
    title: 'Dingdot needs iCloud',
    message: 'Sign in to iCloud in Settings to use the app',
    isFixedInSettings: true,
  },
  cloudFull: {
    icon: 'cloud-upload-outline',
    title: 'Your iCloud storage is full',
    message: 'Dingdot needs a tiny amount of space for your doors. Free some up, then try again.',
    isFixedInSettings: true,
  },
  cloudUnreachable: {
    icon: 'cloud-offline-outline',
    title: "Couldn't reach iCloud",
    message: 'Check your connection, then try again.',
  },
  backendUnreachable: {
    icon: 'wifi-outline',
    title: "Couldn't reach Dingdot",
    message: 'Check your connection, then try again.',
  },
  unreadableRecord: {
    icon: 'arrow-up-circle-outline',
    title: 'Update Dingdot',
    message: "This version can't read your saved data, and has left it untouched.",
  },
  failed: {
    icon: 'alert-circle-outline',
    title: "Couldn't finish setting up",
    message: 'Nothing was lost. Try again in a moment.',
  },
};

export function BlockedStep({ failure }: { failure: SessionFailure }) {
  const { systemSettings } = useServices();
  const { connectOwner } = useSessionActions();
  const { icon, title, message, isFixedInSettings } = CONTENT_BY_FAILURE[failure];

  return (
    <OnboardingStep
      rings={{ icon, tone: 'warning' }}
      title={title}
      message={message}
      footer={
        <>
          <Button label="Try again" onPress={connectOwner} />
          {isFixedInSettings && (
            <Button
              variant="secondary"
              label="Open Settings"
              onPress={() => void systemSettings.openAppSettings()}
            />
          )}
        </>
      }
    />
  );
}
