import { useEvents } from '../../hooks/useEvents';
import { useExportLog } from '../../hooks/useExportLog';
import { Row } from '../ui/Row';
import { showToast } from '../ui/toast';

export function ExportLogRow() {
  const hasEvents = useEvents().events.length > 0;
  const exportLog = useExportLog();

  function shareLog() {
    exportLog.mutate(undefined, {
      onError: () => showToast('error', "Couldn't export the log. Try again."),
    });
  }

  return (
    <Row
      icon="share-outline"
      title="Export log"
      subtitle={hasEvents ? 'The rings in your Log, as a CSV file' : 'No rings to export yet'}
      isLoading={exportLog.isPending}
      isDisabled={!hasEvents}
      onPress={shareLog}
    />
  );
}
