import { useIsRestoring } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';

import { useAppLifecycle } from '../../hooks/useAppLifecycle';
import { useSessionState } from '../../hooks/useSession';

function SessionGate({ children }: PropsWithChildren) {
  useAppLifecycle();
  return useSessionState().status === 'starting' ? null : children;
}

/** Restores the cache and then the session, which may clear it, before the first screen mounts. */
export function StartupGate({ children }: PropsWithChildren) {
  return useIsRestoring() ? null : <SessionGate>{children}</SessionGate>;
}
