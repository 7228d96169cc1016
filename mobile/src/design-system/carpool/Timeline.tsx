import { MIN_TOUCH_SIZE, SPACE } from '@ekraah/core/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatShortTime } from '../../i18n';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useFontScale, useIsSingleColumn } from '../theme/font-scale';
import { useTheme } from '../theme/ThemeProvider';
import { StopDot, type StopKind } from './StopDot';

const TIME_COLUMN_WIDTH = 38;

export interface TimelineStop {
  kind: StopKind;
  title: string;
  caption?: string;
  at?: Date | string;
  /** Defaults to true for the kind `stop`. */
  isMuted?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Sits outside the stop's pressable area, so it may be a control. */
  trailing?: ReactNode;
}

/** Stops in route order, joined by a line, with their times. */
export function Timeline({ stops }: { stops: TimelineStop[] }) {
  const hasTimes = stops.some((stop) => stop.at !== undefined);
  return (
    <View style={styles.timeline}>
      {stops.map((stop, index) => (
        <StopRow
          key={index}
          stop={stop}
          hasTimes={hasTimes}
          isFirst={index === 0}
          isLast={index === stops.length - 1}
        />
      ))}
    </View>
  );
}

interface StopRowProps {
  stop: TimelineStop;
  hasTimes: boolean;
  isFirst: boolean;
  isLast: boolean;
}

function StopRow({ stop, hasTimes, isFirst, isLast }: StopRowProps) {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const isSingleColumn = useIsSingleColumn();
  const isMuted = stop.isMuted ?? stop.kind === 'stop';
  const color = isMuted ? 'muted' : 'text';
  const lineFill = { backgroundColor: colors.track };

  const content = (
    <>
      {hasTimes && !isSingleColumn && (
        <Text
          variant="captionStrong"
          color={color}
          style={{ width: TIME_COLUMN_WIDTH * fontScale }}
        >
          {stop.at && formatShortTime(stop.at)}
        </Text>
      )}
      <View style={styles.rail}>
        <View style={[styles.line, !isFirst && lineFill]} />
        <StopDot kind={stop.kind} />
        <View style={[styles.line, !isLast && lineFill]} />
      </View>
      <Stack flex gap="none" style={styles.labels}>
        {isSingleColumn && stop.at !== undefined && (
          <Text variant="captionStrong" color="muted">
            {formatShortTime(stop.at)}
          </Text>
        )}
        <Text
          variant={isMuted ? 'body' : 'strong'}
          color={color}
          numberOfLines={isSingleColumn ? undefined : 3}
        >
          {stop.title}
        </Text>
        {stop.caption ? (
          <Text variant="small" color="muted">
            {stop.caption}
          </Text>
        ) : null}
      </Stack>
    </>
  );

  return (
    <Row>
      {stop.onPress ? (
        <Touchable
          aria-label={stop.accessibilityLabel}
          onPress={stop.onPress}
          style={[styles.stop, styles.pressable]}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.stop}>
          {content}
        </View>
      )}
      {stop.trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  timeline: { marginVertical: -SPACE.xs },
  stop: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 10 },
  pressable: { minHeight: MIN_TOUCH_SIZE },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  line: { flex: 1, width: 2 },
  labels: { paddingVertical: 5 },
});
