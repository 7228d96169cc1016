import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop, Text } from 'react-native-svg';
import { getFontStyle, useTheme } from '../../design-system';
import { createStreetGrid } from './street-grid';

const WIDTH = 390;
const HEIGHT = 500;

const SIDE_STREETS = createStreetGrid(WIDTH, HEIGHT);
const MAIN_ROADS = [
  'M52 -10C70 50 104 120 127 192M152 256C166 310 150 370 188 420S236 480 240 520',
  'M120 -10C170 50 232 96 280 160S340 260 400 300',
  'M-10 96C60 110 120 96 170 74S290 50 400 84',
  'M127 192C170 186 214 204 256 196S340 160 400 172',
  'M262 -10C250 60 268 130 256 196S282 280 299 323C306 370 270 410 286 510',
  'M-10 330C50 300 100 304 152 256M150 360C210 372 262 356 299 323M352 354C370 380 384 392 400 396',
].join('');
const WHOLE_ROUTE =
  'M34 184C52 182 62 192 76 191S88 199 102 198S120 200 127 192M299 323C314 328 320 340 331 347S345 351 352 354';
const RIDER_SEGMENT =
  'M127 192L149 250Q153 261 166 263T184 270T204 279T222 290T238 298Q242 303 254 305T276 312T299 323';

const LABELS = [
  { name: 'pimpri', x: 232, y: 114 },
  { name: 'wakad', x: 148, y: 168 },
  { name: 'sangvi', x: 262, y: 184 },
  { name: 'hinjewadi', x: 58, y: 224 },
  { name: 'mahalunge', x: 102, y: 258 },
  { name: 'aundh', x: 268, y: 262 },
  { name: 'khadki', x: 344, y: 266 },
  { name: 'baner', x: 174, y: 300 },
  { name: 'pashan', x: 208, y: 340 },
  { name: 'kothrud', x: 256, y: 412 },
] as const;

/** An illustration of a ride across Pune, with one rider's part in blue. It is not to scale. */
export function MapArt() {
  const { t } = useTranslation('welcome');
  const { colors, map } = useTheme();

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: map.ground }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={SIDE_STREETS} stroke={map.roadMinor} strokeWidth={1.3} />
          <Path d={MAIN_ROADS} stroke={map.roadMajor} strokeWidth={2.6} />
          <Path d={WHOLE_ROUTE} stroke={map.routeInactive} strokeWidth={4} />
          <Path d={RIDER_SEGMENT} stroke={map.routeGlow} strokeWidth={13} />
          <Path d={RIDER_SEGMENT} stroke={map.routeActive} strokeWidth={5} />
        </G>
        <G stroke={colors.text} strokeWidth={1.5} fill={map.ground}>
          <Circle cx={34} cy={184} r={4} />
          <Circle cx={352} cy={354} r={4} />
        </G>
        <G stroke={colors.markerRing} strokeWidth={3}>
          <Circle cx={127} cy={192} r={8} fill={colors.pickup} />
          <Circle cx={299} cy={323} r={8} fill={colors.drop} />
        </G>
        {LABELS.map(({ name, x, y }) => {
          const label = t(`mapLabels.${name}`);
          const { fontFamily, fontSize } = getFontStyle('small', label);
          return (
            <Text
              key={name}
              transform={`translate(${x} ${y})`}
              textAnchor="middle"
              fill={map.label}
              fontFamily={fontFamily}
              fontSize={fontSize}
            >
              {label}
            </Text>
          );
        })}
      </Svg>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.62" stopColor={colors.page} stopOpacity={0} />
            <Stop offset="0.97" stopColor={colors.page} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#fade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flexGrow: 1, minHeight: 200 } });
