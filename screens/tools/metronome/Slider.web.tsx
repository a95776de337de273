import type { ReactNode } from 'react';

import { SIZE } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import type { SliderProps } from './sliderProps';

/** The library's web slider has no keyboard control and exposes no value, so this is the browser's own. */
export function Slider(props: SliderProps): ReactNode {
  const colors = useColors();
  return (
    <input
      type="range"
      aria-label={props.label}
      min={props.minimumValue}
      max={props.maximumValue}
      value={props.value}
      onPointerDown={(event) => props.onSlidingStart(event.currentTarget.valueAsNumber)}
      onChange={(event) => props.onValueChange(event.currentTarget.valueAsNumber)}
      onPointerUp={(event) => props.onSlidingComplete(event.currentTarget.valueAsNumber)}
      onPointerCancel={(event) => props.onSlidingComplete(event.currentTarget.valueAsNumber)}
      style={{ height: SIZE.touchTarget, margin: 0, accentColor: colors.accent, background: 'none' }}
    />
  );
}
