import { useRef, type CSSProperties, type ReactElement, type WheelEvent } from 'react';

import { textStyles } from '../../src/components/text';
import { colors } from '../../src/theme';

export const ROW_HEIGHT = 40;
const ROW_OFFSETS = [-2, -1, 0, 1, 2];

const rowStyle: CSSProperties = {
  height: ROW_HEIGHT,
  lineHeight: `${ROW_HEIGHT}px`,
  textAlign: 'center',
  fontFamily: textStyles.numeral.fontFamily,
  fontVariantNumeric: 'tabular-nums',
  cursor: 'pointer',
  userSelect: 'none',
};

const selectStyle: CSSProperties = {
  position: 'absolute',
  top: 2 * ROW_HEIGHT,
  width: '100%',
  height: ROW_HEIGHT,
  opacity: 0,
  colorScheme: 'dark',
};

interface WheelProps {
  label: string;
  options: string[];
  selectedIndex: number;
  onSelect(index: number): void;
}

/** One column. It takes the mouse wheel and clicks, and an invisible select takes the keyboard. */
export function Wheel({ label, options, selectedIndex, onSelect }: WheelProps): ReactElement {
  const scrollDistance = useRef(0);
  const wrapsAround = options.length >= 12;

  function getIndex(offset: number): number {
    const index = selectedIndex + offset;
    return wrapsAround ? (index + options.length) % options.length : index;
  }

  function moveSelection(offset: number): void {
    if (options[getIndex(offset)]) onSelect(getIndex(offset));
  }

  function handleWheel({ deltaY }: WheelEvent): void {
    scrollDistance.current += deltaY;
    if (Math.abs(scrollDistance.current) < ROW_HEIGHT) return;
    moveSelection(Math.sign(scrollDistance.current));
    scrollDistance.current = 0;
  }

  return (
    <div style={{ position: 'relative', width: 76 }} onWheel={handleWheel}>
      {ROW_OFFSETS.map((offset) => (
        <div
          key={offset}
          aria-hidden
          onClick={() => moveSelection(offset)}
          style={{
            ...rowStyle,
            color: offset === 0 ? colors.active : colors.inactive,
            fontSize: offset === 0 ? 28 : 22,
            transform: `translateY(${-offset * Math.abs(offset) * 2}px) rotateX(${offset * 24}deg)`,
          }}
        >
          {options[getIndex(offset)]}
        </div>
      ))}
      <select
        aria-label={label}
        value={options[selectedIndex]}
        onChange={({ target }) => onSelect(target.selectedIndex)}
        style={selectStyle}
      >
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </div>
  );
}
