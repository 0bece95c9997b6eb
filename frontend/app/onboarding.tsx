import { BlockedStep } from '../components/onboarding/BlockedStep';
import { ConnectingStep } from '../components/onboarding/ConnectingStep';
import { NotificationStep } from '../components/onboarding/NotificationStep';
import { WelcomeStep } from '../components/onboarding/WelcomeStep';
import { useSessionState } from '../hooks/useSession';

export default function OnboardingScreen() {
  const session = useSessionState();

  switch (session.status) {
    case 'welcome':
      return <WelcomeStep />;
    case 'blocked':
      return <BlockedStep failure={session.failure} />;
    case 'notificationPrompt':
      return <NotificationStep />;
    default:
      return <ConnectingStep />;
  }
}
