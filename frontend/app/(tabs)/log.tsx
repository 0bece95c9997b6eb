import { FilterChips } from '../../components/log/FilterChips';
import { LogList } from '../../components/log/LogList';
import { OfflineTag } from '../../components/status/OfflineTag';
import { TabScreen } from '../../components/ui/TabScreen';
import { useFilteredLog } from '../../hooks/useFilteredLog';

export default function LogScreen() {
  const { dot } = useFilteredLog();

  return (
    <TabScreen title="Log" accessory={<OfflineTag />} isScrollable={false}>
      <FilterChips selectedDotId={dot?.id ?? null} />
      {/* The key starts each filter at its newest ring and its first page. */}
      <LogList key={dot?.id} />
    </TabScreen>
  );
}
