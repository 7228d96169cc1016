import { View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, alignSelf: 'stretch', backgroundColor: colors.border }} />;
}
