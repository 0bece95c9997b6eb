/** Queries under this prefix are persisted, and are cleared when the owner changes. */
export const OWNER_QUERY_KEY = ['owner'] as const;
export const DOTS_QUERY_KEY = [...OWNER_QUERY_KEY, 'dots'] as const;
export const UNSYNCED_DOTS_QUERY_KEY = [...OWNER_QUERY_KEY, 'unsyncedDotIds'] as const;
export const ROTATED_DOTS_QUERY_KEY = [...OWNER_QUERY_KEY, 'rotatedDotIds'] as const;
export const EVENTS_QUERY_KEY = [...OWNER_QUERY_KEY, 'events'] as const;
export const PREFERENCES_QUERY_KEY = [...OWNER_QUERY_KEY, 'preferences'] as const;
export const SUBSCRIPTION_QUERY_KEY = [...OWNER_QUERY_KEY, 'subscription'] as const;

/** Queries under this prefix describe the device, and are refreshed with the owner's. */
export const DEVICE_QUERY_KEY = ['device'] as const;

export const NOW_QUERY_KEY = [...DEVICE_QUERY_KEY, 'now'] as const;

export const CLOUD_FULL_QUERY_KEY = ['isCloudFull'] as const;
