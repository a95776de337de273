import { range } from 'es-toolkit/math';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { clampToScale, IN_TUNE_CENTS, SCALE_CENTS } from '@/rules/tuning/reading';

import {
  createArcPath,
  createTicksPath,
  DEGREES_PER_CENT,
  DIAL_HEIGHT,
  DIAL_WIDTH,
  TRACK_LENGTH_PER_CENT,
} from './dialGeometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Longer than the 100 ms between readings, so that the needle is still moving when the next one arrives. */
const NEEDLE_TIMING = { duration: 180, easing: Easing.linear };
const HALF_TRACK_LENGTH = SCALE_CENTS * TRACK_LENGTH_PER_CENT;
const TRACK_WIDTH = 12;

const TRACK_PATH = createArcPath(-SCALE_CENTS, SCALE_CENTS);
const FLAT_PATH = createArcPath(0, -SCALE_CENTS);
const SHARP_PATH = createArcPath(0, SCALE_CENTS);
const BAND_PATH = createArcPath(-IN_TUNE_CENTS, IN_TUNE_CENTS);
const MINOR_TICKS_PATH = createTicksPath(range(-SCALE_CENTS, SCALE_CENTS, 2), 127, 132);
const MAJOR_TICKS_PATH = createTicksPath(range(-SCALE_CENTS, SCALE_CENTS + 1, 10), 121, 132);

interface DialProps {
  cents: number;
  color: ColorName;
  /** Points per dial unit. */
  scale: number;
  label: string;
  /** Shown in the middle of the dial. */
  children: ReactNode;
}

export function Dial({ cents, color, scale, label, children }: DialProps): ReactNode {
  const colors = useColors();
  const needleCents = useSharedValue(0);
  const size = { width: DIAL_WIDTH * scale, height: DIAL_HEIGHT * scale };

  useEffect(() => {
    needleCents.set(withTiming(clampToScale(cents), NEEDLE_TIMING));
  }, [cents, needleCents]);

  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${needleCents.get() * DEGREES_PER_CENT}deg` }],
  }));
  const flatProps = useAnimatedProps(() => ({
    strokeDashoffset: HALF_TRACK_LENGTH - Math.max(0, -needleCents.get()) * TRACK_LENGTH_PER_CENT,
  }));
  const sharpProps = useAnimatedProps(() => ({
    strokeDashoffset: HALF_TRACK_LENGTH - Math.max(0, needleCents.get()) * TRACK_LENGTH_PER_CENT,
  }));
  const deviationStroke = {
    stroke: colors[color],
    strokeWidth: TRACK_WIDTH,
    strokeDasharray: [HALF_TRACK_LENGTH, 2 * HALF_TRACK_LENGTH],
  };

  return (
    <View accessible role="img" aria-label={label} style={[styles.dial, size]}>
      <Svg {...size} viewBox={`0 0 ${DIAL_WIDTH} ${DIAL_HEIGHT}`} fill="none">
        <Path d={TRACK_PATH} stroke={colors.border} strokeWidth={TRACK_WIDTH} strokeLinecap="round" />
        <Path d={MINOR_TICKS_PATH} stroke={colors.outline} strokeOpacity={0.5} />
        <Path d={MAJOR_TICKS_PATH} stroke={colors.outline} strokeWidth={2} strokeLinecap="round" />
        <AnimatedPath d={FLAT_PATH} {...deviationStroke} animatedProps={flatProps} />
        <AnimatedPath d={SHARP_PATH} {...deviationStroke} animatedProps={sharpProps} />
        <Path d={BAND_PATH} stroke={colors.accentFill} strokeWidth={22} />
      </Svg>
      <Animated.View testID="needle" style={[styles.pivot, { height: size.width }, rotationStyle]}>
        <View style={[styles.needle, { height: 50 * scale, backgroundColor: colors[color] }]} />
      </Animated.View>
      <View style={styles.limits}>
        {[`−${SCALE_CENTS}`, `+${SCALE_CENTS}`].map((limit) => (
          <Text key={limit} variant="badge" color="secondary" allowFontScaling={false}>
            {limit}
          </Text>
        ))}
      </View>
      <View style={styles.center}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', overflow: 'hidden' },
  pivot: { position: 'absolute', top: 0 },
  needle: { width: 7, borderRadius: 4 },
  limits: {
    position: 'absolute',
    left: 6,
    right: 6,
    bottom: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  center: { position: 'absolute', bottom: '3%' },
});
