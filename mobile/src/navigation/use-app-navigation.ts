import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackParams } from './params';

/** `getState` is omitted, because it can return undefined outside a screen. Use `useTopRoute`. */
type AppNavigation = Omit<NativeStackNavigationProp<StackParams>, 'getState'>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
