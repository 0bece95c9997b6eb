export const SCENARIO_TITLES = {
  'fresh-install': 'Fresh install',
  free: 'Free with history',
  premium: 'Premium with photos',
  'expired-premium': 'Expired Premium',
  'icloud-unavailable': 'iCloud unavailable',
  'notifications-denied': 'Notifications denied',
  'no-nfc': 'No NFC',
  offline: 'Offline',
  'large-log': '10,000 rings',
};

export type ScenarioId = keyof typeof SCENARIO_TITLES;

export const SCENARIO_IDS = Object.keys(SCENARIO_TITLES) as ScenarioId[];

export function getScenarioPath(scenarioId: ScenarioId): string {
  return `/?scenario=${scenarioId}`;
}

/** Returns the scenario that the query string `search` names, if any. */
export function parseScenarioId(search: string): ScenarioId | undefined {
  const value = new URLSearchParams(search).get('scenario');
  return SCENARIO_IDS.find((scenarioId) => scenarioId === value);
}
