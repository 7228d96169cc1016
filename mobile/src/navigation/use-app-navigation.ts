import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackParams } from './params';

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
