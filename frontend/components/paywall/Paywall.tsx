import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useDots } from '../../hooks/useDots';
import { playHaptic } from '../ui/haptics';
import { leaveScreen } from '../ui/leaveScreen';
import { showToast } from '../ui/toast';
import { Offer } from './Offer';
import { PaywallMessage } from './PaywallMessage';

export function Paywall({ isPremium }: { isPremium: boolean }) {
  const { canAddDot, dotLimit } = useDots();
  const [wasPremiumOnOpen] = useState(isPremium);
  const hasUpgraded = isPremium && !wasPremiumOnOpen;

  // The tier covers a purchase, a restore and a late approval alike. Requiring focus keeps a ring
  // that was opened above the Paywall on screen.
  useFocusEffect(
    useCallback(() => {
      if (!hasUpgraded) return;
      playHaptic('success');
      showToast('success', 'Welcome to Premium');
      leaveScreen();
    }, [hasUpgraded]),
  );

  if (!wasPremiumOnOpen || !isPremium) return <Offer />;
  if (canAddDot) {
    return <PaywallMessage title="You have Premium" message="Every feature is unlocked." />;
  }
  return (
    <PaywallMessage
      icon="apps-outline"
      title={`You have all ${dotLimit} dots`}
      message={`Premium includes up to ${dotLimit} dots. To add another door, delete one first.`}
    />
  );
}
