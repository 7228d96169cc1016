import { SPACE, type ColorRole, type Tone } from '@ekraah/core/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../primitives/Icon';
import { IconBadge } from '../primitives/IconBadge';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useIsSingleColumn } from '../theme/font-scale';
import { TrailingRow } from './TrailingRow';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorRole;
  /** Drawn in a small tinted square. For anything else, use `leading`. */
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Content that is not a control. Defaults to a chevron on a pressable row. */
  trailing?: ReactNode;
  /** A control at the row's end, outside its pressable area. */
  action?: ReactNode;
  onPress?: () => unknown;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  icon,
  tone,
  leading = icon && <IconBadge icon={icon} tone={tone} size={32} shape="square" />,
  action,
  onPress,
  trailing = onPress && !action && <Icon name="chevron-forward" size={17} color="muted" />,
  accessibilityLabel,
}: ListRowProps) {
  // The icon is decorative, and large text needs its space.
  const isIconHidden = useIsSingleColumn() && icon !== undefined;
  const content = (
    <>
      {!isIconHidden && leading}
      <TrailingRow flex trailing={trailing}>
        <Text variant="strong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </TrailingRow>
    </>
  );

  return (
    <Row>
      {onPress ? (
        <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 52,
    paddingVertical: 10,
  },
});
