import { RADIUS, type Tone } from '@ekraah/core/tokens';
import { StyleSheet } from 'react-native';
import { getFillStyle } from '../theme/memoize-style';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status, in its colour on a tint of that colour. */
export function Pill({ label, tone = 'accent', icon }: PillProps) {
  const { tints } = useTheme();
  return (
    <Row gap="xs" paddingY="xs" style={[styles.pill, getFillStyle(tints[tone])]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="smallStrong" color={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ pill: { paddingHorizontal: 10, borderRadius: RADIUS.round } });
