import type { Maneuver } from '@ekraah/core/directions';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../../design-system';

const SIZE = 44;

// Traffic keeps left, so a U-turn bends to the right and a roundabout runs clockwise.
const ARROW_PATHS: Record<Maneuver, string> = {
  depart: 'M20 6L31 33L20 27L9 33Z',
  continue: 'M20 35V6M11 15L20 6L29 15',
  slight_left: 'M26 35V26Q26 21 22.5 17.5L12 7M12 18V7H23',
  slight_right: 'M14 35V26Q14 21 17.5 17.5L28 7M28 18V7H17',
  left: 'M31 35V23Q31 14 22 14H7M15 6L7 14L15 22',
  right: 'M9 35V23Q9 14 18 14H33M25 6L33 14L25 22',
  sharp_left: 'M30 35V11Q30 4 25 9L8 26M8 15V26H19',
  sharp_right: 'M10 35V11Q10 4 15 9L32 26M32 15V26H21',
  u_turn: 'M8 35V15A9 9 0 0 1 26 15V30M18 22L26 30L34 22',
  roundabout: 'M18 37V27A11 11 0 1 1 29 16V23M23 17L29 23L35 17',
  via: 'M20 36C13 28 9 22 9 16A11 11 0 0 1 31 16C31 22 27 28 20 36ZM18 16A2 2 0 0 1 22 16A2 2 0 0 1 18 16',
  arrive: 'M11 35V6M11 8H31L26 15L31 22H11',
};

export function ManeuverArrow({ maneuver }: { maneuver: Maneuver }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox="0 0 40 40">
      <Path
        d={ARROW_PATHS[maneuver]}
        fill="none"
        stroke={colors.onFill}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
