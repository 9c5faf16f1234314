import { startTransition, useEffect, useState } from 'react';

/** Like `useDeferredValue`, except that the urgent render is always painted first. */
export function useValueAfterFrame<Value extends boolean | number | string>(value: Value): Value {
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setDelayedValue(value)));
    return () => cancelAnimationFrame(frameId);
  }, [value]);
  return delayedValue;
}
