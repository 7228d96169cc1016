import { skipToken, useQuery } from '@tanstack/react-query';
import { PERSISTENT_QUERY_OPTIONS, queryClient } from './query-client';

/** JSON state that is shared by `name`, and saved on the device until sign-out. */
export function usePersistentState<Value>(name: string, defaultValue: Value) {
  const queryKey = ['local', name];
  const { data = defaultValue } = useQuery<Value>({
    queryKey,
    queryFn: skipToken,
    ...PERSISTENT_QUERY_OPTIONS,
  });

  function updateValue(getNextValue: (value: Value) => Value): void {
    queryClient.setQueryData<Value>(queryKey, (value) => getNextValue(value ?? defaultValue));
  }

  return [data, updateValue] as const;
}
