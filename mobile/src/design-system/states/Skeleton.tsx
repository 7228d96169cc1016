import { RADIUS } from '@ekraah/core/tokens';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Card } from '../primitives/Card';
import { Row, Stack } from '../primitives/Stack';
import { useTheme } from '../theme/ThemeProvider';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: keyof typeof RADIUS;
}

/** A pulsing block in the place of content that is loading. */
export function Skeleton({ width = '100%', height = 14, radius = 'chip' }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(
    () => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: RADIUS[radius], backgroundColor: colors.raised },
        pulseStyle,
      ]}
    />
  );
}

interface SkeletonListProps {
  count?: number;
  /** A `card` is shaped like a trip, and a `row` like a `ListRow`. */
  shape?: 'card' | 'row';
}

export function SkeletonList({ count = 3, shape = 'card' }: SkeletonListProps) {
  const { t } = useTranslation();
  const indexes = Array.from({ length: count }, (_, index) => index);

  return (
    <Stack accessible role="progressbar" aria-label={t('states.loading')}>
      {shape === 'row' ? (
        <Card gap="xl">
          {indexes.map((index) => (
            <SkeletonRow key={index} />
          ))}
        </Card>
      ) : (
        indexes.map((index) => (
          <Card key={index} gap="lg">
            <Row justify="space-between">
              <Skeleton width={104} height={22} />
              <Skeleton width={56} height={22} />
            </Row>
            <Skeleton height={8} />
            <SkeletonRow />
          </Card>
        ))
      )}
    </Stack>
  );
}

function SkeletonRow() {
  return (
    <Row gap="md">
      <Skeleton width={36} height={36} radius="round" />
      <Stack flex gap="sm">
        <Skeleton width="62%" />
        <Skeleton width="38%" height={10} />
      </Stack>
    </Row>
  );
}
