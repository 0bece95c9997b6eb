import type { CreateTokenRequest, Token } from '@dingdot/contract/schemas/tokens';
import { cleanText } from '@dingdot/contract/text';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { convertTokenToDot, type Dot, type DotInput } from '../domain/dots';
import { ApiError } from '../services/api/apiError';
import type { OwnerApi } from '../services/api/ownerApi';
import { removeCachedDot, saveCachedDot } from '../services/sync/dotCacheAccess';
import { removeCachedEvents } from '../services/sync/eventCacheAccess';
import { restartQueries } from '../services/sync/queryClient';
import { DOTS_QUERY_KEY, SUBSCRIPTION_QUERY_KEY } from '../services/sync/queryKeys';
import { useAppContainer } from './useAppContainer';
import { useSubscription } from './useSubscription';

type DotFields = Pick<Dot, keyof DotInput>;

function cleanInput(input: DotInput): DotFields {
  return {
    name: cleanText(input.name),
    locationLabel: cleanText(input.locationLabel) || null,
    acceptNotes: input.acceptNotes,
    acceptPhotos: input.acceptPhotos,
  };
}

function getTokenSettings({ name, acceptNotes, acceptPhotos }: DotFields) {
  return { label: name, notesAllowed: acceptNotes, photosAllowed: acceptPhotos };
}

export function requireToken(dot: Dot): string {
  if (dot.token === null) throw new ApiError('notActive');
  return dot.token;
}

/** A repeated request returns the first one's token, whose settings may since have been edited. */
async function createToken(ownerApi: OwnerApi, request: CreateTokenRequest): Promise<Token> {
  const token = await ownerApi.createToken(request);
  const { label, notesAllowed, photosAllowed } = request;
  const isCurrent =
    token.label === label &&
    token.notesAllowed === notesAllowed &&
    token.photosAllowed === photosAllowed;
  return isCurrent
    ? token
    : ownerApi.updateToken(token.token, { label, notesAllowed, photosAllowed });
}

/** `saveDot` writes to the backend. The sync that follows writes to iCloud. */
function useSaveDot<Variables>(
  saveDot: (ownerApi: OwnerApi, variables: Variables) => Promise<Dot>,
) {
  const { ownerApi, queryClient } = useAppContainer();
  return useMutation({
    mutationFn: (variables: Variables) => saveDot(ownerApi, variables),
    onSuccess: (dot) => saveCachedDot(queryClient, dot),
    // A refusal means that the dot or the tier has changed elsewhere.
    onError: () => {
      void restartQueries(queryClient, DOTS_QUERY_KEY);
      void restartQueries(queryClient, SUBSCRIPTION_QUERY_KEY);
    },
  });
}

/** The id is fixed while the caller is mounted, so retrying a save creates no second dot. */
export function useCreateDot() {
  const [dotId] = useState(() => randomUUID());
  return useSaveDot(async (ownerApi, input: DotInput) => {
    const fields = cleanInput(input);
    const token = await createToken(ownerApi, { dotId, ...getTokenSettings(fields) });
    return convertTokenToDot(token, { locationLabel: fields.locationLabel, lastRingAt: null });
  });
}

export function useUpdateDot() {
  return useSaveDot(async (ownerApi, { dot, input }: { dot: Dot; input: DotInput }) => {
    const editedDot = { ...dot, ...cleanInput(input) };
    if (dot.token === null) return editedDot;
    const token = await ownerApi.updateToken(dot.token, getTokenSettings(editedDot));
    return convertTokenToDot(token, editedDot);
  });
}

export function useSetDotActive() {
  return useSaveDot(async (ownerApi, { dot, isActive }: { dot: Dot; isActive: boolean }) =>
    convertTokenToDot(await ownerApi.updateToken(requireToken(dot), { active: isActive }), dot),
  );
}

export function useRotateToken() {
  return useSaveDot(async (ownerApi, dot: Dot) =>
    convertTokenToDot(await ownerApi.rotateToken(requireToken(dot)), dot),
  );
}

/** Gives a token to a dot that has only its iCloud record. */
export function useCreateDotToken() {
  const { isPremium } = useSubscription();
  return useSaveDot(async (ownerApi, dot: Dot) => {
    const settings = getTokenSettings({ ...dot, acceptPhotos: dot.acceptPhotos && isPremium });
    return convertTokenToDot(await createToken(ownerApi, { dotId: dot.id, ...settings }), dot);
  });
}

export function useDeleteDot() {
  const { ownerApi, queryClient } = useAppContainer();
  return useMutation({
    mutationFn: (dot: Dot) => ownerApi.deleteDot(dot.id),
    onSuccess: (_result, dot) => {
      removeCachedEvents(queryClient, ({ dotId }) => dotId === dot.id);
      removeCachedDot(queryClient, dot.id);
    },
  });
}
