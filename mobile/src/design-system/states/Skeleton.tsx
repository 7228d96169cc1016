import { RADIUS } from '@ekraah/core/tokens';
import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type ViewStyle } from 'react-native';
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
export function Skeleton(props: SkeletonProps) {
  return <Pulse style={useBlockStyle(props)} />;
}

/** Blocks that share one `Pulse` mount faster than as many `Skeleton`s. */
function Block(props: SkeletonProps) {
  return <View style={useBlockStyle(props)} />;
}

function useBlockStyle({ width = '100%', height = 14, radius = 'chip' }: SkeletonProps): ViewStyle {
  const { colors } = useTheme();
  return { width, height, borderRadius: RADIUS[radius], backgroundColor: colors.raised };
}

function Pulse({ style, children }: PropsWithChildren<{ style?: ViewStyle }>) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(
    () => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)),
    [opacity],
  );

  return <Animated.View style={[style, pulseStyle]}>{children}</Animated.View>;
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
        <Card>
          <Pulse>
            <Stack gap="xl">
              {indexes.map((index) => (
                <SkeletonRow key={index} />
              ))}
            </Stack>
          </Pulse>
        </Card>
      ) : (
        indexes.map((index) => (
          <Card key={index}>
            <Pulse>
              <Stack gap="lg">
                <Row justify="space-between">
                  <Block width={104} height={22} />
                  <Block width={56} height={22} />
                </Row>
                <Block height={8} />
                <SkeletonRow />
              </Stack>
            </Pulse>
          </Card>
        ))
      )}
    </Stack>
  );
}

function SkeletonRow() {
  return (
    <Row gap="md">
      <Block width={36} height={36} radius="round" />
      <Stack flex gap="sm">
        <Block width="62%" />
        <Block width="38%" height={10} />
      </Stack>
    </Row>
  );
}
