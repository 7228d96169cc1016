import { RADIUS, type ColorRole } from '@ekraah/core/tokens';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { Icon, useTheme, type IconName } from '../../design-system';

const WIDTH = 360;
const HEIGHT = 124;
const MARKER_SIZE = 34;

const RIVER = 'M214-10C204 24 240 52 236 84S252 120 262 136';
const MINOR_ROADS = [
  'M-5 22L74 30 150 14 210 20M-5 58L40 52 96 56 150 14',
  'M22-5L40 52 30 130M74 30L84-5M96 56L104 88 92 130',
  'M104 110L176 100 226 112 300 96 365 104M176 100L168 130',
  'M262-5L276 36 284 72 300 96 296 130M284 72L365 66M330-5L338 68',
].join('');
const MAJOR_ROADS = 'M-5 92L52 86M308 38L365 30M146-5C156 30 184 60 196 130';
const ROUTE = 'M52 86C96 82 116 96 144 80S176 62 200 60 244 36 308 38';

const MARKERS: { icon: IconName; fill: ColorRole; color: ColorRole; x: number; y: number }[] = [
  { icon: 'home', fill: 'pickup', color: 'onFill', x: 52, y: 86 },
  { icon: 'car', fill: 'plate', color: 'primary', x: 180, y: 63 },
  { icon: 'briefcase', fill: 'drop', color: 'onFill', x: 308, y: 38 },
];

/** A decorative map of a car between home and work. */
export function CommuteArt() {
  const { colors, map } = useTheme();

  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT, backgroundColor: map.ground }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={RIVER} stroke={map.water} strokeWidth={14} />
          <Path d={MINOR_ROADS} stroke={map.roadMinor} strokeWidth={2} />
          <Path d={MAJOR_ROADS} stroke={map.roadMajor} strokeWidth={4} />
          <Path d={ROUTE} stroke={map.routeGlow} strokeWidth={13} />
          <Path d={ROUTE} stroke={map.routeActive} strokeWidth={5} />
        </G>
      </Svg>
      {MARKERS.map(({ icon, fill, color, x, y }) => (
        <View
          key={icon}
          style={[
            styles.marker,
            { left: `${(100 * x) / WIDTH}%`, top: `${(100 * y) / HEIGHT}%` },
            { backgroundColor: colors[fill], borderColor: colors.markerRing },
          ]}
        >
          <Icon name={icon} size={16} color={color} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderWidth: 2,
    borderRadius: RADIUS.round,
  },
});
