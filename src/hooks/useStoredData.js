import pLimit from 'p-limit';
import { useEffect, useState } from 'react';
import { MINUTE_MS } from '../domain/time';
import { useIsShown } from './useIsShown';
import { useServices } from './useServices';

/** Reads stored data and follows its changes, but only while the screen is shown. */
export function useStoredData(read, changes) {
  const { clock, log } = useServices();
  const isShown = useIsShown();
  const [result, setResult] = useState({ data: null, hasFailed: false });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isShown) {
      return undefined;
    }
    const inTurn = pLimit(1);
    let isCurrent = true;

    async function load() {
      let next;
      try {
        next = { data: await read(), hasFailed: false };
      } catch (error) {
        log.note('query-failed', error);
        next = { data: null, hasFailed: true };
      }
      if (isCurrent) {
        setResult(next);
      }
    }

    // A burst of changes costs one more read, not one each.
    const reload = () => inTurn.pendingCount === 0 && inTurn(load);

    reload();
    const unsubscribe = changes.subscribe(reload);
    // "Today" and "the last 365 days" also move on when nothing is saved.
    const stopTimer = clock.every(MINUTE_MS, reload);
    return () => {
      isCurrent = false;
      unsubscribe();
      stopTimer();
    };
  }, [read, changes, isShown, retryCount, clock, log]);

  return { ...result, retry: () => setRetryCount(retryCount + 1) };
}
