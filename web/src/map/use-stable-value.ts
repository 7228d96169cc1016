import { useMemo } from 'react';

/** A copy of the JSON-serialisable `value` whose identity changes only when its content does. */
export function useStableValue<Value extends object>(value: Value): Value {
  const json = JSON.stringify(value);
  return useMemo(() => JSON.parse(json) as Value, [json]);
}
