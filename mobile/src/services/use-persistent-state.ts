import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { queryClient } from './query-client';
import { PERSISTENT_QUERY_OPTIONS } from './query-persistence';

/** JSON state that is shared by `name`, and saved on the device until sign-out. */
export function usePersistentState<Value>(name: string, defaultValue: Value) {
  const { data = defaultValue } = useQuery<Value>({
    queryKey: getStateKey(name),
    queryFn: skipToken,
    ...PERSISTENT_QUERY_OPTIONS,
  });

  const updateValue = useCallback(
    (getNextValue: (value: Value) => Value): void => {
      queryClient.setQueryData<Value>(getStateKey(name), (value) =>
        getNextValue(value ?? defaultValue),
      );
    },
    [name, defaultValue],
  );

  return [data, updateValue] as const;
}

function getStateKey(name: string) {
  return ['local', name];
}
