import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { getAuthorizationHeaders } from '../services/api/httpClient';
import { getEventPath } from '../services/api/ownerApi';
import { useServices } from './useServices';
import { useOwnerToken } from './useSession';

/** The cache key lets expo-image show a photo from its disk cache while offline. */
export function usePhotoSource(eventId: string, size: 'photo' | 'thumbnail'): ImageSource {
  const { apiUrl } = useServices();
  const ownerToken = useOwnerToken();
  return useMemo(
    () => ({
      uri: `${apiUrl}${getEventPath(eventId)}/${size}`,
      headers: ownerToken === null ? {} : getAuthorizationHeaders(ownerToken),
      cacheKey: `${eventId}-${size}`,
    }),
    [apiUrl, eventId, ownerToken, size],
  );
}
