import { StackActions, useNavigation, type StackActionType } from '@react-navigation/native';
import { useMemo } from 'react';
import type { StackParams } from './params';

/**
 * Closes or replaces the calling screen after a request. `goBack` and `replace` act on the top
 * screen, which is a different one if the user has gone back or tapped a toast meanwhile.
 */
export function useScreenExit() {
  const navigation = useNavigation();

  return useMemo(() => {
    // With the navigator as its target, an action applies to the screen that dispatched it.
    const dispatchAction = (action: StackActionType) =>
      navigation.dispatch({ ...action, target: navigation.getState()?.key });

    return {
      closeScreen: () => dispatchAction(StackActions.pop()),
      replaceScreen: <Name extends keyof StackParams>(name: Name, params: StackParams[Name]) =>
        dispatchAction(StackActions.replace(name, params)),
    };
  }, [navigation]);
}
