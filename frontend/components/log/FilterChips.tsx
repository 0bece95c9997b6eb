import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useDots } from '../../hooks/useDots';
import { useLogFilterStore } from '../../stores/logFilter';
import { spacing } from '../../theme/tokens';
import { Chip } from '../ui/Chip';

/** Leaves a part of the previous chip in view, as a sign that the row scrolls. */
const SELECTED_CHIP_INSET = 72;

export function FilterChips({ selectedDotId }: { selectedDotId: string | null }) {
  const { dots } = useDots();
  const setDotId = useLogFilterStore((state) => state.setDotId);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsByDot, setOffsetsByDot] = useState<Record<string, number>>({});
  const selectedOffset = selectedDotId === null ? 0 : (offsetsByDot[selectedDotId] ?? 0);

  // Dot detail can select a chip that is out of view.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - SELECTED_CHIP_INSET),
      animated: !isMotionReduced,
    });
  }, [selectedOffset, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      // iOS ignores a tap on the status bar if two scroll views on the screen accept it.
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <Chip label="All dots" isSelected={selectedDotId === null} onPress={() => setDotId(null)} />
      {dots.map(({ id: dotId, name }) => (
        <View
          key={dotId}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsetsByDot((offsets) => ({ ...offsets, [dotId]: layout.x }))
          }
        >
          <Chip label={name} isSelected={dotId === selectedDotId} onPress={() => setDotId(dotId)} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { columnGap: spacing.sm, paddingBottom: spacing.xs, paddingHorizontal: spacing.gutter },
});
