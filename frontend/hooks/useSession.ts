import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { selectOwnerToken, type SessionState } from '../services/session/sessionStore';
import { useAppContainer } from './useAppContainer';

export function useSessionState(): SessionState {
  return useStore(useAppContainer().sessionStore);
}

export function useOwnerToken(): string | null {
  return useStore(useAppContainer().sessionStore, selectOwnerToken);
}

export function useEraseAllData() {
  const { session } = useAppContainer();
  return useMutation({ mutationFn: session.eraseOwner });
}

export function useSessionActions() {
  const { connectOwner, finishNotificationPrompt } = useAppContainer().session;
  return { connectOwner, finishNotificationPrompt };
}
