import { useState } from 'react';
import { useNavigate } from 'react-router';

/** State whose change also returns to `queuePath`, so that the new list's first item opens. */
export function useQueueFilter<Value>(queuePath: string, initialValue: Value) {
  const navigate = useNavigate();
  const [value, setValue] = useState(initialValue);

  function changeValue(newValue: Value) {
    setValue(newValue);
    void navigate(queuePath);
  }
  return [value, changeValue] as const;
}
