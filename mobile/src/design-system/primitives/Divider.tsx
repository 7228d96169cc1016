import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFillStyle } from '../theme/memoize-style';
import { useTheme } from '../theme/ThemeProvider';

export const Divider = memo(function Divider() {
  const { colors } = useTheme();
  return <View style={[styles.divider, getFillStyle(colors.border)]} />;
});

const styles = StyleSheet.create({ divider: { height: 1, alignSelf: 'stretch' } });
