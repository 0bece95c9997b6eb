import { useMemo } from 'react';

import { useDots } from './useDots';

/** Returns each dot's name by its id, oldest dot first. */
export function useDotNames(): Map<string, string> {
  const { dots } = useDots();
  return useMemo(() => new Map(dots.map(({ id, name }) => [id, name])), [dots]);
}
