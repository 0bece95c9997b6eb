import { useState } from 'react';

import { useAppearanceStore, type AppearanceMode } from '../../stores/appearance';
import { Button } from '../ui/Button';
import { RadioRow } from '../ui/RadioRow';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { SheetHeading } from '../ui/SheetHeading';

const MODES: AppearanceMode[] = ['system', 'light', 'dark'];
const OPTIONS = {
  system: { title: 'System', icon: 'phone-portrait-outline' },
  light: { title: 'Light', icon: 'sunny-outline' },
  dark: { title: 'Dark', icon: 'moon-outline' },
} as const;

export function AppearanceRow() {
  const { appearance, setAppearance } = useAppearanceStore();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Row
        icon="contrast-outline"
        title="Appearance"
        subtitle={OPTIONS[appearance].title}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SheetHeading title="Appearance" message="System follows your iPhone's setting." />
        <RowGroup role="radiogroup">
          {MODES.map((mode) => (
            <RadioRow
              key={mode}
              {...OPTIONS[mode]}
              isSelected={mode === appearance}
              onPress={() => setAppearance(mode)}
            />
          ))}
        </RowGroup>
        <Button label="Done" variant="secondary" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
