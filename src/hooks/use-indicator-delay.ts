import { useEffect, useState } from 'react';

const INDICATOR_DELAY_MS = 250;

/** Becomes true `INDICATOR_DELAY_MS` after mounting, so that an indicator does not flash during a fast operation. */
export function useIndicatorDelay(): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), INDICATOR_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return hasDelayElapsed;
}
