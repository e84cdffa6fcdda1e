import { useEffect, useEffectEvent, useRef, useState } from 'react';

/**
 * Loads again whenever `key` changes, and keeps the last value meanwhile. One load runs at a time and those
 * overtaken while they wait are dropped, so a fast drag never queues up reads. A null key loads nothing.
 */
export function useLatest<Value>(key: string | null, load: () => Promise<Value>) {
  const [result, setResult] = useState<{ value?: Value; hasFailed?: boolean }>({});
  const queue = useRef(Promise.resolve());
  const loadNow = useEffectEvent(load);

  useEffect(() => {
    if (key === null) return;
    let isWanted = true;
    queue.current = queue.current
      .then(async () => {
        if (isWanted) setResult({ value: await loadNow() });
      })
      .catch(() => setResult({ hasFailed: true }));
    return () => {
      isWanted = false;
    };
  }, [key]);

  return result;
}
