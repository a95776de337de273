import { type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import { Defs, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';
import { clampToScale, IN_TUNE_CENTS, SCALE_CENTS } from '@/rules/tuning/reading';
import { TRACE_FRAME_COUNT, type TraceSegment } from '@/rules/tuning/trace';

import { VERDICT_COLORS } from './verdictColors';

const LINE_WIDTH = 3;
const GRID_CENTS = [-SCALE_CENTS, -SCALE_CENTS / 2, SCALE_CENTS / 2, SCALE_CENTS];

interface TracePlotProps {
  segments: TraceSegment[];
  width: number;
  height: number;
}

/** Sharp is upwards, and the newest reading is on the right. */
export function TracePlot({ segments, width, height }: TracePlotProps): ReactNode {
  const colors = useColors();
  const gradientId = useId();

  const getX = (frameIndex: number): number => ((frameIndex + 0.5) / TRACE_FRAME_COUNT) * width;
  const getY = (cents: number): number =>
    (height - (clampToScale(cents) / SCALE_CENTS) * (height - LINE_WIDTH)) / 2;

  function createSegmentPath({ startIndex, cents }: TraceSegment): string {
    const points = cents.map(
      (value, index) => `${getX(startIndex + index).toFixed(1)} ${getY(value).toFixed(1)}`,
    );
    // The first point is repeated, so that a single reading is drawn as a dot.
    return `M ${points[0]} L ${points.join(' ')}`;
  }

  return (
    <Svg width={width} height={height} fill="none" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={getY(IN_TUNE_CENTS + 1)}
          y2={getY(-IN_TUNE_CENTS - 1)}
        >
          <Stop offset={0} stopColor={colors[VERDICT_COLORS.sharp]} />
          <Stop offset={0.1} stopColor={colors[VERDICT_COLORS.inTune]} />
          <Stop offset={0.9} stopColor={colors[VERDICT_COLORS.inTune]} />
          <Stop offset={1} stopColor={colors[VERDICT_COLORS.flat]} />
        </LinearGradient>
      </Defs>
      <Path
        d={GRID_CENTS.map((cents) => `M 0 ${getY(cents)} H ${width}`).join(' ')}
        stroke={colors.divider}
      />
      <Rect
        y={getY(IN_TUNE_CENTS)}
        width={width}
        height={getY(-IN_TUNE_CENTS) - getY(IN_TUNE_CENTS)}
        fill={colors.accentFill}
        fillOpacity={0.35}
      />
      <Path
        d={segments.map(createSegmentPath).join(' ')}
        stroke={`url(#${gradientId})`}
        strokeWidth={LINE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
