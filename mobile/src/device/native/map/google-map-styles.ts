import { PALETTES, type Palette } from '@ekraah/core/tokens';
import type { MapStyleElement } from 'react-native-maps';

/** For Android. Apple's map on iOS follows `userInterfaceStyle` instead. */
export const GOOGLE_MAP_STYLES = {
  dark: createMapStyle(PALETTES.dark),
  light: createMapStyle(PALETTES.light),
};

function createMapStyle({ map }: Palette): MapStyleElement[] {
  return [
    createColorRule('all', 'geometry', map.ground),
    createColorRule('all', 'labels.text.fill', map.label),
    createColorRule('all', 'labels.text.stroke', map.labelHalo),
    createColorRule('landscape.man_made', 'geometry', map.builtUp),
    createColorRule('water', 'geometry', map.water),
    createColorRule('road', 'geometry.stroke', map.roadCasing),
    createColorRule('road.local', 'geometry.fill', map.roadMinor),
    createColorRule('road.arterial', 'geometry.fill', map.roadMajor),
    createColorRule('road.highway', 'geometry.fill', map.highway),
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
  ];
}

function createColorRule(featureType: string, elementType: string, color: string): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}
