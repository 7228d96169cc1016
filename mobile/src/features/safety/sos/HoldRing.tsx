import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../../design-system';

/** Wide enough to be seen around a thumb. */
const RING_SIZE = 96;
const STROKE_WIDTH = 6;
const RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A ring that fills clockwise over `durationMs` from its mount. */
export function HoldRing({ durationMs }: { durationMs: number }) {
  const { colors } = useTheme();
  const dashOffset = useSharedValue(CIRCUMFERENCE);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

  useEffect(() => {
    // The ring reports progress, so it also runs with reduced motion.
    const timing = {
      duration: durationMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    dashOffset.set(withTiming(0, timing));
  }, [dashOffset, durationMs]);

  return (
    <View style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle {...CIRCLE} fill={colors.sos} stroke={colors.sos} opacity={0.35} />
        <AnimatedCircle
          {...CIRCLE}
          fill="none"
          stroke={colors.text}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', pointerEvents: 'none', transform: [{ rotate: '-90deg' }] },
});
