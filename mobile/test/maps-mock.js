import { jest } from '@jest/globals';
import { useImperativeHandle } from 'react';
import { Animated, View } from 'react-native';

export const animateToRegion = jest.fn();

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion }));
  return <View {...props} />;
}

export const Marker = View;
export const MarkerAnimated = Animated.View;
export const Polyline = View;
