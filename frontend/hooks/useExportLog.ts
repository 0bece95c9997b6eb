import { useMutation } from '@tanstack/react-query';
import { lightFormat } from 'date-fns/lightFormat';

import { buildLogCsv } from '../domain/logCsv';
import { useDotNames } from './useDotNames';
import { useEvents } from './useEvents';
import { useServices } from './useServices';

/** Shares the rings that the tier shows, of all dots. It reads the cache, so it works offline. */
export function useExportLog() {
  const { clock, exportService } = useServices();
  const { events } = useEvents();
  const dotNames = useDotNames();

  return useMutation({
    mutationFn: () =>
      exportService.shareFile({
        name: `Dingdot log ${lightFormat(clock.now(), 'yyyy-MM-dd')}.csv`,
        mimeType: 'text/csv',
        content: buildLogCsv(events, dotNames),
        encoding: 'utf8',
      }),
  });
}
