import './timeWheel.css';

import { useTimePattern } from '@dingdot/frontend/hooks/useTimePattern';
import type { TimePickerProps } from '@dingdot/frontend/services/ports';
import { useEffect, useLayoutEffect, useRef } from 'react';

/** Must equal `--row-height` in timeWheel.css. */
const ROW_HEIGHT_PX = 32;

const padNumber = (value: number) => String(value).padStart(2, '0');

const MINUTE_TEXTS = Array.from({ length: 60 }, (_, minute) => padNumber(minute));
const HOUR_TEXTS_24 = MINUTE_TEXTS.slice(0, 24);
const HOUR_TEXTS_12 = Array.from({ length: 12 }, (_, hour) => String(hour || 12));

interface ColumnProps {
  label: string;
  texts: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

function WheelColumn({ label, texts, selectedIndex, onSelect }: ColumnProps) {
  const columnRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    columnRef.current?.scrollTo({ top: selectedIndex * ROW_HEIGHT_PX });
  }, [selectedIndex]);

  useEffect(() => {
    const column = columnRef.current;
    if (!column) return;
    column.onscrollend = () => {
      const index = Math.round(column.scrollTop / ROW_HEIGHT_PX);
      if (index !== selectedIndex) onSelect(index);
    };
  }, [selectedIndex, onSelect]);

  return (
    <div ref={columnRef} role="listbox" aria-label={label} tabIndex={0}>
      {texts.map((text, index) => (
        <div
          key={text}
          role="option"
          aria-selected={index === selectedIndex}
          onClick={() => onSelect(index)}
        >
          {text}
        </div>
      ))}
    </div>
  );
}

/** Stands in for the iOS time wheel. A column is set by scrolling or by a click. */
export function TimeWheel({ label, value, scheme, isDisabled, onValueChange }: TimePickerProps) {
  const hourTexts = useTimePattern() === 'HH:mm' ? HOUR_TEXTS_24 : HOUR_TEXTS_12;
  const [hour = 0, minute = 0] = value.split(':').map(Number);
  const hourIndex = hour % hourTexts.length;

  function setTime(nextHour: number, nextMinute: number) {
    onValueChange(`${padNumber(nextHour)}:${padNumber(nextMinute)}`);
  }

  return (
    <div role="group" aria-label={label} inert={isDisabled} className={`time-wheel ${scheme}`}>
      <WheelColumn
        label="Hour"
        texts={hourTexts}
        selectedIndex={hourIndex}
        onSelect={(index) => setTime(hour - hourIndex + index, minute)}
      />
      <WheelColumn
        label="Minute"
        texts={MINUTE_TEXTS}
        selectedIndex={minute}
        onSelect={(index) => setTime(hour, index)}
      />
      {hourTexts === HOUR_TEXTS_12 && (
        <WheelColumn
          label="Period"
          texts={['AM', 'PM']}
          selectedIndex={Math.floor(hour / 12)}
          onSelect={(index) => setTime(hourIndex + index * 12, minute)}
        />
      )}
    </div>
  );
}
