import { LOGO_MARK } from '@ekraah/core/tokens';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';

export function Logo({ size = LOGO_MARK.size }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${LOGO_MARK.size} ${LOGO_MARK.size}`}>
      <Rect
        width={LOGO_MARK.size}
        height={LOGO_MARK.size}
        rx={LOGO_MARK.cornerRadius}
        fill={colors.primary}
      />
      <Path
        d={LOGO_MARK.path}
        fill="none"
        stroke={colors.onFill}
        strokeWidth={LOGO_MARK.strokeWidth}
        strokeLinecap="round"
      />
      <Circle {...LOGO_MARK.dot} fill={colors.onFill} />
    </Svg>
  );
}
