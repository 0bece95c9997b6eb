import type { MuteSchedule, Preferences } from '@dingdot/contract/schemas/owners';
import { useMutation, useQuery } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';

import type { OwnerApi } from '../services/api/ownerApi';
import { updateQueryData } from '../services/sync/queryClient';
import { PREFERENCES_QUERY_KEY } from '../services/sync/queryKeys';
import { getLoadStatus } from './loadStatus';
import { useAppContainer } from './useAppContainer';

function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** Quiet hours follow the owner: they move to the time zone of the device that synced last. */
async function syncPreferences(ownerApi: OwnerApi, signal: AbortSignal): Promise<Preferences> {
  const preferences = await ownerApi.getPreferences(signal);
  const { muteSchedule } = preferences;
  const timeZone = getDeviceTimeZone();
  if (!muteSchedule || muteSchedule.timeZone === timeZone) return preferences;
  return ownerApi.savePreferences({ muteSchedule: { ...muteSchedule, timeZone } });
}

export function useMuteSchedule() {
  const { ownerApi } = useAppContainer();
  const query = useQuery({
    queryKey: PREFERENCES_QUERY_KEY,
    queryFn: ({ signal }) => syncPreferences(ownerApi, signal),
  });
  return { status: getLoadStatus(query), muteSchedule: query.data?.muteSchedule ?? null };
}

export function useSaveMuteSchedule() {
  const { ownerApi, queryClient } = useAppContainer();
  return useMutation({
    // The scope keeps quick successive changes in order.
    scope: { id: 'preferences' },
    mutationFn: (schedule: Pick<MuteSchedule, 'start' | 'end'> | null) =>
      ownerApi.savePreferences({
        muteSchedule: schedule && { ...schedule, timeZone: getDeviceTimeZone() },
      }),
    onSuccess: (preferences) =>
      updateQueryData(queryClient, PREFERENCES_QUERY_KEY, () => preferences),
  });
}
